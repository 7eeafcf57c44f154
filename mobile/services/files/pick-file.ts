import { WORKBOOK_TYPE } from '@pestwork/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../api/api-client';

/** Null if the user cancels. Any type can be chosen, since messengers save workbooks under wrong ones. */
export async function pickFile(): Promise<PickedFile | null> {
  // The copy stays readable for the later steps; the provider's own address may not.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, name, size } = asset;
  return { name, size, part: { uri, name: 'parcels.xlsx', type: WORKBOOK_TYPE } };
}
