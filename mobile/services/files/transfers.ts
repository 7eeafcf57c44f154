import {
  importEndpoints,
  limits,
  Refusal,
  type Endpoint,
  type ImportResult,
  type MappingChoice,
} from '@pestwork/core';
import type { AnyCall } from '../api/api-client';
import type { HttpTransport } from '../api/http-transport';
import type { DownloadedFile, PickedFile } from './workbook-file';

/** Ten megabytes on one bar of signal. */
const timeoutMs = 180_000;

export interface ListUpload {
  projectId: string;
  file: PickedFile;
  mapping?: MappingChoice;
  commit?: boolean;
}

export async function uploadList(transport: HttpTransport, { projectId, file, mapping, commit }: ListUpload) {
  if ((file.size ?? 0) > limits.importBytes) throw new Refusal('file_too_large');
  const body = new FormData();
  if (mapping) body.append('mapping', JSON.stringify(mapping));
  if (commit) body.append('commit', 'true');
  body.append('file', file.part as Blob);
  const response = await transport(importEndpoints.importParcels, { projectId, body }, { timeoutMs });
  return response.data as ImportResult;
}

export async function downloadFile(
  transport: HttpTransport,
  endpoint: Endpoint,
  call: AnyCall,
): Promise<DownloadedFile> {
  const { data, headers } = await transport(endpoint, call, { timeoutMs, responseType: 'arraybuffer' });
  const encodedName = /filename\*=UTF-8''([^;]+)/.exec(String(headers['content-disposition']))?.[1];
  const name = decodeURIComponent(encodedName ?? 'workbook.xlsx').replace(/[/\\]/g, '_');
  return { name, bytes: new Uint8Array(data as ArrayBuffer) };
}
