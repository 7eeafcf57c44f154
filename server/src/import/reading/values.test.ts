import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../testing/workbooks';
import { outlineContains } from '../outlines';
import { HEADINGS, listRows } from '../../testing/lists';
import { readList } from './read-list';

const [valid] = listRows(1);
const COLUMNS = ['code', 'address', 'area', 'lat', 'lng', 'polygon', 'assignee'];

/** Reads one valid row with some cells replaced. */
async function readRow(cells, formats = {}) {
  const row = COLUMNS.map((field, index) => (field in cells ? cells[field] : valid[index]));
  const file = await workbookOf([[...HEADINGS, 'WKT', 'Assignee e-mail'], row], (sheet) => {
    for (const [field, format] of Object.entries(formats))
      sheet.getCell(2, COLUMNS.indexOf(field) + 1).numFmt = format;
  });
  const { parcels, errors } = await readList(file, {
    areaUnit: 'm2',
    columns: Object.fromEntries(COLUMNS.map((field, index) => [field, 'ABCDEFG'[index]])),
  });
  return parcels[0] ?? errors[0];
}

describe('cells are read as the user sees them', () => {
  test.each([
    [{ code: { text: 'A-7', hyperlink: 'https://example.com/' } }, {}, { code: 'A-7' }],
    [{ code: '\u200b A-7\u00a0' }, {}, { code: 'A-7' }],
    [{ code: 123 }, { code: '00000' }, { code: '00123' }],
    [{ code: 7 }, { code: '"A-"000' }, { code: 'A-007' }],
    [{ code: 1001 }, { code: '#,##0.00' }, { code: '1001' }],
    [{ code: 1001 }, { code: '_-* #,##0_-;-* #,##0_-' }, { code: '1001' }],
    [{ code: '5221031021103630001' }, {}, { code: '5221031021103630001' }],
    [
      { address: { richText: [{ text: '가온군 ', font: { bold: true } }, { text: '들녘리' }] } },
      {},
      { address: '가온군 들녘리' },
    ],
    [{ address: '가온군\r\n들녘리'.normalize('NFD') }, {}, { address: '가온군 들녘리' }],
    [{ area: { formula: '750*3.3058', result: 2479.35 } }, {}, { areaM2: 2479.35 }],
    [{ area: 2479.35 }, { area: '#,##0' }, { areaM2: 2479.35 }],
    [{ area: 2479.35 }, { area: '0\\m\\2' }, { areaM2: 2479.35 }],
    [{ area: '２，４７９．３５' }, {}, { areaM2: 2479.35 }],
    [{ area: '2 479.35 m²' }, {}, { areaM2: 2479.35 }],
    [{ lat: '35.8° N', lng: 'E126.9' }, {}, { position: { lat: 35.8, lng: 126.9 } }],
    [{ lat: `35°48'12.5"N` }, {}, { position: { lat: 35.803472 } }],
    [{ lat: 354_809 }, { lat: '00"°"00"′"00"″"' }, { position: { lat: 35.8025 } }],
    [{ assignee: ' Pilot@Example.com' }, {}, { assigneeEmail: 'pilot@example.com' }],
  ])('%j %j', async (cells, formats, parcel) => expect(await readRow(cells, formats)).toMatchObject(parcel));

  test('00123 and 123 are two parcels, and a repeated code refuses both its rows', async () => {
    const rows = ['00123', 123, 'B', 'B '].map((code) => valid.with(0, code));
    expect(await readList(await workbookOf([HEADINGS, ...rows]))).toMatchObject({
      parcels: [{ code: '00123' }, { code: '123' }],
      errors: [
        { row: 4, code: 'duplicate_code', otherRow: 5 },
        { row: 5, code: 'duplicate_code', otherRow: 4 },
      ],
    });
  });
});

const wkt = (...corners) =>
  `POLYGON((${corners.map(([x, y]) => `${126 + x / 1000} ${35 + y / 1000}`).join()}))`;

