import { limits } from '@pestwork/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../api/api-client';

export async function pickFile(): Promise<PickedFile | null> {
  // The older kinds can be chosen too, so that the server can say how to convert them.
  const { assets } = await getDocumentAsync({ type: ['.xlsx', '.xls', '.csv'], base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  // A browser cannot upload a file that was saved again after it was chosen, so the steps share a copy.
  const part = file.size > limits.importBytes ? file : new Blob([await file.arrayBuffer()]);
  return { name: file.name, size: file.size, part };
}
