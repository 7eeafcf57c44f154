import { describe, expect, test } from 'vitest';
import { HEADINGS, listRows, squareAround } from '../../testing/lists';
import { workbookOf } from '../../testing/workbooks';
import { readList } from './read-list';

const PYEONG = [600, 750, 900, 1050];
const M2 = [1983.48, 2479.35, 2975.22, 3471.09];
const BARE = HEADINGS.with(2, '면적');

const rowsWith = (areas) => listRows(4).map((row, at) => row.with(2, areas[at]));
const rows = rowsWith(PYEONG);

/** The areas read with each refusal in its place, or 'asks'. */
async function outcomeOf(table, choice?) {
  const { parcels, errors, mappingProblems, mapping } = await readList(await workbookOf(table), choice);
  if (mappingProblems.length === 0)
    return [...parcels, ...errors].sort((a, b) => a.row - b.row).map((line) => line.areaM2 ?? line.code);
  expect([mappingProblems, mapping.areaUnit]).toMatchObject([[{ code: 'unit_unknown' }], null]);
  return 'asks';
}

describe('a line', () => {
  test.each([
    ['2027 방제 대상 필지 (단위 평)'],
    ['※ 단위: 평'],
    ['[단위 : 원, 평]'],
    ['* 면적 단위는 평입니다.'],
    ['※ 면적은 평 기준'],
    ['방제 대상 필지(평 단위)'],
    ['Parcel list, unit - pyeong'],
    ['Areas are in pyeong.'],
    ['단위', '평'],
  ])('%s %s states the unit, above the table or below it', async (...line) => {
    expect(await outcomeOf([line, BARE, ...rows])).toEqual(M2);
    expect(await outcomeOf([BARE, ...rows, [], line])).toEqual(M2);
  });

  test.each([
    '평택시 단위농협 방제 필지',
    '※ 방제비는 평당 30원',
    '(단위: 원/평)',
    '※ 방제비는 30원 (평 기준)',
    '방제단가 30원(단위: 평)',
    '총 면적(ha): 0.4',
    '※ 1평 = 3.3058㎡',
    '※ 면적을 평으로 환산하려면 0.3025를 곱함',
    '(단위: 천㎡)',
    '(단위: 평, ㎡)',
    '(단위: 평(㎡))',
  ])('%s does not', async (line) => expect(await outcomeOf([[line], BARE, ...rows])).toBe('asks'));

  test('that contradicts the heading or another line is a question', async () => {
    expect(await outcomeOf([['(단위: 평)'], HEADINGS, ...rows])).toBe('asks');
    expect(await outcomeOf([['(단위: 평)'], BARE, ...rows, ['※ 단위: ㎡']])).toBe('asks');
  });

  test('that names another unit in mid-table refuses the rows under it', async () => {
    const table = [HEADINGS, ...rowsWith(M2).slice(0, 2), ['※ 아래는 단위: 평'], ...rows.slice(2)];
    expect(await outcomeOf(table)).toEqual([M2[0], M2[1], 'unit_in_doubt', 'unit_in_doubt']);
  });
});

test('with nothing to go by, the owner is asked', async () => {
  expect(await outcomeOf([BARE, ...rows])).toBe('asks');
  expect(await outcomeOf([BARE, ...rows], { areaUnit: 'pyeong' })).toEqual(M2);
});

describe('a unit column', () => {
  const withUnits = (heading, areas, units) => [
    [...BARE, heading],
    ...rowsWith(areas).map((row, at) => [...row, units[at]]),
  ];

  test.each(['단위', '면적 단위', 'Unit', '비고', null])(
    'headed %s gives each row its own',
    async (heading) => {
      expect(
        await outcomeOf(withUnits(heading, [600, M2[1], 0.297522, 1050], ['평', '㎡', 'ha', 'py'])),
      ).toEqual(M2);
    },
  );

  test('refuses a row whose unit is unknown or contradicted, and asks about a blank', async () => {
    expect(await outcomeOf(withUnits('단위', [600, 3, '900평', 1050], ['평', '마지기', '㎡', '평']))).toEqual(
      [M2[0], 'unknown_unit', 'unit_in_doubt', M2[3]],
    );
    expect(await outcomeOf(withUnits('단위', PYEONG, ['평', '평', '평']))).toBe('asks');
  });
});

