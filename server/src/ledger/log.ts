import { randomUUID } from 'node:crypto';
import type { LogAction } from '@pestwork/core';
import { insertRows } from '../database/bulk';
import type { ProjectWrite } from './project-write';
import { selectLastEntryNumbers, type LogRow } from './queries';

export type LogDetails = Partial<Omit<LogRow, 'projectId' | 'number' | 'id' | 'action' | 'serverTime'>>;
export type NewEntry = LogDetails & { action: LogAction };

/**
 * The row of a project's next entry, done just now unless it says otherwise. `lastNumbers` must have been
 * read under the project's lock, and is counted on.
 */
export function nextEntryRow(
  lastNumbers: Map<string, number>,
  { projectId, now }: Pick<ProjectWrite, 'projectId' | 'now'>,
  entry: NewEntry,
): LogRow {
  const number = (lastNumbers.get(projectId) ?? 0) + 1;
  lastNumbers.set(projectId, number);
  return {
    projectId,
    number,
    id: randomUUID(),
    action: entry.action,
    userId: entry.userId ?? null,
    parcelId: entry.parcelId ?? null,
    parcelCode: entry.parcelCode ?? null,
    fromStatus: entry.fromStatus ?? null,
    toStatus: entry.toStatus ?? null,
    reason: entry.reason ?? null,
    note: entry.note ?? null,
    aircraftId: entry.aircraftId ?? null,
    completedAt: entry.completedAt ?? null,
    subjectId: entry.subjectId ?? null,
    count: entry.count ?? null,
    lat: entry.lat ?? null,
    lng: entry.lng ?? null,
    clientTime: entry.clientTime ?? now,
    serverTime: now,
    timeAdjusted: entry.timeAdjusted ?? 0,
  };
}

/** Logs any number of actions in order, as the writer's unless they say otherwise. Gives their rows. */
export async function logActions(write: ProjectWrite, entries: readonly NewEntry[]) {
  const { tx, projectId, userId } = write;
  const lastNumbers = await selectLastEntryNumbers(tx, [projectId]);
  const rows = entries.map((entry) => nextEntryRow(lastNumbers, write, { userId, ...entry }));
  await insertRows(tx, 'logEntries', rows);
  return rows;
}

export async function logAction(write: ProjectWrite, action: LogAction, details?: LogDetails) {
  await logActions(write, [{ ...details, action }]);
}

/** The code is kept as it was then: the parcel may later be renamed or removed. */
export const aboutParcel = ({ id, code }: { id: string; code: string }) => ({
  parcelId: id,
  parcelCode: code,
});
