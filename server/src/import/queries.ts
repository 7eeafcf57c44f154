import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ParcelRow } from '../parcels/rows';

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

/** The parcels that were altered or added after change `since`, and the ids of those and of removed ones. */
export async function selectChangesSince(db: Sql, projectId: string, since: number) {
  const changed = await parcelsOf(db, projectId).selectAll().where('changeNumber', '>', since).execute();
  const gone = await db
    .selectFrom('goneParcels')
    .select('id')
    .where('projectId', '=', projectId)
    .where('changeNumber', '>', since)
    .execute();
  return { changed, ids: new Set([...changed, ...gone].map(({ id }) => id)) };
}
