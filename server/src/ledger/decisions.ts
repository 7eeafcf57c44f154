import { groupBy, isMoot, withReport } from '@pestwork/core';
import { among, inChunks, updateParcelRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from './project-write';

/** What waits for the owner on each of these parcels, oldest first. */
export async function selectWaitingEntries(db: Sql, parcelIds: readonly string[]) {
  const entries = parcelIds.length > 0 ? await selectWaiting(db, parcelIds) : [];
  return groupBy(entries, ({ parcelId }) => parcelId);
}

const selectWaiting = (db: Sql, parcelIds: readonly string[]) =>
  db
    .selectFrom('decisions')
    .innerJoin('logEntries as entry', (join) =>
      join.onRef('entry.projectId', '=', 'decisions.projectId').onRef('entry.number', '=', 'entryNumber'),
    )
    .select([
      'decisions.projectId',
      'decisions.parcelId',
      'number',
      'action',
      'userId',
      'fromStatus',
      'version',
      'clientTime',
    ])
    .where(among(db, 'decisions.parcelId', parcelIds))
    .where('state', '=', 'waiting')
    .orderBy('entryNumber')
    .execute();

export async function markSuperseded(tx: Sql, entries: readonly { projectId: string; number: number }[]) {
  for (const [projectId, ofProject] of groupBy(entries, (entry) => entry.projectId)) {
    for (const numbers of inChunks(ofProject.map(({ number }) => number))) {
      await tx
        .updateTable('decisions')
        .set({ state: 'superseded' })
        .where('projectId', '=', projectId)
        .where('entryNumber', 'in', numbers)
        .execute();
    }
  }
}

/**
 * After the owner has corrected these parcels or decided on them: closes what has become moot, and sets
 * their "reported as sprayed" marks by what still waits.
 */
export async function reviewDecisions(
  { tx, projectId, changeNumber }: ProjectWrite,
  parcelIds: readonly string[],
) {
  const waiting = await selectWaitingEntries(tx, parcelIds);
  const parcels = await tx
    .selectFrom('parcels')
    .select(['id', 'projectId', 'status', 'completedBy', 'version', 'reportedBy', 'reportedAt'])
    .where(among(tx, 'id', parcelIds))
    .where((eb) => eb.or([eb('reportedAt', 'is not', null), among(tx, 'id', [...waiting.keys()])]))
    .execute();

  const moot = [];
  const marks = [];
  for (const parcel of parcels.filter((each) => each.projectId === projectId)) {
    const entries = waiting.get(parcel.id)?.filter((entry) => entry.projectId === projectId) ?? [];
    moot.push(...entries.filter((entry) => isMoot(entry, parcel)));
    const marked = withReport(
      parcel,
      entries.filter((entry) => !isMoot(entry, parcel)),
    );
    if (marked !== parcel) marks.push({ ...marked, changeNumber });
  }
  await markSuperseded(tx, moot);
  await updateParcelRows(tx, ['reportedBy', 'reportedAt', 'changeNumber'], marks);
}
