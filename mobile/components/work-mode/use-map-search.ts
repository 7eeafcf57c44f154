import { useMemo, useState } from 'react';
import type { FilteredParcels } from '@/components/parcels/use-filtered-parcels';

/** The map's search box shows once it is asked for, and whenever the list's search is narrowing the map too. */
export function useMapSearch({ filter, change }: FilteredParcels) {
  const [wasAskedFor, setAskedFor] = useState(false);
  const isOpen = wasAskedFor || filter.text !== '';
  return useMemo(
    () => ({
      isOpen,
      wasAskedFor,
      begin: () => setAskedFor(true),
      end() {
        setAskedFor(false);
        change({ text: '' });
      },
    }),
    [isOpen, wasAskedFor, change],
  );
}

export type MapSearch = ReturnType<typeof useMapSearch>;

const resultsOf = ({ filter, shown }: FilteredParcels) =>
  filter.text.trim() || filter.group ? shown : undefined;

/** The parcels that the map goes to. They are taken when the filter changes, so working on them never moves it. */
export function useSearchTarget(filtered: FilteredParcels, hasSelection: boolean) {
  const aim = () => ({ filter: filtered.filter, target: hasSelection ? undefined : resultsOf(filtered) });
  const [aimed, setAimed] = useState(aim);
  if (aimed.filter !== filtered.filter) setAimed(aim());
  return aimed.target;
}
