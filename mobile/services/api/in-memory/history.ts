import { koreanDay, type HistoryEntry, type historyEndpoints, type HistoryFilter } from '@pestwork/core';
import type { Handlers, Records } from './records';

const PAGE_SIZE = 50;

export const withNames = (records: Records, entry: HistoryEntry) => ({
  ...entry,
  userName: records.nameOf(entry.userId),
  subjectName: records.nameOf(entry.subjectId),
});

function matches(entry: HistoryEntry, filter: HistoryFilter) {
  const day = koreanDay(entry.clientTime);
  const exact = (['userId', 'parcelId', 'action'] as const).every(
    (field) => filter[field] === undefined || filter[field] === entry[field],
  );
  return exact && day >= (filter.from ?? day) && day <= (filter.to ?? day);
}

export const historyHandlers: Pick<Handlers, keyof typeof historyEndpoints> = {
  listHistory({ records, project: { log } }, { query }) {
    const older = log.slice(0, Number(query.cursor ?? log.length)).filter((entry) => matches(entry, query));
    const page = older.slice(-PAGE_SIZE);
    const oldest = older.length > PAGE_SIZE && page[0];
    return {
      entries: page.reverse().map((entry) => withNames(records, entry)),
      cursor: oldest ? String(log.indexOf(oldest)) : null,
    };
  },
};
