import { plainText, readPlace, type AddressPart } from '@pestwork/core';
import { fold } from './headings';
import { RowFault } from './row-fault';

export type AddressTexts = Partial<Record<AddressPart | 'address', string>>;

/** From the widest to the narrowest, with how a word of an address shows that it is one. */
const LEVELS = [
  ['province', /(?:[^동]도|(?:특별|광역|자치)시)$|^(?:경기|강원|제주|[충전경][남북])$/],
  ['county', /[^\d][시군구]$/],
  ['town', /[읍면]$/],
  ['village', /[리동](?:$|[(,산\d])|\d가$/],
] as const;

const TOWN = LEVELS.findIndex(([part]) => part === 'town');

function levelOf(word: string) {
  const level = LEVELS.findIndex(([, ending]) => ending.test(word));
  return level < 0 ? LEVELS.length : level;
}

/** `새들` is `새들면`, and `들녘리` is in `새들면들녘리12`, but `신리` is not in `용신리`. */
const repeats = (word: string, known: string) =>
  known
    .split(/(?<=..[시군읍면])(?=..)|(?<=[리동])(?=[(,산\d])/)
    .concat(known)
    .some((piece) => piece === word || (levelOf(word) === LEVELS.length && piece.slice(0, -1) === word));

/** Puts in what the address column leaves out. Where that names its own 읍면 or 리, it is the parcel's. */
function joinDistricts(texts: AddressTexts) {
  const given = texts.address?.split(' ') ?? [];
  // Before a 읍 or 면, 안동 and 하동 are counties.
  const townAt = given.findIndex((word) => levelOf(word) === TOWN);
  const levels = given.map((word, at) => Math.min(levelOf(word), at < townAt ? TOWN - 1 : Infinity));
  const own = readPlace(given.slice(townAt + 1).join(' '));
  // An administrative 동 is followed by the legal one, in which lots are numbered.
  const isWard =
    !own.lot &&
    own.village !== texts.village &&
    [own.village, texts.village].every((name) => name?.endsWith('동'));
  const words = given.map((word, at) => ({
    word,
    level: Math.min(levels[at] ?? 0, isWard ? TOWN : Infinity),
  }));
  const givenLevels = words.map(({ level }) => level);
  LEVELS.forEach(([part], level) => {
    if (part === 'village' && own.village && !isWard) return;
    const added = (texts[part]?.split(' ') ?? []).filter((word, _, all) => {
      const isGiven =
        givenLevels.includes(all.length > 1 ? levelOf(word) : level) ||
        given.some((known) => repeats(word, known));
      // A 면 and its 리 often share a stem, so only a whole name is a repeat.
      return !isGiven && !words.some((known) => known.word === word && levelOf(word) < LEVELS.length);
    });
    const at = words.findIndex((known) => known.level > level);
    words.splice(at < 0 ? words.length : at, 0, ...added.map((word) => ({ word, level })));
  });
  return words.map(({ word }) => word).join(' ');
}

function isMountain(text: string) {
  const mark = fold(text);
  if (/^(산|임야)|^(2|y|yes|true|예|여|[o○●v✓])$/.test(mark)) return true;
  if (/^(일반|토지|대지)|^(0|n|no|false|부|아니[오요])$/.test(mark)) return false;
  throw new RowFault('mountain', 'mountain_unclear');
}

function joinLot({ mountain, lot, subLot }: AddressTexts) {
  if (!lot) return undefined;
  const sub = plainText(subLot ?? '').replace(/^-? ?0*|호$/g, '');
  const main = plainText(lot).replace(/ ?(번지|-)$/, '');
  const prefix = mountain && isMountain(mountain) && !main.startsWith('산') ? '산 ' : '';
  const joined = prefix + (sub && !main.endsWith(`-${sub}`) ? `${main}-${sub}` : main);
  const { district, village, lot: spelled } = readPlace(joined);
  return (!district && !village && spelled) || joined;
}

/** One address from the columns that hold its parts, with nothing said twice. */
export function joinAddress(texts: AddressTexts) {
  const start = joinDistricts(texts);
  const lot = joinLot(texts);
  if (!lot) return start || undefined;
  if (` ${start}`.endsWith(` ${lot}`)) return start;
  const [own, listed] = [readPlace(start), readPlace(lot)];
  const clashes = (['village', 'lot'] as const).some(
    (part) => own[part] && own[part] !== (listed[part] ?? own[part]),
  );
  if (clashes) throw new RowFault('lot', 'lot_conflict');
  if (own.lot) return start;
  return `${start} ${own.village && listed.village ? (listed.lot ?? '') : lot}`.trim();
}
