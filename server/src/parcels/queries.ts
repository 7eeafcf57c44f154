import { unfinishedStatuses, workActions } from '@pestwork/core';
import { sql, type Updateable } from 'kysely';
import { among } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from '../ledger/project-write';
import { areaInM2, shownColumns, toParcel, type ParcelRow, type TrailedParcel } from './rows';

export const findParcelBy = (
  { tx, projectId }: ProjectWrite,
  key: 'id' | 'code' | 'requestId',
  value: string,
) =>
  tx
    .selectFrom('parcels')
    .selectAll()
    .where('projectId', '=', projectId)
    .where(key, '=', value)
    .executeTakeFirst();

/** The project is checked here and not in the query, whose planner might walk all its parcels to find a few. */
const byIdIn = <Row extends Pick<ParcelRow, 'id' | 'projectId'>>(projectId: string, rows: Row[]) =>
  new Map(rows.filter((row) => row.projectId === projectId).map((row) => [row.id, row]));

const withIds = (db: Sql, ids: readonly string[]) => db.selectFrom('parcels').where(among(db, 'id', ids));

export const findHolders = async ({ tx, projectId }: ProjectWrite, ids: readonly string[]) =>
  byIdIn(
    projectId,
    await withIds(tx, ids)
      .select(['id', 'projectId', 'code', 'status', 'assigneeId', 'assigneeEmail'])
      .execute(),
  );

/** For altering their work record: the outlines, which can be most of a row, are left out. */
export const findWork = async ({ tx, projectId }: ProjectWrite, ids: readonly string[]) =>
  byIdIn<TrailedParcel>(
    projectId,
    await withIds(tx, ids)
      .select([...shownColumns.filter((column) => column !== 'polygonWkt'), 'trail'])
      .select([areaInM2, sql.lit(null).as('polygonWkt')])
      .execute(),
  );

export async function findWorkByCode(write: ProjectWrite, code: string): Promise<TrailedParcel | undefined> {
  const row = await findParcelBy(write, 'code', code);
  return row && { ...toParcel(row), trail: row.trail };
}

export async function countParcels(db: Sql, projectId: string) {
  const { count } = await db
    .selectFrom('parcels')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  return count;
}

/** The caller has checked that the parcels are in the project. */
export const updateParcels = (
  { tx, changeNumber }: ProjectWrite,
  ids: string[],
  fields: Updateable<ParcelRow>,
) =>
  tx
    .updateTable('parcels')
    .set({ ...fields, changeNumber })
    .where(among(tx, 'id', ids))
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
    .where('status', 'in', unfinishedStatuses)
    .execute();

export async function hasRecordedWork({ tx, projectId }: ProjectWrite, parcelId: string) {
  const entry = await tx
    .selectFrom('logEntries')
    .select('number')
    .where('projectId', '=', projectId)
    .where('parcelId', '=', parcelId)
    .where('action', 'in', workActions)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
