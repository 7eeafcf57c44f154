import { metresBetween, toM2 } from '@pestwork/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { squareAround } from '../../testing/lists';
import { workbookOf } from '../../testing/workbooks';
import { readList } from './read-list';

const paddies = [
  ['들녘리', '', 12, 1, '김농부', '북쪽 벌통 20통'],
  ['들녘리', '', 12, 10, '김농부'],
  ['들녘리', '산', 7, 0, '이농부'],
  ['신리', '', 12, 1, '박농부', '옆 논 친환경'],
  ['용신리', '', 112, 0, '박농부'],
].map(([village, mountain, main, sub, grower, caution], at) => {
  const lot = `${mountain} ${main}${sub ? `-${sub}` : ''}`.trim();
  const pyeong = 600 + 150 * at;
  return {
    ...{ village, mountain, main, sub, lot, grower, caution, pyeong },
    ...{ code: `A-${at + 1}`, address: `가온군 새들면 ${village} ${lot}`, m2: toM2(pyeong, 'pyeong') },
    ...{ lat: 35.80347 + at * 0.00713, lng: 126.88125 + at * 0.03331 },
  };
});

/** Each way of writing something gives its columns: a heading, and a cell for each paddy. */
const addressWays = [
  { 소재지: (p) => p.address },
  { '농지 소재지': (p) => `가온군 새들면 ${p.village}`, 지번: (p) => p.lot },
  {
    시군: () => '가온군',
    '읍·면': () => '새들면',
    리: (p) => p.village.normalize('NFD'),
    번지: (p) => `${p.lot}번지`,
  },
  {
    시군구: () => '가온군',
    읍면동: () => '새들면',
    법정리: (p) => p.village,
    산: (p) => p.mountain,
    본번: (p) => p.main,
    부번: (p) => p.sub,
  },
  {
    읍면: () => '새들면',
    리: (p) => p.village,
    지번: (p) => p.lot.replace(' ', ''),
    지번주소: (p) => p.address,
  },
];

const units = [
  { names: ['평', 'pyeong', '坪'], of: (p) => p.pyeong },
  { names: ['㎡', 'm2', '제곱미터'], of: (p) => p.m2 },
  { names: ['ha', '헥타르'], of: (p) => Number((p.m2 / 10_000).toFixed(6)) },
];

const areaWays = [
  (name, of) => ({ columns: { [`신청면적 (${name})`]: of } }),
  (name, of) => ({
    columns: { 면적: (p) => `${of(p).toLocaleString('en', { maximumFractionDigits: 6 })} ${name}` },
  }),
  (name, of) => ({ columns: { 재배면적: of, 단위: () => name } }),
  (name, of) => ({ columns: { 면적: of }, above: [[`공동방제 신청 내역 (단위 ${name})`]] }),
  (name, of) => ({ columns: { Area: (p) => String(of(p)) }, below: [[], [`※ 단위 : ${name}`]] }),
  (_, of) => ({ columns: { 면적: of }, above: [['방제비 평당 30원 (1평 = 3.3058㎡)']], mayAsk: true }),
];

function partsOf(degrees) {
  const seconds = degrees * 3600;
  return [Math.floor(degrees), Math.floor(seconds / 60) % 60, (seconds % 60).toFixed(2)];
}
const withMarks =
  (...marks) =>
  (degrees) =>
    partsOf(degrees)
      .map((part, at) => part + marks[at])
      .join('');

const angleWays = [
  (degrees) => Number(degrees.toFixed(6)),
  (degrees, side) => `${degrees.toFixed(6)}° ${side}`,
  (degrees, side) => withMarks('°', "'", '"')(degrees) + side,
  (degrees, side) => `${side} ${withMarks('º ', '′ ', '″')(degrees)}`,
  (degrees, side) => `${side === 'N' ? '북위' : '동경'} ${withMarks('도 ', '분 ', '초')(degrees)}`,
  withMarks('˚', '’', '”'),
  withMarks(' ', ' ', ''),
  withMarks('-', '-', ''),
  withMarks('d', 'm', 's'),
  (degrees, side) => `${side}${Math.floor(degrees)}°${((degrees % 1) * 60).toFixed(4)}'`,
];

const positionWays = [
  (lat, lng) => ({ 위도: lat, 경도: lng }),
  (lat, lng) => ({ '좌표(Y)': lat, '좌표(X)': lng }),
  (lat, lng) => ({ 좌표: (p) => `${lat(p)}, ${lng(p)}` }),
  (lat, lng) => ({ '위도/경도': (p) => `${lat(p)} / ${lng(p)}` }),
  (lat, lng) => ({ 위치: (p) => `(${lng(p)} ${lat(p)})` }),
  (lat, lng) => ({ geometry: (p) => `${lat(p)} ${lng(p)}` }),
  () => ({ geom: (p) => `POINT (${p.lng} ${p.lat})` }),
  () => ({ WKT: (p) => squareAround(p, p.m2) }),
];

const oneOf = (ways) => fc.constantFrom(...ways);
const layouts = fc.record({
  ...{
    address: oneOf(addressWays),
    area: oneOf(areaWays),
    angle: oneOf(angleWays),
    position: oneOf(positionWays),
  },
  unit: oneOf(units.flatMap(({ names, of }) => names.map((name) => [name, of]))),
  hasCodes: fc.boolean(),
  order: fc.array(fc.nat(), { minLength: 20, maxLength: 20 }),
});

test('one list in any layout, unit and spelling gives the same parcels or a question', async () => {
  const property = fc.asyncProperty(layouts, async ({ angle, hasCodes, order, ...layout }) => {
    const { above = [], below = [], mayAsk, ...area } = layout.area(...layout.unit);
    const columns = Object.entries({
      ...(hasCodes ? { 필지번호: (p) => p.code } : { 연번: (p) => paddies.indexOf(p) + 1 }),
      ...{ 성명: (p) => p.grower, 비고: (p) => p.caution },
      ...layout.address,
      ...area.columns,
      ...layout.position(
        (p) => angle(p.lat, 'N'),
        (p) => angle(p.lng, 'E'),
      ),
    })
      .map(([heading, cellOf], at) => ({ heading, cellOf, place: order[at] }))
      .sort((a, b) => a.place - b.place);
    const rows = paddies.map((paddy) => columns.map(({ cellOf }) => cellOf(paddy)));

    const list = await readList(
      await workbookOf([...above, columns.map(({ heading }) => heading), ...rows, ...below]),
    );
    if (mayAsk && list.mappingProblems.length > 0) {
      return void expect(list).toMatchObject({ parcels: [], mappingProblems: [{ code: 'unit_unknown' }] });
    }
    expect(list).toMatchObject({
      mappingProblems: [],
      errors: [],
      parcels: paddies.map(({ code, address, grower, caution, m2 }) => ({
        code: hasCodes ? code : address,
        address,
        grower,
        caution,
        areaM2: m2,
      })),
    });
    list.parcels.forEach(({ position }, at) =>
      expect(metresBetween(position, paddies[at])).toBeLessThan(0.5),
    );
  });
  await fc.assert(property, { seed: 20270714, numRuns: 150 });
}, 60_000);
