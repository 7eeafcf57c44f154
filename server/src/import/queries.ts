import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ParcelRow } from '../parcels/rows';
import { PaddyIndex, type Paddy } from './paddies';

const PADDIES_PER_READ = 500;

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

export async function indexPaddies(db: Sql, projectId: string) {
  const index = new PaddyIndex();
  const paddies = parcelsOf(db, projectId)
    .select(['code', 'address', 'lat', 'lng'])
    .orderBy('code')
    .limit(PADDIES_PER_READ);
  for (let last: string | undefined = ''; last !== undefined; await nextTurn()) {
    const slice: Paddy[] = await paddies.where('code', '>', last).execute();
    for (const paddy of slice) index.add(paddy);
    last = slice[PADDIES_PER_READ - 1]?.code;
  }
  return index;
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
