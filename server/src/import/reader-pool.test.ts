import { expect, onTestFinished, test } from 'vitest';
import { workbookOf } from '../spreadsheets/test-support/workbooks';
import { createReaderPool } from './reader-pool';
import { HEADINGS, listRows } from './test-support/lists';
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
  const pool = poolWith({ readers: 1, heapMb: 96 });
  const [heavy, next] = [pool.read(wholeColumnsMerged(), {}), pool.read(clean, {})];
  await expect(heavy).rejects.toMatchObject({ code: 'file_too_complex' });
  expect((await next).parcels).toHaveLength(3);
}, 60_000);

test('a file that outlasts the time allowed is refused', async () => {
  const reading = poolWith({ seconds: 0.05 }).read(wholeColumnsMerged(), {});
  await expect(reading).rejects.toMatchObject({ code: 'file_too_complex' });
});

test('a full waiting line turns the next file away', async () => {
  const pool = poolWith({ readers: 1, waiting: 2 });
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => pool.read(clean, {})));
  expect(outcomes[0].status).toBe('fulfilled');
  expect(outcomes[3].reason).toMatchObject({ code: 'too_many_tries' });
}, 60_000);
