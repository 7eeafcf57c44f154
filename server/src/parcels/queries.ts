import { isUnfinished, statuses } from '@pestwork/core';
import type { Updateable } from 'kysely';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from '../ledger/project-write';
import type { ParcelRow } from './rows';

const selectParcel = (db: Sql, { id }: { id: string }) =>
  db.selectFrom('parcels').selectAll().where('id', '=', id).execute();

export async function findParcel({ tx, projectId }: ProjectWrite, id: string) {
  const [row] = await selectParcel(tx, { id });
  return row?.projectId === projectId ? row : undefined;
}

interface PageStart {
  projectId: string;
  changeNumber: number;
  afterId: string;
  limit: number;
}

export const selectChangedParcels = (db: Sql, start: PageStart) =>
  db
    .selectFrom('parcels')
    .selectAll()
    .where('projectId', '=', start.projectId)
    .where((eb) => eb(eb.refTuple('changeNumber', 'id'), '>', eb.tuple(start.changeNumber, start.afterId)))
    .orderBy('changeNumber')
    .orderBy('id')
    .limit(start.limit)
    .execute();

export const selectRemovedIds = (db: Sql, range: { projectId: string; after: number; upTo: number }) =>
  db
    .selectFrom('goneParcels')
    .select('id')
    .where('projectId', '=', range.projectId)
    .where('changeNumber', '>', range.after)
    .where('changeNumber', '<=', range.upTo)
    .execute();

export async function countParcels(db: Sql, projectId: string) {
  const { count } = await db
    .selectFrom('parcels')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  return count;
}

export const findParcelByCode = ({ tx, projectId }: ProjectWrite, code: string) =>
  tx
    .selectFrom('parcels')
    .select('id')
    .where('projectId', '=', projectId)
    .where('code', '=', code)
    .executeTakeFirst();

export const selectAssignees = (db: Sql, ids: string[]) =>
  db
    .selectFrom('parcels')
    .select(['id', 'projectId', 'code', 'assigneeId', 'assigneeEmail'])
    .where('id', 'in', ids)
    .execute();

/** The caller has checked that the parcels are in the project. */
export const updateParcels = (
  { tx, changeNumber }: ProjectWrite,
  ids: string[],
  fields: Updateable<ParcelRow>,
) =>
  tx
    .updateTable('parcels')
    .set({ ...fields, changeNumber })
    .where('id', 'in', ids)
    .execute();

export const assignRememberedParcels = (
  { tx, projectId, changeNumber, userId }: ProjectWrite,
  email: string,
) =>
  tx
    .updateTable('parcels')
    .set({ assigneeId: userId, assigneeEmail: null, changeNumber })
    .where('projectId', '=', projectId)
    .where('assigneeEmail', '=', email)
    .execute();

export const unassignUnfinishedParcels = (
  { tx, projectId, changeNumber }: ProjectWrite,
  assigneeId: string,
) =>
  tx
    .updateTable('parcels')
    .set({ assigneeId: null, changeNumber })
    .where('projectId', '=', projectId)
    .where('assigneeId', '=', assigneeId)
    .where('status', 'in', statuses.filter(isUnfinished))
    .execute();

export async function deleteParcel({ tx, projectId, changeNumber }: ProjectWrite, id: string) {
  await tx.deleteFrom('parcels').where('id', '=', id).execute();
  await tx.insertInto('goneParcels').values({ id, projectId, changeNumber }).execute();
}

export async function hasRecordedWork(db: Sql, projectId: string, parcelId: string) {
  const entry = await db
    .selectFrom('logEntries')
    .select('number')
    .where('projectId', '=', projectId)
    .where('parcelId', '=', parcelId)
    .where('action', 'in', ['status_change', 'refused_completion'])
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
