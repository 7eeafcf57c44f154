import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks, insertRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ParcelRow } from '../parcels/rows';

/** All that an import may change on a known parcel. Status and version are not among them. */
export const importedColumns = [
  'address',
  'areaHundredths',
  'lat',
  'lng',
  'polygonWkt',
  'assigneeId',
  'assigneeEmail',
] as const;

const parcelsOf = (db: Sql, projectId: string) => db.selectFrom('parcels').where('projectId', '=', projectId);

/** Reads in slices, so that other requests are answered in between. */
export async function selectByCodes(db: Sql, projectId: string, codes: readonly string[]) {
  const rows: ParcelRow[] = [];
  for (const chunk of inChunks(codes)) {
    rows.push(...(await parcelsOf(db, projectId).selectAll().where('code', 'in', chunk).execute()));
    await nextTurn();
  }
  return rows;
}

/** Brings rows that were read after change `since` up to date, without reading them all again. */
export async function refreshRows(db: Sql, projectId: string, rows: readonly ParcelRow[], since: number) {
  const changed = await parcelsOf(db, projectId).selectAll().where('changeNumber', '>', since).execute();
  const gone = await db
    .selectFrom('goneParcels')
    .select('id')
    .where('projectId', '=', projectId)
    .where('changeNumber', '>', since)
    .execute();
  const outdated = new Set([...changed, ...gone].map(({ id }) => id));
  return rows.filter(({ id }) => !outdated.has(id)).concat(changed);
}

export const updateImportedRows = (tx: Sql, rows: readonly ParcelRow[]) =>
  insertRows(tx, 'parcels', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) =>
          Object.fromEntries(
            [...importedColumns, 'changeNumber' as const].map((name) => [name, eb.ref(`excluded.${name}`)]),
          ),
        ),
    ),
  );
