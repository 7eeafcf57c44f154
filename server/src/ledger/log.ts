import { randomUUID } from 'node:crypto';
import type { LogAction } from '@pestwork/core';
import { writeTogether } from '../database/write-together';
import type { ProjectWrite } from './project-write';
import { entryInsert, type LogRow } from './queries';

export type LogDetails = Partial<Omit<LogRow, 'projectId' | 'number' | 'id' | 'action' | 'serverTime'>>;

/** The entry for an action done by the writer just now, unless `details` say otherwise. */
export const newEntry = (
  { projectId, userId, now }: ProjectWrite,
  action: LogAction,
  details: LogDetails = {},
) =>
  entryInsert({
    id: randomUUID(),
    projectId,
    action,
    userId,
    clientTime: now,
    serverTime: now,
    timeAdjusted: 0,
    ...details,
  });

export const logAction = (write: ProjectWrite, action: LogAction, details?: LogDetails) =>
  writeTogether(write.tx, newEntry(write, action, details));

/** The code is kept as it was then: the parcel may later be renamed or removed. */
export const aboutParcel = ({ id, code }: { id: string; code: string }) => ({
  parcelId: id,
  parcelCode: code,
});
