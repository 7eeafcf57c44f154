import type { StatusChange } from '@pestwork/core';
import { deferred, pick, prepared } from '../database/prepared';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { workColumns } from '../ledger/queries';
import { toParcel } from '../parcels/rows';
import type { ProjectWrite } from '../ledger/project-write';

export type OutcomeRow = Tables['outcomes'];

const selectOutcome = prepared((db, { actionId }: { actionId: string }) =>
  db.selectFrom('outcomes').selectAll().where('actionId', '=', actionId),
);

export const findOutcome = async (db: Sql, actionId: string) => (await selectOutcome(db, { actionId }))[0];

const selectTarget = prepared((db, { parcelId, actionId }: Pick<StatusChange, 'parcelId' | 'actionId'>) =>
  db
    .selectFrom('parcels')
    .selectAll()
    .select(db.selectFrom('outcomes').select('actionId').where('actionId', '=', actionId).as('answeredId'))
    .where('id', '=', parcelId),
);

/** The parcel that a change is for, and its first outcome if it is a resend. A new change takes one query. */
export async function findTarget({ tx, projectId }: ProjectWrite, change: StatusChange) {
  const [row] = await selectTarget(tx, change);
  return {
    parcel: row?.projectId === projectId ? toParcel(row) : null,
    first: row?.answeredId === null ? undefined : await findOutcome(tx, change.actionId),
  };
}

/** Work fields that are left out are null. */
export const outcomeInsert = deferred((tx, outcome: Partial<OutcomeRow>) =>
  tx
    .insertInto('outcomes')
    .values(
      pick(outcome as OutcomeRow, [
        'actionId',
        'projectId',
        'parcelId',
        'userId',
        'contentHash',
        'refusal',
        ...workColumns,
      ]),
    ),
);

/** Puts the project's newest log entry before its owner. */
export const markLatestEntryUnsettled = ({ tx, projectId }: ProjectWrite) =>
  tx
    .insertInto('unsettledCompletions')
    .columns(['projectId', 'entryNumber'])
    .expression(
      tx
        .selectFrom('logEntries')
        .select(['projectId', 'number'])
        .where('projectId', '=', projectId)
        .orderBy('number', 'desc')
        .limit(1),
    )
    .execute();
