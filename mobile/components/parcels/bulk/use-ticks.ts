import type { Parcel } from '@pestwork/core';
import { useCallback, useMemo, useState } from 'react';

const none: ReadonlySet<string> = new Set();

/** Ticks outlast a change of filter, so that several searches can be gathered into one selection. */
export function useTicks() {
  const [ids, setIds] = useState(none);
  const toggle = useCallback(
    ({ id }: Parcel) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );
  return useMemo(
    () => ({
      ids,
      toggle,
      add: (parcels: readonly Parcel[]) => setIds(new Set([...ids, ...parcels.map(({ id }) => id)])),
      clear: () => setIds(none),
    }),
    [ids, toggle],
  );
}

export type Ticks = ReturnType<typeof useTicks>;
