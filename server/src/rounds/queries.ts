import { inChunks } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from '../ledger/project-write';
import { sumOfParcelBytes } from '../limits/quota';

export const selectStatuses = (db: Sql, projectId: string) =>
  db.selectFrom('parcels').select(['id', 'status']).where('projectId', '=', projectId).execute();

export async function sumParcelBytes(db: Sql, ids: string[]) {
  const query = db.selectFrom('parcels').select(sumOfParcelBytes.as('bytes')).where('id', 'in', ids);
  return (await query.executeTakeFirstOrThrow()).bytes;
}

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
