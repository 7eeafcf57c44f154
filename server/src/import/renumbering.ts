import { metresBetween, toHundredths } from '@pestwork/core';
import type { ParcelRow } from '../parcels/rows';
import { hasSameAddress, isSameSpot, type Paddy, type PaddyIndex } from './paddies';
import type { ListedParcel } from './reading/read-parcels';

const SAME_VILLAGE_METRES = 1000;

/** A row with only its address for a code takes that of the one saved parcel there, however it is spelled now. */
export function savedCodeFinder(list: readonly ListedParcel[], index: PaddyIndex) {
  const used = new Set(list.map(({ code }) => code));
  return (listed: ListedParcel) => {
    const { code, address, position } = listed;
    if (code !== address || index.isEmpty) return listed;
    const [saved, ...others] = index
      .atAddress(listed)
      .filter(
        (paddy) => paddy.code === code || !position || metresBetween(paddy, position) < SAME_VILLAGE_METRES,
      );
    if (!saved || others.length > 0 || used.has(saved.code)) return listed;
    used.add(saved.code);
    return { ...listed, code: saved.code };
  };
}

/** What a row's place says about its code. */
export interface Placement {
  listed: ListedParcel;
  known: ParcelRow | undefined;
  /** `corrected`: the address or the position is new, and nothing says that it is another paddy. */
  verdict: 'new' | 'same' | 'corrected' | 'moved';
  /** The parcel of another code that the row describes. */
  twin?: Paddy;
}

/** Of the parcels with another code at the row's address, or failing an address at its spot, the nearest. */
function findTwin(listed: ListedParcel, index: PaddyIndex) {
  const { position } = listed;
  const nearby = position
    ? index.atSpot(position).filter((paddy) => hasSameAddress(paddy, listed) !== false)
    : [];
  const others = [...nearby, ...index.atAddress(listed)].filter(({ code }) => code !== listed.code);
  return position
    ? others.sort((a, b) => metresBetween(a, position) - metresBetween(b, position))[0]
    : others[0];
}

export function placeRow(listed: ListedParcel, known: ParcelRow | undefined, index: PaddyIndex): Placement {
  if (!known)
    return { listed, known, verdict: 'new', twin: index.isEmpty ? undefined : findTwin(listed, index) };
  const { position, areaM2 } = listed;
  const sameSpot = position && isSameSpot(position, known);
  if (sameSpot && listed.address === known.address) return { listed, known, verdict: 'same' };
  const sameAddress = hasSameAddress(listed, known);
  if (sameAddress !== false && sameSpot !== false) return { listed, known, verdict: 'same' };

  const twin = findTwin(listed, index);
  const fitsTwin = twin && (!position || metresBetween(twin, position) <= metresBetween(known, position));
  if (fitsTwin && (!sameAddress || (position && isSameSpot(position, twin))))
    return { listed, known, verdict: 'moved', twin };

  const isAtStake = known.status !== 'pending' || !!known.caution;
  const areaDiffers = areaM2 !== undefined && toHundredths(areaM2) !== known.areaHundredths;
  // A village's name recurs in other towns, and a whole village may be listed at one point.
  const isWeakMatch = sameSpot
    ? index.atSpot(known).length > 1
    : !!position && metresBetween(position, known) > SAME_VILLAGE_METRES;
  // With no address to go by, a new position is a correction only of the same area, with nothing at stake.
  const hasLeft = sameSpot === false && !(sameAddress ?? (!isAtStake && !areaDiffers));
  const hasMoved = hasLeft || (isWeakMatch && isAtStake && areaDiffers);
  return { listed, known, verdict: hasMoved ? 'moved' : 'corrected' };
}

/**
 * Gives a test for the rows of a list that was numbered again. Besides those that plainly moved, these are
 * the two ends of the shift: a code whose paddy another row now has, and a new code for a paddy that moved.
 */
export function renumberedAmong(placements: readonly Placement[]) {
  const moved = placements.filter(({ verdict }) => verdict === 'moved');
  const [left, taken] = [
    new Set(moved.map(({ listed }) => listed.code)),
    new Set(moved.map(({ twin }) => twin?.code)),
  ];
  return ({ listed, verdict, twin }: Placement) =>
    verdict === 'moved' ||
    (verdict === 'corrected' && taken.has(listed.code)) ||
    (!!twin && left.has(twin.code));
}
