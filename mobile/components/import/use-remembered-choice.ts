import type { ImportMapping, ImportResult } from '@pestwork/core';
import { usePreference } from '@/hooks/use-preferences';

type Choice = Pick<ImportMapping, 'columns' | 'areaUnit'>;

/** With the unit that the file itself gives each, so that a file which now states another counts as another. */
const headingsOf = ({ preview }: ImportResult) =>
  preview.columns.map(({ letter, heading, areaUnit }) => `${letter} ${heading} ${areaUnit ?? ''}`);

function areasOf({ preview }: ImportResult, { columns }: Choice) {
  const at = preview.columns.findIndex(({ letter }) => letter === columns.area);
  return preview.rows.flatMap(({ cells }) => cells[at] ?? []);
}

/** Columns and a unit chosen by hand stay with their list when it comes back corrected, and with no other. */
export function useRememberedChoice() {
  const [last, setLast] = usePreference('importChoice');
  return {
    remember: (suggested: ImportResult, { columns, areaUnit }: Choice) =>
      setLast({
        headings: headingsOf(suggested),
        areas: areasOf(suggested, { columns, areaUnit }),
        mapping: { columns, areaUnit },
      }),

    recall(suggested: ImportResult): Choice | undefined {
      if (last?.headings.join() !== headingsOf(suggested).join()) return undefined;
      const areas = areasOf(suggested, last.mapping);
      const unchanged = areas.filter((area) => last.areas.includes(area));
      return unchanged.length * 2 >= Math.min(areas.length, last.areas.length) ? last.mapping : undefined;
    },
  };
}
