import { areaUnits, Refusal, toM2 } from '@pestwork/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { workbookOf } from '../../testing/workbooks';
import { outlineContains } from '../outlines';
import { HEADINGS, listRows } from '../../testing/lists';
import { readArea, readCode } from './cell-values';
import { matchHeading } from './headings';
import { readDegrees } from './points';
import { readPolygon } from './polygons';
import { readList } from './read-list';
import { RowFault } from './row-fault';

const seeded = (numRuns) => ({ seed: 20270701, numRuns });
const textOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 12 });
const anyText = fc.oneof(fc.string({ unit: 'binary' }), textOf(...'0123456789,. -+eE평㎡°', 'ha'));
const anyCell = fc.oneof(
  anyText.map((text) => ({ text })),
  fc
    .tuple(fc.double({ noNaN: true }), textOf(...'0#,.;"\\[]_*@%/?평E+', 'General'))
    .map(([number, numberFormat]) => ({ text: String(number), number, numberFormat })),
);

function valueOrFault(read, check) {
  let value;
  try {
    value = read();
  } catch (error) {
    return void expect(error).toBeInstanceOf(RowFault);
  }
  check(value);
}

test('any cell gives a usable value or a named error', () => {
  const property = fc.property(anyCell, fc.constantFrom(...areaUnits), (cell, unit) => {
    valueOrFault(
      () => readCode(cell),
      (code) => expect(code).toMatch(/\S/),
    );
    valueOrFault(
      () => readArea(cell, unit),
      (area) => expect(area).toBeGreaterThanOrEqual(0.01),
    );
    valueOrFault(
      () => readDegrees('lat', cell),
      (degrees) => expect(degrees).not.toBeNaN(),
    );
  });
  fc.assert(property, seeded(2000));
});

test('an area typed in any locale is read right or refused, never as another number', () => {
  const locale = fc.constantFrom('ko-KR', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  const property = fc.property(fc.integer({ min: 1, max: 1e8 }), locale, (hundredths, name) => {
    const text = (hundredths / 100).toLocaleString(name);
    valueOrFault(
      () => readArea({ text }, 'm2'),
      (area) => expect(area).toBe(toM2(hundredths / 100, 'm2')),
    );
  });
  fc.assert(property, seeded(1000));
});

test('letter case and spacing never change what a heading means', () => {
  const heading = fc.oneof(
    anyText,
    textOf('면적', '필지', '번호', '주소', 'area', 'lat', 'code', '(', ')', '평', 'm2'),
  );
  const property = fc.property(heading, (text) => {
    const respelled = ` ${text.replace(/[a-z]/g, (letter) => `${letter.toUpperCase()} `)}`;
    expect(matchHeading(respelled)).toEqual(matchHeading(text));
  });
  fc.assert(property, seeded(2000));
});

test('any WKT gives a named error, or an outline that holds its point and reads back the same', () => {
  const corner = fc.tuple(fc.nat(9), fc.nat(9)).map(([x, y]) => `126.88${x} 35.80${y}`);
  const ring = fc.array(corner, { minLength: 1, maxLength: 5 }).map((all) => `(${[...all, all[0]].join()})`);
  const part = fc.array(ring, { minLength: 1, maxLength: 2 }).map((rings) => `(${rings.join()})`);
  const wkt = fc.oneof(
    part.map((body) => `POLYGON${body}`),
    fc.array(part, { maxLength: 2 }).map((parts) => `MULTIPOLYGON(${parts.join()})`),
    fc
      .tuple(part, fc.nat(60), anyText)
      .map(([body, at, junk]) => `POLYGON${body.slice(0, at)}${junk}${body.slice(at)}`),
  );
  const property = fc.property(wkt, (text) =>
    valueOrFault(
      () => readPolygon(text),
      (position) => {
        expect(outlineContains(position.polygonWkt, position)).toBe(true);
        expect(readPolygon(position.polygonWkt)).toEqual(position);
      },
    ),
  );
  fc.assert(property, seeded(2000));
});

test('any sheet gives a result or a named refusal, and no row is both taken and refused', async () => {
  const value = fc.oneof(
    fc.constantFrom(...HEADINGS, ...listRows(2).flat(), '합계', null, true),
    fc.string(),
    fc.date(),
  );
  const table = fc.tuple(fc.boolean(), fc.array(fc.array(value, { maxLength: 6 }), { maxLength: 6 }));
  const property = fc.asyncProperty(table, async ([headed, rows]) => {
    const list = await readList(await workbookOf(headed ? [HEADINGS, ...rows] : rows)).catch(
      (error) => error,
    );
    if (list instanceof Refusal) return void expect(list.code).toBe('file_empty');
    const numbers = [...list.parcels, ...list.errors].map(({ row }) => row);
    expect(new Set(numbers).size).toBe(numbers.length);
  });
  await fc.assert(property, seeded(60));
});
