import { WORKBOOK_TYPE, type Download } from '@pestwork/core';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StorageFailure } from '@/storage/key-value';

/** The file is left in the cache: on Android the receiving app may read it after the sheet has closed. */
export async function shareFile({ name, bytes }: Download) {
  const file = new File(Paths.cache, name);
  try {
    file.create({ overwrite: true });
    file.write(bytes);
  } catch (error) {
    throw new StorageFailure(error);
  }
  await shareAsync(file.uri, {
    mimeType: WORKBOOK_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: name,
  });
}
