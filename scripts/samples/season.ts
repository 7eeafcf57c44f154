import { limits } from '@pestwork/core';
import { villageName, villagePaddies, type SampleParcel } from './paddies';
import type { Corner } from './paddy-shape';
import { inTurn, seededRandom } from './random';

export interface SeasonParcel extends SampleParcel {
  grower: string;
  growerPhone: string;
  caution: string | null;
}

const VILLAGE_SIZES = [180, 10, 95, 320, 45, 350, 260, 140, 340, 260];
// One name lies inside another, and one stands in two towns.
const FIRST_VILLAGES = [
  '들녘리',
  '신리',
  '용신리',
  '솔뫼리',
  '대창리',
  '여울리',
  '가람리',
  '대창리',
  '도담리',
];
const TOWNS = ['새들면', '너른면'];
const VILLAGES_PER_TOWN = 5;
const SPACING_METRES = { east: 1500, north: 1600 };

const SURNAMES = ['김', '이', '박', '최', '정', '강', '조', '윤', '장', '임', '한'];
const GIVEN_STARTS = ['영', '순', '정', '병', '종', '상', '옥', '기', '춘', '재', '명', '경', '동'];
const GIVEN_ENDS = [
  '수',
  '자',
  '호',
  '희',
  '철',
  '식',
  '례',
  '환',
  '숙',
  '구',
  '남',
  '석',
  '분',
  '태',
  '규',
  '만',
  '임',
];
const CAUTIONS = [
  '북쪽 벌통 20통, 옆 논 친환경',
  '동쪽 고압선 주의',
  '축사 인접, 오전 7시 전에만 살포',
  '옆 밭 인삼, 비산 금지',
];
const PARCELS_PER_CAUTION = 61;

const digits = (value: number, length: number) => String(value).padStart(length, '0');

const growerOf = (number: number) => ({
  grower: inTurn(SURNAMES, number) + inTurn(GIVEN_STARTS, number) + inTurn(GIVEN_ENDS, number),
  // No Korean mobile number has 0000 in the middle.
  growerPhone: `010-0000-${digits((1001 + number * 37) % 10_000, 4)}`,
});

/**
 * A made-up co-op's list: 19-digit land codes, villages of 10 to 350 parcels whose lots all count up from
 * 101, 101-1, growers with a few neighbouring paddies each, and a caution on the eighth parcel and every 61st after.
 */
export function seasonParcels(count: number = limits.importRows, seed = 1): SeasonParcel[] {
  const random = seededRandom(seed);
  const parcels: SeasonParcel[] = [];
  const columns = Math.ceil(Math.sqrt(count / 320));
  let grower = 0;
  for (let village = 0; parcels.length < count; village++) {
    const town = Math.floor(village / VILLAGES_PER_TOWN) % TOWNS.length;
    const name = FIRST_VILLAGES[village] ?? villageName(village);
    const corner: Corner = [
      (village % columns) * SPACING_METRES.east,
      Math.floor(village / columns) * SPACING_METRES.north,
    ];
    villagePaddies(corner, inTurn(VILLAGE_SIZES, village), random).forEach((ground, index) => {
      const [main, sub] = [101 + Math.floor(index / 5), index % 5];
      if (index === 0 || random() < 0.25) grower++;
      parcels.push({
        code: `47150${340 + town * 10 + Math.floor(village / 70)}${21 + (village % 70)}1${digits(main, 4)}${digits(sub, 4)}`,
        address: `가온군 ${inTurn(TOWNS, town)} ${name} ${main}${sub ? `-${sub}` : ''}`,
        ...ground,
        ...growerOf(grower),
        caution: parcels.length % PARCELS_PER_CAUTION === 7 ? inTurn(CAUTIONS, parcels.length + 1) : null,
      });
    });
  }
  return parcels.slice(0, count);
}
