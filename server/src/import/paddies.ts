import { metresBetween, placeOf, plainText, type Addressed, type Point } from '@pestwork/core';
import { outlineContains } from './outlines';

/** Enough of a parcel to tell which paddy it is. */
export interface Paddy extends Point, Addressed {
  code: string;
}

type Outlined = Point & { polygonWkt?: string | null };

const SAME_SPOT_METRES = 10;
/** About 20 m, so that the same spot is in the same square or the next. */
const SQUARES_PER_DEGREE = 5000;

const townOf = (parcel: Addressed) => /\S+[읍면]$/.exec(placeOf(parcel).district ?? '')?.[0];

/** The village and lot, or else the whole address if it has a number. Any other is shared by many paddies. */
function addressKey(parcel: Addressed) {
  const { village, lot } = placeOf(parcel);
  if (village && lot) return `${village} ${lot}`;
  return parcel.address && /\d/.test(parcel.address) ? plainText(parcel.address).toLowerCase() : undefined;
}

/** Undefined when the addresses do not tell. */
export function hasSameAddress(a: Addressed, b: Addressed) {
  const [keyA, keyB] = [addressKey(a), addressKey(b)];
  if (!keyA || !keyB) return undefined;
  const [townA, townB] = [townOf(a), townOf(b)];
  return keyA === keyB && (!townA || !townB || townA === townB);
}

const liesIn = (point: Point, { polygonWkt }: Outlined) => !!polygonWkt && outlineContains(polygonWkt, point);

export const isSameSpot = (a: Outlined, b: Outlined) =>
  metresBetween(a, b) < SAME_SPOT_METRES || liesIn(a, b) || liesIn(b, a);

/** `A-01`, `a1` and `A 1` look alike. `1-12` and `11-2` do not. */
const likenessOf = (code: string) =>
  plainText(code)
    .toLowerCase()
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/(?<=\d)[^\p{L}\d]+(?=\d)/gu, '/')
    .replace(/(?<!\d)\/|\/(?!\d)|[^\p{L}\d/]/gu, '');

const squareOf = ({ lat, lng }: Point, north = 0, east = 0) =>
  `${Math.round(lat * SQUARES_PER_DEGREE) + north} ${Math.round(lng * SQUARES_PER_DEGREE) + east}`;

const STEPS = [0, -1, 1];
/** More than this at one address or spot, and it says nothing about which paddy a row is. */
const MOST_ALIKE = 20;

/** A project's parcels, to be found by what a row says of them. */
export class PaddyIndex {
  private readonly byKey = new Map<string, Paddy[]>();

  add(paddy: Paddy) {
    for (const key of [`code ${likenessOf(paddy.code)}`, `at ${addressKey(paddy) ?? ''}`, squareOf(paddy)]) {
      const alike = this.find(key);
      if (alike.length < MOST_ALIKE) this.byKey.set(key, [...alike, paddy]);
    }
  }

  get isEmpty() {
    return this.byKey.size === 0;
  }

  withCodeLike(code: string): Paddy | undefined {
    return this.find(`code ${likenessOf(code)}`)[0];
  }

  atAddress(parcel: Addressed) {
    return this.find(`at ${addressKey(parcel) ?? ''}`).filter((paddy) => hasSameAddress(paddy, parcel));
  }

  atSpot(point: Point) {
    return STEPS.flatMap((north) => STEPS.flatMap((east) => this.find(squareOf(point, north, east)))).filter(
      (paddy) => metresBetween(paddy, point) < SAME_SPOT_METRES,
    );
  }

  private find(key: string) {
    return this.byKey.get(key) ?? [];
  }
}
