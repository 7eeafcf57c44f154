import {
  longitudeScale,
  METRES_PER_DEGREE,
  roundDegrees,
  writeOutline,
  type Parcel,
  type Point,
} from '@pestwork/core';
import { paddyShape, type Corner, type PaddyKind, type Plot } from './paddy-shape';
import { inTurn, seededRandom, type Random } from './random';

export type SampleParcel = Pick<Parcel, 'code' | 'address' | 'areaM2' | 'lat' | 'lng' | 'polygonWkt'>;

/** On the Honam rice plain. The first parcel is beside this point. */
export const PLAIN: Point = { lat: 35.78, lng: 126.8 };

const FIELDS_PER_ROW = 25;
const FIELDS_PER_BLOCK = 5;
const FIELDS_PER_VILLAGE = 250;
const VILLAGE_SPACING_METRES = 1700;

const NAME_STARTS = ['가온', '한들', '솔뫼', '여울', '미르', '도담', '늘봄', '샛별', '아라'];
const NAME_ENDS = ['', '윗', '아랫', '안', '새', '큰', '앞', '뒷', '작은', '동', '서', '남'];

export const villageName = (village: number) =>
  `${inTurn(NAME_ENDS, Math.floor(village / NAME_STARTS.length))}${inTurn(NAME_STARTS, village)}리`;

/** Villages fill a growing square, so that any number of them lie close together. */
function villageCorner(village: number): Corner {
  const side = Math.floor(Math.sqrt(village));
  const step = village - side * side;
  const [column, row] = step < side ? [side, step] : [step - side, side];
  return [column * VILLAGE_SPACING_METRES, row * VILLAGE_SPACING_METRES];
}

function villageGround([west, south]: Corner, random: Random) {
  const turn = random(-0.22, 0.22);
  return ([across, along]: Corner): Point => {
    const east = west + across * Math.cos(turn) - along * Math.sin(turn);
    const north = south + across * Math.sin(turn) + along * Math.cos(turn);
    return {
      lat: roundDegrees(PLAIN.lat + north / METRES_PER_DEGREE),
      lng: roundDegrees(PLAIN.lng + east / METRES_PER_DEGREE / longitudeScale(PLAIN.lat)),
    };
  };
}

/** Rows of fields with a dyke between neighbours, a track between blocks, and a ditch or road between rows. */
function* villagePlots(size: number, random: Random): Generator<Plot> {
  let near = 0;
  for (let row = 0; row < size / FIELDS_PER_ROW; row++) {
    const length = random(75, 105);
    let left = 0;
    for (let field = 1; field <= FIELDS_PER_ROW; field++) {
      const width = random(24, 52);
      yield { left, near, width, length };
      left += width + (field % FIELDS_PER_BLOCK === 0 ? 9 : 2);
    }
    near += length + (row % 2 === 0 ? 4 : 12);
  }
}

const kindOf = (number: number): PaddyKind =>
  number % 100 === 23 ? 'two_part' : number % 100 === 47 ? 'holed' : 'plain';

/** Ten-cornered paddies. In each hundred, number 23 has two parts, 47 has a hole and 71 is only a point. */
export function villagePaddies(corner: Corner, size: number, random: Random) {
  const ground = villageGround(corner, random);
  return [...villagePlots(size, random)].slice(0, size).map((plot, index) => {
    const number = index + 1;
    const { parts, inside, areaM2 } = paddyShape(kindOf(number), plot, random);
    const outline = parts.map((part) => part.map((corners) => corners.map(ground)));
    return { areaM2, ...ground(inside), polygonWkt: number % 100 === 71 ? null : writeOutline(outline) };
  });
}

/** Made-up villages of 250, coded from A-001 in the first village and B-001 in the second. */
export function samplePaddies(count: number, seed = 1): SampleParcel[] {
  const random = seededRandom(seed);
  const parcels: SampleParcel[] = [];
  for (let village = 0; parcels.length < count; village++) {
    const prefix = `${String.fromCharCode(65 + (village % 26))}${Math.floor(village / 26) || ''}`;
    villagePaddies(villageCorner(village), FIELDS_PER_VILLAGE, random).forEach((ground, index) => {
      const lot = `${101 + Math.floor(index / FIELDS_PER_BLOCK)}-${(index % FIELDS_PER_BLOCK) + 1}`;
      parcels.push({
        code: `${prefix}-${String(index + 1).padStart(3, '0')}`,
        address: `새벌군 너른면 ${villageName(village)} ${lot}`,
        ...ground,
      });
    });
  }
  return parcels.slice(0, count);
}
