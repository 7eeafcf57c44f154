import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../testing/workbooks';
import { HEADINGS, listRows } from '../../testing/lists';
import { readList } from './read-list';

const rows = listRows(3);
const clean = rows.map(([code, address, areaM2, lat, lng]) => ({
  code,
  address,
  areaM2,
  position: { lat, lng },
}));
const read = async (table, adjust?, choice?) => readList(await workbookOf(table, adjust), choice);
const withColumn = (heading, value, headings = HEADINGS) => [
  [heading, ...headings],
  ...rows.map((row, index) => [value(index), ...row]),
];
const areaHeaded = (heading, areas = [600, 750, 900]) => [
  HEADINGS.with(2, heading),
  ...rows.map((row, index) => row.with(2, areas[index])),
];
const areasOf = (list) => list.parcels.map((parcel) => parcel.areaM2);

function expectClean(list) {
  expect(list).toMatchObject({ parcels: clean, errors: [], mappingProblems: [] });
}

describe('headings', () => {
  test.each([
    [['Parcel code', 'Address', 'Area (m²)', 'Latitude', 'Longitude']],
    [[' CODE ', 'ADDRESS', 'area_m2', 'LAT', 'lon']],
    [['parcelCode', 'field address', 'areaM2', 'lat.', 'Long']],
    [['필 지 번 호', '농지\n소재지', '재배면적\n(㎡)', '위도(Y)', '경도(X)']],
    [['PNU', '지번주소', '공부면적 [m2]', 'Y좌표', 'X좌표']],
    [['팜맵ID', '필지주소', '경작면적(단위: ㎡)', '중심 위도', '중심 경도']],
    [['필지고유번호*', '소재지 / Address', '지적면적 / Area (㎡)', '위도 (Latitude)', '경도 (Longitude)']],
    [HEADINGS.map((heading) => heading.normalize('NFD'))],
  ])('%j are recognised', async (headings) => expectClean(await read([headings, ...rows])));

  test.each([
    '경영체주소',
    '농가 주소',
    '주소(경영체)',
    '주소',
    '연번',
    'No.',
    '지번',
    'Area code',
    '담당자',
  ])('a column headed %s is not taken for a field', async (heading) => {
    const list = await read(withColumn(heading, (index) => `가온읍 ${index}`));
    expect(Object.values(list.mapping.columns)).not.toContain('A');
    expectClean(list);
  });

  test.each(['지번', '연번', '번호'])('%s alone is no code', async (heading) => {
    const list = await read([HEADINGS.with(0, heading).with(1, '작물'), ...rows]);
    expect(list).toMatchObject({ parcels: [], mappingProblems: [{ field: 'code', code: 'missing' }] });
  });

  test('two different areas are a question, which a chosen mapping answers', async () => {
    const table = withColumn('공부면적(㎡)', () => 5000, HEADINGS.with(2, '재배면적(㎡)'));
    const { mapping, mappingProblems } = await read(table);
    expect(mappingProblems).toEqual([{ field: 'area', code: 'ambiguous', columns: ['A', 'D'] }]);
    expectClean(await read(table, undefined, { columns: { ...mapping.columns, area: 'D' } }));
  });

  test('one area in two units is read in m²', async () =>
    expectClean(await read(withColumn('면적(평)', () => 600))));

  test('a header of two lines is read as one', async () => {
    const table = [
      ['필지번호', '농지', '면적', '좌표', null, '경영체'],
      [null, '주소', '(평)', '위도', '경도', '주소'],
      ...rows.map((row) => [...row.with(2, 600), '가온읍 1']),
    ];
    const list = await read(table, (sheet) => ['A1:A2', 'D1:E1'].forEach((range) => sheet.mergeCells(range)));
    expect(list).toMatchObject({
      errors: [],
      parcels: clean.map((parcel) => ({ ...parcel, areaM2: 1983.48 })),
    });
  });
});

describe('area units', () => {
  test('come from the heading, a title line, the cell or its format', async () => {
    const inM2 = [1983.48, 2479.35, 2975.22];
    const formatted = (format) => (sheet) => (sheet.getColumn(3).numFmt = format);
    expect(areasOf(await read(areaHeaded('면적(평)')))).toEqual(inM2);
    expect(areasOf(await read([['(단위: 평, 원)'], ...areaHeaded('면적')]))).toEqual(inM2);
    expect(areasOf(await read(areaHeaded('면적(㎡)', ['600평', '750 평', '2,975.22㎡'])))).toEqual(inM2);
    expect(areasOf(await read(areaHeaded('면적'), formatted('#,##0"평"')))).toEqual(inM2);
    expect(areasOf(await read(areaHeaded('Area (ha)', [0.2, '0.25', 1])))).toEqual([2000, 2500, 10_000]);
    expect(areasOf(await read(areaHeaded('면적', [1, 2, 3]), formatted('0\\ \\h\\a')))).toEqual([
      1e4, 2e4, 3e4,
    ]);
  });

  test.each([
    ['면적(a)', undefined],
    ['Area (acres)', undefined],
    ['면적(천㎡)', undefined],
    ['면적', [0.2, 0.25, 0.3]],
    ['면적', ['600평', 750, 900]],
  ])('are asked for under %s with %j', async (heading, areas) => {
    const list = await read(areaHeaded(heading, areas));
    expect(list).toMatchObject({ parcels: [], mappingProblems: [{ field: 'area', code: 'unit_unknown' }] });
  });

  test('are asked for when the line under the header names an unknown one', async () => {
    const list = await read(areaHeaded('면적').toSpliced(1, 0, [null, null, '마지기', '도', '도']));
    expect(list.mappingProblems).toMatchObject([{ field: 'area', code: 'unit_unknown' }]);
  });

  test("follow the user's choice", async () => {
    expect(areasOf(await read(areaHeaded('면적'), undefined, { areaUnit: 'pyeong' }))[0]).toBe(1983.48);
  });
});

