import { expect, onTestFinished, test } from 'vitest';
import { workbookOf } from '../testing/workbooks';
import { createReaderPool } from './reader-pool';
import { HEADINGS, listRows } from '../testing/lists';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const clean = await workbookOf([HEADINGS, ...listRows(3)]);

/** A few kilobytes that exceljs expands into millions of cells. */
function wholeColumnsMerged() {
  const parts = unzipSync(clean);
  const name = 'xl/worksheets/sheet1.xml';
  const merge = '<mergeCells><mergeCell ref="G1:Z1048576"/></mergeCells>';
  parts[name] = strToU8(strFromU8(parts[name]).replace('</sheetData>', `$&${merge}`));
  return Buffer.from(zipSync(parts));
}

function poolWith(caps) {
  const pool = createReaderPool(caps);
  onTestFinished(() => pool.close());
  return pool;
}

test('a file that outgrows the heap is refused, and the one behind it is read', async () => {
  const pool = poolWith({ heapMb: 96 });
  await expect(pool.read(wholeColumnsMerged(), {})).rejects.toMatchObject({ code: 'file_too_complex' });
  expect((await pool.read(clean, {})).parcels).toHaveLength(3);
}, 60_000);

test('a file that outlasts the time allowed is refused', async () => {
  const reading = poolWith({ seconds: 0.05 }).read(wholeColumnsMerged(), {});
  await expect(reading).rejects.toMatchObject({ code: 'file_too_complex' });
});
