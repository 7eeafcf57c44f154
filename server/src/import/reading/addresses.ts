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
  const words = given.map((word) => ({ word, level: levelOf(word) }));
  LEVELS.forEach(([part], level) => {
    if (part === 'village' && readPlace(texts.address).village) return;
    const added = (texts[part]?.split(' ') ?? []).filter((word, _, all) => {
      const own = all.length > 1 ? levelOf(word) : level;
      const isGiven = given.some((known) => repeats(word, known) || levelOf(known) === own);
      // A 면 and its 리 often share a stem, so only a whole name is a repeat.
      return !isGiven && !words.some((known) => known.word === word && levelOf(word) < LEVELS.length);
    });
    const at = words.findIndex((known) => known.level > level);
    words.splice(at < 0 ? words.length : at, 0, ...added.map((word) => ({ word, level })));
  });
  return words.map(({ word }) => word).join(' ');
}

/** Registers number ordinary land 1 and mountain land 2, while a yes-or-no column has 1 for yes. */
function isMountain(text: string, heading: string) {
  const mark = fold(text);
  if (mark === '1') return /^산(여부)?$/.test(fold(heading));
  if (/^(산|임야)|^(2|y|yes|true|예|[o○●v✓])$/.test(mark)) return true;
  if (/^(일반|토지|대지)|^(0|n|no|false|아니[오요])$/.test(mark)) return false;
  throw new RowFault('mountain', 'mountain_unclear');
}

function joinLot({ mountain, lot, subLot }: AddressTexts, mountainHeading: string) {
  if (!lot) return undefined;
  const sub = plainText(subLot ?? '').replace(/^-? ?0*|호$/g, '');
  const main = plainText(lot).replace(/ ?(번지|-)$/, '');
  const prefix = mountain && isMountain(mountain, mountainHeading) && !main.startsWith('산') ? '산 ' : '';
  const joined = prefix + (sub && !main.endsWith(`-${sub}`) ? `${main}-${sub}` : main);
  const { district, village, lot: spelled } = readPlace(joined);
  return (!district && !village && spelled) || joined;
}

/** One address from the columns that hold its parts, with nothing said twice. */
export function joinAddress(texts: AddressTexts, mountainHeading = '') {
  const start = joinDistricts(texts);
  const lot = joinLot(texts, mountainHeading);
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
