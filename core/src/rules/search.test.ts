import { expect, test } from 'vitest';
import { searchParcels } from './search';
import { phoneNumbers } from './search-index';

const parcels = [
  ['S1', '가온군 새들면 신리 12-1', '김영수', '010-0000-1038'],
  ['S2', '가온군 새들면 신리 112-1', '김영수', '010-0000-1038'],
  ['S3', '가온군 새들면 신리 12-10', '김영수희', '+82 10-1038-2222'],
  ['S4', '가온군 새들면 신리 산 12-1', '농가 가', '063-000-7777, 010-0000-0123'],
  ['Y1', '가온군 새들면 용신리 12-1'],
  ['Y2', '가온군 새들면 용신리 123'],
  ['C-001', '가온군 새들면 솔뫼리 110'],
  ['C-110', '가온군 새들면 솔뫼리 55'],
  ['110', '가온군 새들면 솔뫼리 56'],
  ['C-1101', '가온군 새들면 솔뫼리 110-1'],
  ['D1', '가온군 새들면 대창리 12-1번지'],
  ['D 2', '가온군 너른면 대창리 12-1', '박유리', '010-0000-4444'],
  ['4715034021102140003', '가온군 새들면 들녘리 214-3'],
  ['R1', '가온군 새들면 가온로 77'],
  ['N1', null],
].map(([code, address, grower, growerPhone]) => ({ code, address, grower, growerPhone }));

function search(text) {
  const { found, isExact } = searchParcels(parcels, text);
  return [found.map(({ code }) => code).join(), isExact];
}

test.each([
  ['신리', 'S1,S2,S3,S4'],
  ['신리'.normalize('NFD'), 'S1,S2,S3,S4'],
  ['신리 12-1', 'S1'],
  ['12-1 신리', 'S1'],
  [' 신리  １２－１ ', 'S1'],
  ['신리 산12-1', 'S4'],
  ['산 12-1', 'S4'],
  ['12-1', 'S1,Y1,D1,D 2'],
  ['솔뫼리 110', 'C-001'],
  ['대창리12-1', 'D1,D 2'],
  ['대창리 12-1번지', 'D1,D 2'],
  ['너른면 대창리 12-1', 'D 2'],
  ['너른면 대창리', 'D 2'],
  ['너른면 12-1', 'D 2'],
  ['가온군 새들면 들녘리 214-3', '4715034021102140003'],
  ['가온로 77', 'R1'],
  ['김영수', 'S1,S2'],
  ['김영수 12-1', 'S1'],
  ['농가 가', 'S4'],
  ['박유리 4444', 'D 2'],
  ['1038', 'S1,S2'],
  ['0123', 'S4'],
  ['7777', 'S4'],
  ['010 1038 2222', 'S3'],
  ['01000001038', 'S1,S2'],
  ['c-110', 'C-110'],
  ['d 2', 'D 2'],
  ['4715034021102140003', '4715034021102140003'],
])('“%s” names exactly %s', (text, codes) => {
  expect(search(text)).toEqual([codes, true]);
});

test.each([
  ['용신', 'Y1,Y2'],
  ['신리 12', 'S1,S2,S3,S4'],
  ['대창 12-1', 'D1,D 2'],
  ['영수', 'S1,S2,S3'],
  ['2140003', '4715034021102140003'],
  ['C-11', 'C-110,C-1101'],
  ['신리 999', ''],
  ['(.*', ''],
])('“%s” names nothing, and only resembles “%s”', (text, codes) => {
  expect(search(text)).toEqual([codes, false]);
});

test('an edited parcel is found by its new details only', () => {
  search('신리');
  const edited = parcels.with(1, { ...parcels[1], address: '가람리 7', grower: '최순자' });
  expect(searchParcels(edited, '최순자').found).toEqual([edited[1]]);
  expect(searchParcels(edited, '신리').found).toHaveLength(3);
});

test('blank text finds everything', () => {
  expect(searchParcels(parcels, '  ').found).toBe(parcels);
});

test.each([
  ['010-0000-1038', ['01000001038']],
  ['집 063-000-7777 아들 010.0000.0123', ['0630007777', '01000000123']],
  ['없음', []],
  [null, []],
])('the numbers in %j can each be dialled', (written, numbers) => {
  expect(phoneNumbers(written)).toEqual(numbers);
});

test('words after the lot narrow the search too', () => {
  const twins = [
    { code: 'a', address: '새들면 신리 12-1', grower: '김철수', growerPhone: null },
    { code: 'b', address: '솔뫼면 신리 12-1', grower: '이영희', growerPhone: null },
  ];
  const found = (text) => searchParcels(twins, text).found;
  expect([found('신리 12-1번지 김철수'), found('신리 12-1 솔뫼면')]).toEqual([[twins[0]], [twins[1]]]);
});
