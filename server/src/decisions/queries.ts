import type { Sql } from '../database/sql';
import { namedEntries } from '../history/queries';
import type { ProjectWrite } from '../ledger/project-write';

export const markSettled = ({ tx, projectId }: ProjectWrite, entryNumber: number) =>
  tx
    .deleteFrom('unsettledCompletions')
    .where('projectId', '=', projectId)
    .where('entryNumber', '=', entryNumber)
    .execute();

/** Newest first, leaving out those whose pilot has completed the parcel since. */
export const selectOpenRefusals = (db: Sql, projectId: string) =>
  namedEntries(db, projectId)
    .where(
      'entry.number',
      'in',
      db.selectFrom('unsettledCompletions').select('entryNumber').where('projectId', '=', projectId),
    )
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('logEntries as later')
            .select('later.number')
            .whereRef('later.projectId', '=', 'entry.projectId')
            .whereRef('later.parcelId', '=', 'entry.parcelId')
            .whereRef('later.number', '>', 'entry.number')
            .whereRef('later.userId', '=', 'entry.userId')
            .where('later.action', '=', 'status_change')
            .where('later.toStatus', '=', 'completed'),
        ),
      ),
    )
    .execute();

export const findRefusedCompletion = ({ tx, projectId }: ProjectWrite, entryId: string) =>
  tx
    .selectFrom('logEntries')
    .select('number')
    .where('projectId', '=', projectId)
    .where('action', '=', 'refused_completion')
    .where('id', '=', entryId)
    .executeTakeFirst();
