import { readFile } from 'node:fs/promises';
import { WORKBOOK_TYPE } from '@pestwork/core';
import type { Locator } from '@playwright/test';
import { rowsOf } from '../../server/src/testing/workbooks';

/** Presses a button that opens the file chooser, and chooses a file with this content. */
export async function chooseFile(button: Locator, buffer: Buffer, name = '필지 목록.xlsx') {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: WORKBOOK_TYPE, buffer });
}

/** Presses a button that downloads a workbook, and gives its name and the rows of its first sheet. */
export async function downloadWorkbook(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), rows: await rowsOf(await readFile(await download.path())) };
}
