import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from '../ledger/project-write';
import { bytesOfParcel } from '../limits/quota';

const SURVEYED_AT_ONCE = 1000;

/** Each parcel's status and its weight in the quota, in slices, so that other requests are answered between. */
export async function* surveyParcels(db: Sql, projectId: string) {
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const slice = await selectSurvey(db, projectId, after);
    yield slice;
    after = slice.at(-1)?.code;
  }
}

const selectSurvey = (db: Sql, projectId: string, afterCode: string) =>
  db
    .selectFrom('parcels')
    .select(['code', 'id', 'status', bytesOfParcel.as('bytes')])
    .where('projectId', '=', projectId)
    .where('code', '>', afterCode)
    .orderBy('code')
    .limit(SURVEYED_AT_ONCE)
    .execute();

export async function deleteCopies({ tx, projectId }: ProjectWrite, key: 'id' | 'code', values: string[]) {
  for (const chunk of inChunks(values)) {
    await tx.deleteFrom('parcels').where('projectId', '=', projectId).where(key, 'in', chunk).execute();
  }
}

/** A finished parcel still names an assignee who has left. */
export const unassignOutsiders = ({ tx, projectId }: ProjectWrite) =>
  tx
    .updateTable('parcels')
    .set({ assigneeId: null })
    .where('projectId', '=', projectId)
    .where(
      'assigneeId',
      'not in',
      tx.selectFrom('memberships').select('userId').where('projectId', '=', projectId),
    )
    .execute();

/** False if the copy took so long that the sweep has begun to clear it. */
export async function keepDraft({ tx, projectId }: ProjectWrite, discardAfter: string, requestId?: string) {
  const kept = await tx
    .updateTable('projects')
    .set({ discardAfter: null, requestId })
    .where('id', '=', projectId)
    .where('discardAfter', '=', discardAfter)
    .returning('id')
    .execute();
  return kept.length > 0;
}
