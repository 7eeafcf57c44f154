import {
  predecessorIdOf,
  workStateOf,
  type FirstAnswer,
  type QueuedAction,
  type WorkState,
} from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { selectRoles } from '../access/role-queries';
import { among, givenRows, together } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { selectWaitingEntries } from '../ledger/decisions';
import { lockProjectRows, selectLastEntryNumbers } from '../ledger/queries';
import { toParcel } from '../parcels/rows';

/** One request's actions, in order. */
export interface Submission {
  context: ProjectContext;
  actions: readonly QueuedAction[];
}

export type OutcomeRow = Tables['outcomes'];
export type StoredAnswer = FirstAnswer & Pick<OutcomeRow, 'receipt'>;

async function selectAnswers(db: Sql, actions: readonly QueuedAction[]) {
  const ids = actions.flatMap((action) => [action.actionId, predecessorIdOf(action) ?? []].flat());
  const rows = await db
    .selectFrom('outcomes')
    .selectAll()
    .where(among(db, 'actionId', ids))
    .execute();
  return new Map<string, StoredAnswer>(
    rows.map((row) => [
      row.actionId,
      { ...row, work: row.version === null ? null : workStateOf(row as WorkState) },
    ]),
  );
}

async function selectParcels(db: Sql, ids: readonly string[]) {
  const rows = await db
    .selectFrom('parcels')
    .selectAll()
    .where(among(db, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, { parcel: toParcel(row), trail: row.trail ?? '' }]));
}

/** For a parcel that is not in its project: the code under which it was removed, and who has the given code now. */
const traceParcels = (db: Sql, sought: Record<'projectId' | 'parcelId' | 'code', string>[]) =>
  db
    .selectFrom(givenRows(db, ['projectId', 'parcelId', 'code'], sought))
    .select((eb) => [
      eb
        .selectFrom('logEntries as entry')
        .select('parcelCode')
        .whereRef('entry.projectId', '=', 'given.projectId')
        .whereRef('entry.parcelId', '=', 'given.parcelId')
        .where('action', '=', 'remove_parcel')
        .orderBy('number', 'desc')
        .limit(1)
        .as('removedCode'),
      eb
        .selectFrom('parcels')
        .select('id')
        .whereRef('parcels.projectId', '=', 'given.projectId')
        .whereRef('parcels.code', '=', 'given.code')
        .as('namesakeId'),
    ])
    .orderBy('given.at')
    .execute();

/** Locks these parcels without waiting, and gives those that an import under way has locked. */
async function findBusyParcels(tx: Sql, ids: readonly string[]) {
  if (tx.kind === 'sqlite') return [];
  const parcels = tx
    .selectFrom('parcels')
    .select('id')
    .where(among(tx, 'id', ids));
  return parcels.where('id', 'not in', parcels.forNoKeyUpdate().skipLocked()).execute();
}

/**
 * Takes the locks and reads everything that these submissions are decided on, in one round trip unless a
 * parcel is missing. A submission has no role if its sender is not a member, or what it needs was busy.
 */
export async function lockAndRead(tx: Sql, submissions: readonly Submission[], skipBusy: boolean) {
  const actions = submissions.flatMap((submission) => submission.actions);
  const parcelIds = actions.map(({ parcelId }) => parcelId);
  const members = submissions.map(({ context: { projectId, user } }) => ({ projectId, userId: user.id }));
  const projectIds = members.map(({ projectId }) => projectId);
  const [projects, busy, memberships, parcels, answers, waiting, lastNumbers] = await together(tx, [
    () => lockProjectRows(tx, projectIds, { skipBusy }),
    async () => (skipBusy ? findBusyParcels(tx, parcelIds) : []),
    () => selectRoles(tx, members),
    () => selectParcels(tx, parcelIds),
    () => selectAnswers(tx, actions),
    () => selectWaitingEntries(tx, parcelIds),
    () => selectLastEntryNumbers(tx, projectIds),
  ]);

  const latestChanges = new Map(projects.map(({ id, changeNumber }) => [id, changeNumber]));
  const busyIds = new Set(busy.map(({ id }) => id));
  const roles = submissions.map(({ context, actions }, at) =>
    latestChanges.has(context.projectId) && !actions.some(({ parcelId }) => busyIds.has(parcelId))
      ? memberships[at]?.role
      : undefined,
  );

  const missing = submissions.flatMap(({ context: { projectId }, actions }) =>
    actions
      .filter(({ parcelId }) => parcels.get(parcelId)?.parcel.projectId !== projectId)
      .map((action) => ({ action, projectId, parcelId: action.parcelId, code: action.parcelCode ?? '' })),
  );
  const found = missing.length > 0 ? await traceParcels(tx, missing) : [];
  const traces = new Map(missing.map(({ action }, at) => [action, found[at]]));
  const namesakeIds = found.flatMap(({ namesakeId }) => namesakeId ?? []);
  if (namesakeIds.length > 0) {
    for (const [id, held] of await selectParcels(tx, namesakeIds)) parcels.set(id, held);
    for (const [id, entries] of await selectWaitingEntries(tx, namesakeIds)) waiting.set(id, entries);
  }
  return { roles, latestChanges, parcels, answers, waiting, lastNumbers, traces };
}

export type WorkRecord = Awaited<ReturnType<typeof lockAndRead>>;