describe('a row is refused with its cause', () => {
  test.each([
    ['code', null, 'required'],
    ['code', 'x'.repeat(65), 'too_long'],
    ['code', 5221031021103630000, 'digits_lost'],
    ['code', '5.22103E+18', 'digits_lost'],
    ['code', new Date('2027-03-01'), 'became_date'],
    ['address', { error: '#N/A' }, 'cell_error'],
    ['area', 0, 'not_positive'],
    ['area', '-5', 'not_positive'],
    ['area', { formula: '1-1', result: 0 }, 'not_positive'],
    ['area', { formula: '750*3' }, 'no_formula_result'],
    ['area', '미정', 'not_number'],
    ['area', '3마지기', 'unknown_unit'],
    ['area', '1.983', 'ambiguous_number'],
    ['area', '1983,48', 'ambiguous_number'],
    ['area', '1,250ha', 'ambiguous_number'],
    ['lat', null, 'required'],
    ['lat', `35°61'00"`, 'position_unreadable'],
    ['lat', `35.8°48'`, 'position_unreadable'],
    ['lat', '35.48.12', 'ambiguous_number'],
    ['lat', `35°48'12"S`, 'latitude_range'],
    ['polygon', 'POINT(35.8 126.88)', 'swapped_position'],
    ['polygon', 'POINT(944000 1756000)', 'projected_position'],
    ['polygon', 'POINT(139.7 35.7)', 'outside_korea'],
    ['lat', 40, 'latitude_range'],
    ['lng', 12.688, 'longitude_range'],
    ['assignee', '이기사', 'not_email'],
    ['polygon', 'POLYGON EMPTY', 'polygon_unreadable'],
    ['polygon', `${wkt([0, 0], [1, 0], [1, 1], [0, 0])} junk`, 'polygon_unreadable'],
    ['polygon', wkt([0, 0], [1, 0], [1, 1], [0, 1]), 'polygon_open'],
    ['polygon', wkt([0, 0], [1, 1], [1, 0], [0, 1], [0, 0]), 'polygon_crosses'],
    ['polygon', wkt([0, 0], [0.0001, 0], [0, 0.0001], [0, 0]), 'polygon_invalid'],
    [
      'polygon',
      'POLYGON((944000 1756000,944040 1756000,944040 1756090,944000 1756000))',
      'projected_position',
    ],
    ['polygon', `SRID=4162;${wkt([0, 0], [1, 0], [1, 1], [0, 0])}`, 'projected_position'],
    ['polygon', 'POLYGON((35 126,35.1 126,35.1 126.1,35 126))', 'swapped_position'],
  ])('%s %j: %s', async (field, value, code) => {
    const error = await readRow({ ...(field === 'polygon' && { lat: null, lng: null }), [field]: value });
    expect(error).toMatchObject({ row: 2, field, code });
    expect(error.message).not.toMatch(/undefined|{{/);
  });

  test('latitude and longitude swapped', async () => {
    expect(await readRow({ lat: 126.88, lng: 35.8 })).toMatchObject({ code: 'swapped_position' });
  });
});

describe('polygons', () => {
  const ring = '126.88 35.8,126.881 35.8,126.881 35.801,126.88 35.8';

  test.each([
    `polygon ( ( ${ring.replaceAll(',', ' ,\n')} ) )`,
    `SRID=4326;MultiPolygon (((${ring})))`,
    `POLYGON Z ((${ring.replaceAll(',', ' 0,')} 0))`,
    `POLYGON((${ring.replaceAll('126.881', '1.26881000004e2')}))`,
  ])('%s is stored in one form', async (polygon) => {
    expect((await readRow({ polygon })).position.polygonWkt).toBe(`POLYGON((${ring}))`);
  });

  test('the point lies inside, even where the centroid or the listed point does not', async () => {
    const polygon = wkt([0, 0], [9, 0], [9, 9], [8, 9], [8, 1], [1, 1], [1, 9], [0, 9], [0, 0]);
    const { position } = await readRow({ polygon, lat: 35.005, lng: 126.005 });
    expect(outlineContains(position.polygonWkt, position)).toBe(true);
    const inside = { lat: 35.0005, lng: 126.005 };
    expect((await readRow({ polygon, ...inside })).position).toMatchObject(inside);
  });
});

test('degrees, minutes and seconds are read from three columns, and never from one decimal', async () => {
  const read = async (...table) => readList(await workbookOf(table));
  const [start, row] = [
    ['필지번호', '면적(㎡)'],
    ['A-1', 600, 35, 48, 9, 126, 52, 48],
  ];
  const parcels = [{ position: { lat: 35.8025, lng: 126.88 } }];
  expect(await read([...start, '위도(도)', '분', '초', '경도(도)', '분', '초'], row)).toMatchObject({
    parcels,
  });
  expect(
    await read(
      [...start, ...['위도', '경도'].flatMap((name) => [name, name, name])],
      [null, null, ...'도분초도분초'],
      row,
    ),
  ).toMatchObject({ parcels });
  expect(
    await read(
      [...start, '위도(도분초)', '경도(도분초)'],
      ['A-1', 600, 35.4812, 126.5248],
      ['A-2', 600, '35 48 9', '126 52 48'],
    ),
  ).toMatchObject({ parcels, errors: [{ code: 'ambiguous_angle' }] });
});
