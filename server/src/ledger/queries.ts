import type { WorkState } from '@pestwork/core';
import { sql } from 'kysely';
import { deferred, pick, prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

export const takeChangeNumber = prepared((tx, { projectId }: { projectId: string }) =>
  tx
    .updateTable('projects')
    .set((eb) => ({ changeNumber: eb('changeNumber', '+', 1) }))
    .where('id', '=', projectId)
    .returning('changeNumber'),
);

/** For a write that turned out to alter no parcel. The project stays locked. */
export const giveBackChangeNumber = prepared((tx, { projectId }: { projectId: string }) =>
  tx
    .updateTable('projects')
    .set((eb) => ({ changeNumber: eb('changeNumber', '-', 1) }))
    .where('id', '=', projectId),
);

export type LogRow = Tables['logEntries'];

export const shownColumns = [
  'action',
  'parcelCode',
  'fromStatus',
  'toStatus',
  'reason',
  'note',
  'aircraftId',
  'count',
  'lat',
  'lng',
  'clientTime',
  'serverTime',
  'timeAdjusted',
] as const;
export const idColumns = ['id', 'projectId', 'userId', 'parcelId', 'subjectId'] as const;

/** Needs the project's lock, which makes the next number safe to take. Columns left out are null. */
export const entryInsert = deferred((tx, entry: Partial<Omit<LogRow, 'number'>>) => {
  const row = pick(entry as LogRow, [...idColumns, ...shownColumns]);
  const last = tx
    .selectFrom('logEntries')
    .select(({ fn }) => fn.max('number').as('last'))
    .where('projectId', '=', row.projectId);
  return tx.insertInto('logEntries').values({ ...row, number: sql`coalesce(${last}, 0) + 1` });
});

export const workColumns = [
  'status',
  'statusReason',
  'note',
  'completedAt',
  'completedBy',
  'aircraftId',
  'updatedBy',
  'updatedAt',
  'version',
] as const satisfies (keyof WorkState)[];

export const workUpdate = deferred((tx, parcel: WorkState & Pick<Tables['parcels'], 'id' | 'changeNumber'>) =>
  tx
    .updateTable('parcels')
    .set(pick(parcel, [...workColumns, 'changeNumber']))
    .where('id', '=', parcel.id),
);
