/** Where a parcel lies, as crews say it. */
export interface Place {
  /** What stands before the village, such as `가온군 새들면`. */
  district: string | null;
  village: string | null;
  /** `12-1` or `산 12-1`, however it was written. Unique only within its village. */
  lot: string | null;
}

export interface Addressed {
  address?: string | null;
}

const NOWHERE: Place = { district: null, village: null, lot: null };

const LOT = String.raw`(산 ?)?(\d{1,4})(?:(?:(?:번지)? ?[-의] ?|번지 ?(?=\d+호))(\d{1,4})(?!\d)|(?![\d리동가로길]|번길))(?: ?(?:번지|호)(?![가-힣]))?`;
const VILLAGE = String.raw`[가-힣]+(?:\d{0,2}[리동]|\d{1,2}가)|[A-Za-z]+-(?:ri|dong)`;

const VILLAGE_AND_LOT = new RegExp(String.raw`(?:^|[ ,(])(${VILLAGE})(?: ?\([^)]*\))?,? ?${LOT}`);
// Before a 읍 or 면, a name such as 안동 is a county's.
const VILLAGE_ALONE = new RegExp(String.raw`(?:^|[ ,(])(${VILLAGE})(?=$|[ ,()])(?! \S+[읍면](?: |$))`);
// A number after a road's name is a building, so a lone lot follows a 읍, a 면 or nothing.
const LOT_ALONE = new RegExp(String.raw`^(.*[읍면] )?${LOT}$`);
const RUN_ON_TOWN = /^(.{2,}[읍면])(.{2,})$/;

/** One spelling for what looks alike: composed Hangul, plain digits and hyphens, single spaces. */
export const plainText = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[‐-―−\u1173]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const writeLot = ([mountain, main, sub]: (string | undefined)[]) =>
  `${mountain ? '산 ' : ''}${Number(main)}${Number(sub) ? `-${Number(sub)}` : ''}`;

export function readPlace(address: string | null | undefined): Place {
  if (!address) return NOWHERE;
  const text = plainText(address);
  const named = VILLAGE_AND_LOT.exec(text) ?? VILLAGE_ALONE.exec(text);
  if (!named) {
    const bare = LOT_ALONE.exec(text);
    return bare
      ? { district: bare[1]?.trim() ?? null, village: null, lot: writeLot(bare.slice(2)) }
      : NOWHERE;
  }
  const [, name = '', ...lot] = named;
  const [, town = '', village = name] = RUN_ON_TOWN.exec(name) ?? [];
  return {
    district: `${text.slice(0, named.index)} ${town}`.trim() || null,
    village,
    lot: lot.length > 0 ? writeLot(lot) : null,
  };
}

/** What a text says after its village and lot. */
export function textAfterLot(text: string) {
  const named = VILLAGE_AND_LOT.exec(text);
  return named ? text.slice(named.index + named[0].length).trim() : '';
}

const knownPlaces = new WeakMap<Addressed, Place>();

/** `readPlace`, read once for each parcel object, since lists and the map ask for thousands at a time. */
export function placeOf(parcel: Addressed): Place {
  let place = knownPlaces.get(parcel);
  if (!place) knownPlaces.set(parcel, (place = readPlace(parcel.address)));
  return place;
}

/** `들녘리 214-3`. An address that does not give both stands as it is, and with none the code does. */
export function parcelTitle(parcel: Addressed & { code: string }) {
  const { village, lot } = placeOf(parcel);
  return village && lot ? `${village} ${lot}` : parcel.address || parcel.code;
}

const LONGEST_LABEL = 9;

/** What fits on a map shape: the lot, or else the end of the code, where land codes differ. */
export function parcelLabel(parcel: Addressed & { code: string }) {
  const { code } = parcel;
  return placeOf(parcel).lot ?? (code.length > LONGEST_LABEL ? `…${code.slice(1 - LONGEST_LABEL)}` : code);
}