describe('rows', () => {
  test("titles, blanks, totals, notes and repeated headers are skipped, and Excel's numbers kept", async () => {
    const table = [
      ['2027년 벼 공동방제 신청 필지'],
      ['작성일:', '2027. 7. 1.'],
      [],
      HEADINGS,
      rows[0],
      [null, '들녘리 소계', 1983.5],
      [' ', '\u00a0'],
      HEADINGS,
      rows[1],
      ['A-009', '가온군', 0, 35.8, 126.9],
      rows[2],
      ['합 계', '3필지', 5953.5, 107.4, 380.6],
      ['※ 면적은 공부상 면적임'],
    ];
    const list = await read(table, (sheet) => sheet.mergeCells('A1:E1'));
    expect(list).toMatchObject({
      parcels: clean,
      errors: [{ row: 10 }],
      skipped: 8,
      mapping: { headerRow: 4 },
    });
  });

  test('a parcel is not taken for a total or a note because of a word or a gap', async () => {
    const list = await read([
      [...HEADINGS, '비고'],
      rows[0].with(0, 'SUM01').with(1, '가온군 월계'),
      ['B-1', '', 5, null, null, '계'],
      ['B-2'],
    ]);
    expect(list).toMatchObject({
      parcels: [{ code: 'SUM01' }],
      errors: [{ row: 3 }, { row: 4 }],
      skipped: 0,
    });
  });

  test('a hidden row is listed, neither imported nor dropped unseen', async () => {
    const list = await read([HEADINGS, ...rows], (sheet) => (sheet.getRow(3).hidden = true));
    expect(list).toMatchObject({ parcels: [clean[0], clean[2]], errors: [{ row: 3, code: 'hidden_row' }] });
  });

  test('a merged address is shared, and a merged area refuses its rows', async () => {
    const shared = await read([HEADINGS, ...rows], (sheet) => sheet.mergeCells('B2:B3'));
    expect(shared.parcels[1].address).toBe(rows[0][1]);
    const doubled = await read([HEADINGS, ...rows], (sheet) => sheet.mergeCells('C2:C3'));
    expect(doubled).toMatchObject({
      parcels: [clean[2]],
      errors: [{ code: 'merged_cell' }, { code: 'merged_cell' }],
    });
  });

  test('formulas filled down that give nothing are blank rows', async () => {
    const filler = HEADINGS.map(() => ({ formula: 'IF(Z1="","",Z1)', result: '' }));
    expectClean(await read([HEADINGS, ...rows, filler, filler]));
  });

  test('the preview has the first 20', async () => {
    const { preview } = await read([HEADINGS, ...listRows(25)]);
    expect(preview.rows).toHaveLength(20);
    expect(preview.rows[0]).toEqual({ row: 2, cells: rows[0].map(String) });
  });
});

describe('sheets', () => {
  const addLists = (_, workbook) => {
    workbook.addWorksheet('들녘리').addRows([HEADINGS, ...rows]);
    workbook.addWorksheet('새들리').addRows([HEADINGS, rows[0]]);
    workbook.addWorksheet('작년', { state: 'hidden' }).addRows([HEADINGS, ...listRows(9)]);
  };

  test('the list is found behind a cover, and other lists are named', async () => {
    const list = await read([['다음 시트에 필지를 적어 주세요.']], addLists);
    expectClean(list);
    expect(list).toMatchObject({ mapping: { sheet: '들녘리' }, preview: { otherLists: ['새들리'] } });
  });

  test('the user can choose the sheet, the header row and the columns', async () => {
    expect((await read([['안내']], addLists, { sheet: '새들리' })).parcels).toHaveLength(1);
    const columns = { code: 'A', address: 'B', area: 'C', lat: 'D', lng: 'E' };
    expectClean(
      await read([['x', 'y'], ['가', '나', '다', '라', '마'], ...rows], undefined, {
        headerRow: 2,
        areaUnit: 'm2',
        columns,
      }),
    );
  });
});
