import {
  koreanDay,
  shownSubject,
  type HistoryEntry,
  type historyEndpoints,
  type HistoryFilter,
} from '@pestwork/core';
import { writeLog, type Handlers, type Records } from './records';
import { downloadOf } from './workbooks';

const PAGE_SIZE = 50;

export function withNames(records: Records, entry: HistoryEntry): HistoryEntry {
  const [project, parcelId] = [records.projects.get(entry.projectId), entry.parcelId ?? ''];
  return {
    ...entry,
    ...shownSubject(entry),
    userName: records.nameOf(entry.userId),
    subjectName: records.nameOf(entry.subjectId),
    parcelAddress: (project?.parcels.get(parcelId) ?? project?.removed.get(parcelId))?.address ?? null,
  };
}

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

  exportHistory(scope, { query }) {
    const { records, project } = scope;
    const entries = project.log.filter((entry) => matches(entry, query)).reverse();
    writeLog(scope, 'export', { count: entries.length });
    return downloadOf(
      `${project.fields.name}_history`,
      entries.map((entry) => withNames(records, entry)),
    );
  },
};
