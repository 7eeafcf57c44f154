import type { DecisionKind, DecisionState } from '@pestwork/core';
import { among, inChunks, insertRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { namedEntries, toHistoryEntry } from '../history/queries';
import type { ProjectWrite } from '../ledger/project-write';

/** Newest first. */
export async function selectLatest(
  db: Sql,
  projectId: string,
  { state, kind, limit }: { state: DecisionState; kind?: DecisionKind; limit: number },
) {
  const numbers = db
    .selectFrom('decisions')
    .select('entryNumber')
    .where((eb) => eb.and({ projectId, state, kind }))
    .orderBy('entryNumber', 'desc')
    .limit(limit);
  return (await namedEntries(db, projectId).where('entry.number', 'in', numbers).execute()).map(
    toHistoryEntry,
  );
}

/** An entry from 0.1.0 has no action, and goes by its own id. */
const caseKeys = { entryId: ['entry.id'], actionId: ['actionId', 'entry.id'] };

export async function findCases({ tx, projectId }: ProjectWrite, by: keyof typeof caseKeys, ids: string[]) {
  const rows = await namedEntries(tx, projectId)
    .innerJoin('decisions', (join) =>
      join.onRef('decisions.projectId', '=', 'entry.projectId').onRef('entryNumber', '=', 'entry.number'),
    )
    .select(['actionId', 'state', 'decisions.version'])
    .where((eb) => eb.or(caseKeys[by].map((column) => among(tx, column, ids))))
    .clearOrderBy()
    .orderBy('entryNumber')
    .execute();
  return rows.map(({ actionId, state, version, ...row }) => ({
    number: row.number,
    actionId: actionId ?? row.id,
    state,
    entry: { ...toHistoryEntry(row), version },
  }));
}

/** An entry that was put before the owner. */
export type Case = Awaited<ReturnType<typeof findCases>>[number];

export async function updateStates({ tx, projectId }: ProjectWrite, cases: Case[], state: DecisionState) {
  for (const numbers of inChunks(cases.map(({ number }) => number))) {
    await tx
      .updateTable('decisions')
      .set({ state })
      .where('projectId', '=', projectId)
      .where('entryNumber', 'in', numbers)
      .execute();
  }
}

export const selectOwnStates = (db: Sql, userId: string, actionIds: string[]) =>
  db
    .selectFrom('outcomes')
    .innerJoin('decisions', 'decisions.actionId', 'outcomes.actionId')
    .select(['outcomes.actionId', 'state'])
    .where(among(db, 'outcomes.actionId', actionIds))
    .where('userId', '=', userId)
    .execute();

type HeldVerdict = Omit<Tables['heldVerdicts'], 'projectId'>;

export const deleteHeld = ({ tx, projectId }: ProjectWrite, held: { actionId: string }[]) =>
  tx
    .deleteFrom('heldVerdicts')
    .where('projectId', '=', projectId)
    .where(
      among(
        tx,
        'actionId',
        held.map(({ actionId }) => actionId),
      ),
    )
    .execute();

/** Of several verdicts on one action, the last is all that matters. */
export async function holdVerdicts(write: ProjectWrite, held: HeldVerdict[]) {
  await deleteHeld(write, held);
  await insertRows(write.tx, 'heldVerdicts', held, { projectId: write.projectId });
}

/** The held verdicts whose actions are back, oldest first. */
export const selectDueVerdicts = (db: Sql, projectId: string) =>
  db
    .selectFrom('heldVerdicts as held')
    .innerJoin('decisions', (join) =>
      join
        .onRef('decisions.actionId', '=', 'held.actionId')
        .onRef('decisions.projectId', '=', 'held.projectId'),
    )
    .selectAll('held')
    .where('held.projectId', '=', projectId)
    .orderBy('decidedAt')
    .execute();

export const findRefusedCompletion = (db: Sql, projectId: string, id: string) =>
  db
    .selectFrom('logEntries')
    .select('number')
    .where((eb) => eb.and({ projectId, id, action: 'refused_completion' }))
    .executeTakeFirst();
