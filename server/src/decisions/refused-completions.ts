import { afterChange, isTransition, Refusal } from '@pestwork/core';
import { pick } from '../database/prepared';
import { writeTogether } from '../database/write-together';
import { aboutParcel, logAction, newEntry } from '../ledger/log';
import { toHistoryEntry } from '../history/queries';
import type { ProjectContext } from '../access/context';
import { requireParcel } from '../parcels/by-hand';
import { workUpdate, type LogRow } from '../ledger/queries';
import { toParcel, type ParcelRow } from '../parcels/rows';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { findRefusedCompletion, markSettled, selectOpenRefusals } from './queries';

export async function listRefusedCompletions({ database, projectId }: ProjectContext) {
  return { entries: (await selectOpenRefusals(database.read, projectId)).map(toHistoryEntry) };
}

/** The completion is recorded as the pilot's, at the time and with the aircraft of their tap. */
async function completeAsRecorded(write: ProjectWrite, row: ParcelRow, entry: LogRow) {
  if (!isTransition(row.status, 'completed')) throw new Refusal('illegal_transition');
  const completed = afterChange(
    toParcel(row),
    { ...entry, status: 'completed' },
    entry.userId,
    entry.clientTime,
  );
  await writeTogether(
    write.tx,
    workUpdate({ ...completed, changeNumber: write.changeNumber }),
    newEntry(write, 'status_change', {
      ...pick(entry, [
        'userId',
        'toStatus',
        'note',
        'aircraftId',
        'lat',
        'lng',
        'clientTime',
        'timeAdjusted',
      ]),
      ...aboutParcel(row),
      fromStatus: row.status,
    }),
  );
}

/** Settling one that is no longer open changes nothing, so a retry is safe. */
export const settleRefusedCompletion = (
  context: ProjectContext,
  entryId: string,
  decision: 'accept' | 'dismiss',
) =>
  writeProject(context, async (write) => {
    const entry = (await selectOpenRefusals(write.tx, write.projectId)).find(({ id }) => id === entryId);
    if (!entry) {
      if (await findRefusedCompletion(write, entryId)) return;
      throw new Refusal('not_found');
    }
    const row = await requireParcel(write, entry.parcelId ?? '');
    if (decision === 'accept') await completeAsRecorded(write, row, entry);
    await markSettled(write, entry.number);
    await logAction(write, `${decision}_completion`, { ...aboutParcel(row), subjectId: entry.userId });
  });