test('outlines give the unit only when they bear out one', async () => {
  const outlined = (areas) => [
    ['필지번호', '면적', 'geometry'],
    ...rows.map(([code, , , lat, lng], at) => [code, areas[at], squareAround({ lat, lng }, M2[at])]),
  ];
  expect(await outcomeOf(outlined(PYEONG))).toEqual(M2);
  expect(await outcomeOf(outlined(M2))).toEqual(M2);
  expect(await outcomeOf(outlined(PYEONG.with(3, M2[3])))).toBe('asks');
  const rough = [1300, 2400, 3900, 5800];
  expect(await outcomeOf(outlined(rough))).toEqual(rough);
  expect(await outcomeOf(outlined(M2.map((area) => area / 2)))).toBe('asks');
  expect(await outcomeOf(outlined([20, 25, 30, 35]))).toBe('asks');
  expect(await outcomeOf([['(단위: ㎡)'], ...outlined(PYEONG)])).toBe('asks');
});

describe('a second table', () => {
  const [inM2, firstTwo, lastTwo] = [rowsWith(M2).slice(0, 2), rows.slice(0, 2), rows.slice(2)];
  const halfRefused = (code) => [M2[0], M2[1], code, code];

  test('uses its own unit and its own order of columns', async () => {
    expect(await outcomeOf([HEADINGS, ...inM2, [], HEADINGS.with(2, '면적(평)'), ...lastTwo])).toEqual(M2);
    expect(
      await outcomeOf([HEADINGS, ...inM2, ['추가 신청 (단위: 평)'], BARE, ...lastTwo], { areaUnit: 'm2' }),
    ).toEqual(M2);
    const mirrored = [HEADINGS.with(2, '평수'), ...lastTwo].map((row) => row.toReversed());
    expect(await outcomeOf([HEADINGS, ...inM2, ['추가 신청분'], ...mirrored])).toEqual(M2);
  });

  test('is refused by row if it states no unit, or has other fields', async () => {
    expect(await outcomeOf([HEADINGS, ...inM2, BARE, ...lastTwo])).toEqual(halfRefused('unit_in_doubt'));
    expect(await outcomeOf([['(단위: 평)'], BARE, ...firstTwo, ['추가 신청분'], BARE, ...lastTwo])).toEqual(
      halfRefused('unit_in_doubt'),
    );
    const short = [HEADINGS, ...lastTwo].map((row) => row.slice(0, 3));
    expect(await outcomeOf([HEADINGS, ...inM2, ...short])).toEqual(halfRefused('other_table'));
  });

  test('lends the first no unit, while the next printed page shares it', async () => {
    expect(await outcomeOf([BARE, ...inM2, ['추가 신청 (단위: 평)'], BARE, ...lastTwo])).toBe('asks');
    expect(await outcomeOf([['(단위: 평)'], BARE, ...firstTwo, BARE, ...lastTwo])).toEqual(M2);
    expect(await outcomeOf([BARE, ...firstTwo, BARE, ...lastTwo], { areaUnit: 'pyeong' })).toEqual(M2);
  });
});

test("the unit of a total, a summary or a price is not the table's", async () => {
  const beside = (headings, more, cells, areas = PYEONG) => [
    [...headings, ...more],
    ...rowsWith(areas).map((row) => [...row, ...cells]),
  ];
  for (const table of [
    [['총 면적(ha)', 0.4], BARE, ...rows],
    [['읍면별 집계 (단위: ha)'], ['읍면', '농가수', '계'], ['새들면', 4, 1.1], BARE, ...rows],
    [BARE, ...rows, ['합계', 3300, '(평)']],
    beside(BARE, ['단가(평 기준)'], [30]),
    beside(BARE, ['단가', '단가기준'], [30, '평']),
  ]) {
    expect(await outcomeOf(table)).toBe('asks');
  }
  expect(await outcomeOf(beside(HEADINGS, ['단가', '단위'], [30, '평'], M2))).toEqual(M2);
  expect(await outcomeOf(beside(HEADINGS, ['단위'], ['평']))).toEqual(Array(4).fill('unit_in_doubt'));
});

test('a title that ends in a unit states it', async () => {
  const [inM2, inPyeong] = [rowsWith(M2).slice(0, 2), rows.slice(2)];
  expect(
    await outcomeOf([['1. 새들면(㎡)'], BARE, ...inM2, [], ['2. 솔뫼면(평)'], BARE, ...inPyeong]),
  ).toEqual(M2);
  expect(await outcomeOf([HEADINGS, ...inM2, ['솔뫼면 (평)'], inPyeong[0]])).toEqual([
    M2[0],
    M2[1],
    'unit_in_doubt',
  ]);
});
