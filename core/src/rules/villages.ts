import { groupBy } from './group-by';
import { placeOf, type Addressed } from './places';

export interface Village<T> {
  /** `신리`, or `새들면 신리` beside another 신리. Null holds the parcels whose address names no village. */
  name: string | null;
  parcels: T[];
}

// Provinces and large cities are left out, because each has several spellings.
const PROVINCE =
  /^(경기|강원|[충전경][북남]|제주|서울|부산|대구|인천|광주|대전|울산|세종)$|..도$|(광역|특별|자치)시$/;
const UNIT = /[시군구읍면]$|^[가-힣]{2,3}$/;

const unitsOf = (district: string | null) =>
  district?.split(' ').filter((word) => UNIT.test(word) && !PROVINCE.test(word)) ?? [];

/** Lists often write 새들면 as 새들. */
const isSameUnit = (a: string, b: string) => a === b || a.slice(0, -1) === b || a === b.slice(0, -1);

/** Tells apart the villages of one name. A shorter address joins a longer one when only one fits it. */
function namesakes<T extends Addressed>(name: string, parcels: T[]): Village<T>[] {
  const spellings = [...groupBy(parcels, (parcel) => placeOf(parcel).district)]
    .map(([district, within]) => ({ units: unitsOf(district), parcels: within }))
    .sort((a, b) => b.units.length - a.units.length);

  const found: typeof spellings = [];
  for (const spelling of spellings) {
    const fitting = found.filter(({ units }) =>
      spelling.units.every((unit) => units.some((other) => isSameUnit(unit, other))),
    );
    const same =
      fitting.length === 1 ? fitting[0] : fitting.find(({ units }) => units.length === spelling.units.length);
    if (same) same.parcels = same.parcels.concat(spelling.parcels);
    else found.push(spelling);
  }

  return found.map(({ units, parcels: within }) => {
    const sharesTown = found.filter((other) => other.units.at(-1) === units.at(-1)).length > 1;
    const qualifiers = found.length === 1 ? [] : sharesTown ? units : units.slice(-1);
    return { name: [...qualifiers, name].join(' '), parcels: within };
  });
}

/** In order of name, each name once, with the parcels of no village last. */
export const groupByVillage = <T extends Addressed>(parcels: Iterable<T>): Village<T>[] =>
  [...groupBy(parcels, (parcel) => placeOf(parcel).village)]
    .flatMap(([name, within]) => (name ? namesakes(name, within) : [{ name, parcels: within }]))
    .sort((a, b) => (b.name === null || (a.name !== null && a.name < b.name) ? -1 : 1));
