import type { Parcel } from '@pestwork/core';
import { useMemo, useState } from 'react';
import { useLocationPermission, useOwnPosition } from '@/hooks/use-location';
import { useWhereAmI } from '@/hooks/use-where-am-i';
import { createParcelSorter } from './parcel-order';

// About a paddy's length: any less, and rows would shuffle under the thumb of someone standing still.
const RESORT_METRES = 50;

/** Nearest first wherever the position is known, unless the user asks for villages and lots. */
export function useListOrder(parcels: readonly Parcel[], shown: readonly Parcel[]) {
  const [wantsNearest, setWantsNearest] = useState(true);
  const { permission, recheck } = useLocationPermission();
  const { locate, problem } = useWhereAmI();
  const position = useOwnPosition(permission === 'granted', RESORT_METRES);
  const origin = wantsNearest ? position : null;
  const [sort] = useState(createParcelSorter);
  // All of them are sorted once, so that a keystroke only picks from the order.
  const sorted = useMemo(() => sort(parcels, origin), [sort, parcels, origin]);
  const ordered = useMemo(() => {
    if (shown.length === sorted.length) return sorted;
    const wanted = new Set(shown);
    return sorted.filter((parcel) => wanted.has(parcel));
  }, [sorted, shown]);

  async function toggle() {
    setWantsNearest(!origin);
    if (!position && (await locate())) await recheck();
  }

  return { ordered, origin, toggle, problem };
}
