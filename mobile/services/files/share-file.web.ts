import { WORKBOOK_TYPE, type Download } from '@pestwork/core';
import { beforeDownload } from '../download-warning';

/** Long enough for the user to answer a "Save as" dialog. */
const KEEP_MS = 120_000;

/** A browser's way to hand over a file is a download. */
export async function shareFile({ name, bytes }: Download) {
  await beforeDownload();
  const href = URL.createObjectURL(new Blob([bytes], { type: WORKBOOK_TYPE }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
