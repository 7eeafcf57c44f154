import {
  downloadName,
  endpoints,
  formParts,
  limits,
  Refusal,
  type Download,
  type Endpoint,
  type EndpointName,
} from '@pestwork/core';
import { clientFrom, type ApiClient, type PickedFile } from './api-client';
import type { HttpTransport } from './http-transport';

declare global {
  interface FormData {
    /** React Native's also takes the address of a file. */
    append(name: string, value: PickedFile['part']): void;
  }
}

/** Ten megabytes on one bar of signal. */
const WORKBOOK_MS = 180_000;
const MANY_PARCELS_MS = 60_000;

const withManyParcels: readonly EndpointName[] = [
  'listParcels',
  'assignParcels',
  'assignShares',
  'correctRecord',
  'decide',
  'startNextRound',
  'deleteProject',
  'readReportSummary',
  'createReport',
];

function uploadOf(file: PickedFile, form?: object) {
  if ((file.size ?? 0) > limits.importBytes) throw new Refusal('file_too_large');
  const body = new FormData();
  for (const [name, text] of formParts(form)) body.append(name, text);
  body.append('file', file.part);
  return body;
}

export const createHttpClient = (transport: HttpTransport): ApiClient =>
  clientFrom(async (name, call) => {
    const endpoint: Endpoint = endpoints[name];
    if (endpoint.download) {
      const { data, headers } = await transport<ArrayBuffer>(endpoint, call, WORKBOOK_MS);
      const fileName = downloadName(String(headers['content-disposition']));
      return { name: fileName, bytes: new Uint8Array(data) } satisfies Download;
    }
    const { data } = call.file
      ? await transport(endpoint, { ...call, body: uploadOf(call.file, call.form) }, WORKBOOK_MS)
      : await transport(endpoint, call, withManyParcels.includes(name) ? MANY_PARCELS_MS : undefined);
    return endpoint.reply ? data : undefined;
  });
