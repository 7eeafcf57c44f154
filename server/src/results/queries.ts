import { parcelTexts, type Parcel } from '@pestwork/core';
import { among } from '../database/bulk';
import type { Sql } from '../database/sql';
import { areaInM2 } from '../parcels/rows';

const listedColumns = [
  'id',
  'code',
  ...parcelTexts,
  'lat',
  'lng',
  'assigneeId',
  'status',
  'statusReason',
  'note',
  'completedAt',
  'completedBy',
  'aircraftId',
  'reportedAt',
] as const;

export type ResultParcel = Pick<Parcel, (typeof listedColumns)[number] | 'areaM2'>;

/** In one statement, so that the list shows one moment. Outlines are too large to hold all at once. */
export const selectResults = (db: Sql, projectId: string): Promise<ResultParcel[]> =>
  db
    .selectFrom('parcels')
    .select([...listedColumns, areaInM2])
    .where('projectId', '=', projectId)
    .execute();

export async function withOutlines(db: Sql, parcels: readonly ResultParcel[]) {
  const ids = parcels.map(({ id }) => id);
  const rows = await db
    .selectFrom('parcels')
    .select(['id', 'polygonWkt'])
    .where(among(db, 'id', ids))
    .execute();
  const outlines = new Map(rows.map(({ id, polygonWkt }) => [id, polygonWkt]));
  return parcels.map((parcel) => ({ parcel, polygonWkt: outlines.get(parcel.id) ?? null }));
}

export type ResultRow = Awaited<ReturnType<typeof withOutlines>>[number];
