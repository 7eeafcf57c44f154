import { randomUUID } from 'node:crypto';
import type { LogAction } from '@pestwork/core';
import type { ProjectWrite } from '../projects/write';
import { insertEntry, type LogRow } from './queries';

export type LogDetails = Partial<Omit<LogRow, 'projectId' | 'number' | 'id' | 'action' | 'serverTime'>>;

/** Records an action as done by the writer just now, unless `details` say otherwise. */
export async function logAction(write: ProjectWrite, action: LogAction, details: LogDetails = {}) {
  const { tx, projectId, userId, now } = write;
  await insertEntry(tx, {
    id: randomUUID(),
    projectId,
    action,
    userId,
    clientTime: now,
    serverTime: now,
    timeAdjusted: 0,
    ...details,
  });
}

/** The code is kept as it was then: the parcel may later be renamed or removed. */
export const aboutParcel = ({ id, code }: { id: string; code: string }) => ({
  parcelId: id,
  parcelCode: code,
});
