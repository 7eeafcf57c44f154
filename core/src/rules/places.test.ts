import { expect, test } from 'vitest';
import { sortByTitle } from './code-order';
import { parcelLabel, parcelTitle, readPlace } from './places';
import { groupByVillage } from './villages';

test.each([
  ['가온군 새들면 들녘리 214-3', '가온군 새들면', '들녘리', '214-3'],
  ['가온군 새들면 들녘리 214-3'.normalize('NFD'), '가온군 새들면', '들녘리', '214-3'],
  ['대창리12-1', null, '대창리', '12-1'],
  ['대창리 12-1번지', null, '대창리', '12-1'],
  ['대창리 12번지 1호', null, '대창리', '12-1'],
  ['대창리 12번지의 1', null, '대창리', '12-1'],
  ['대창리 12ㅡ1동쪽', null, '대창리', '12-1'],
  ['경북 안동 풍천면 하회리', '경북 안동 풍천면', '하회리', null],
  ['대창리 12의 1', null, '대창리', '12-1'],
  ['대창리  １２ – 1 (답) 외 2필지', null, '대창리', '12-1'],
  ['대창리(大倉里) 0012-0000', null, '대창리', '12'],
  ['용산리 산12-1', null, '용산리', '산 12-1'],
  ['용산리산 12-1', null, '용산리', '산 12-1'],
  ['새들면대창리12-1', '새들면', '대창리', '12-1'],
  ['새들면 면천리 7', '새들면', '면천리', '7'],
  ['새들면 신2리 40', '새들면', '신2리', '40'],
  ['안동 새들면 신리 40', '안동 새들면', '신리', '40'],
  ['가온시 여울동 5', '가온시', '여울동', '5'],
  ['가온시 여울동2가 5-3', '가온시', '여울동2가', '5-3'],
  ['새들면 신리 마을회관 앞', '새들면', '신리', null],
  ['산 12-1', null, null, '산 12-1'],
  ['새들면 12-1', '새들면', null, '12-1'],
  ['가온군 새들면 들녘로 12', null, null, null],
  ['가온군 새들면 신리1길 12', null, null, null],
  ['한들아파트 101동 1203호', null, null, null],
  ['North field by the barn', null, null, null],
  [null, null, null, null],
])('reads %s', (address, district, village, lot) => {
  expect(readPlace(address)).toEqual({ district, village, lot });
});

test('a title and a label fall back to what there is', () => {
  const code = '4715034021102140003';
  const named = (address) => [parcelTitle({ code, address }), parcelLabel({ code, address })];
  expect(named('가온군 새들면 들녘리 214-3')).toEqual(['들녘리 214-3', '214-3']);
  expect(named('저수지 아래 논')).toEqual(['저수지 아래 논', '…02140003']);
  expect(named(null)).toEqual([code, '…02140003']);
  expect(parcelLabel({ code: 'A-001' })).toBe('A-001');
});

test('lots sort as numbers within their village', () => {
  const inOrder = ['가람리 9', '가람리 12', '가람리 12-2', '가람리 12-10', '가람리 산 1', '신리 1'];
  const parcels = inOrder.toReversed().map((address, at) => ({ address, code: String(at) }));
  expect(sortByTitle(parcels).map(parcelTitle)).toEqual(inOrder);
});

const villagesOf = (...addresses) =>
  groupByVillage(addresses.map((address) => ({ address }))).map(({ name, parcels }) => [
    name,
    parcels.length,
  ]);

test('one village written at different lengths is one village', () => {
  expect(
    villagesOf(
      '신리 1',
      '전북 가온군 새들면 신리 2',
      '전라북도 가온군 새들면 신리 3',
      '새들면 신리 4',
      '용신리 1',
      null,
    ),
  ).toEqual([
    ['신리', 4],
    ['용신리', 1],
    [null, 1],
  ]);
});

test('two of one name are two villages, and an address that fits both joins neither', () => {
  expect(villagesOf('가온군 새들면 신리 1', '가온군 너른면 신리 1', '신리 1', '전북 신리 2')).toEqual([
    ['너른면 신리', 1],
    ['새들면 신리', 1],
    ['신리', 2],
  ]);
  expect(villagesOf('가온군 서면 신리 1', '새벌군 서면 신리 1')).toEqual([
    ['가온군 서면 신리', 1],
    ['새벌군 서면 신리', 1],
  ]);
});

test('a 읍 or 면 may be written without its ending', () => {
  expect(villagesOf('가온군 새들면 신리 1', '새들 신리 2', '솔뫼 신리 1')).toEqual([
    ['새들면 신리', 2],
    ['솔뫼 신리', 1],
  ]);
});
