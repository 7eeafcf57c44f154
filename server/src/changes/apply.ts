import {
  afterChange,
  isRefusedCompletion,
  judgeChange,
  needsReason,
  settleWorkTime,
  workStateOf,
  type ChangeOutcome,
  type Parcel,
  type PredecessorFate,
  type Role,
  type StatusChange,
} from '@pestwork/core';
import { digest } from '../accounts/secrets';
import { pick } from '../database/prepared';
import { aboutParcel, logAction } from '../history/log';
import type { ProjectContext } from '../http/context';
import { findParcel, saveWork, workColumns } from '../parcels/queries';
import { toParcel } from '../parcels/rows';
import { giveBackChangeNumber } from '../projects/queries';
import { writeProject, type ProjectWrite } from '../projects/write';
import { findOutcome, insertOutcome, markLatestEntryUnsettled, type OutcomeRow } from './queries';

type ActorWrite = ProjectWrite & { role: Role };

/** Coordinates are left out, so that nothing derived from a position outlives the log entry's. */
function hashContent(change: StatusChange) {
  const { parcelId, version, afterActionId, status, clientTime, reason, note, aircraftId } = change;
  const tappedMs = Date.parse(clientTime);
  return digest(
    JSON.stringify([parcelId, version, afterActionId, status, tappedMs, reason, note, aircraftId]),
  );
}

async function fateOfPredecessor(
  { tx, userId }: ProjectWrite,
  { afterActionId, parcelId }: StatusChange,
): Promise<PredecessorFate | undefined> {
  if (!afterActionId) return undefined;
  const outcome = await findOutcome(tx, afterActionId);
  if (outcome?.userId !== userId || outcome.parcelId !== parcelId) return 'unknown';
  return outcome.refusal || outcome.version === null ? 'refused' : { version: outcome.version };
}

async function judgeAndRecord(write: ActorWrite, parcel: Parcel, change: StatusChange) {
  const refusal = judgeChange(parcel, change, write, await fateOfPredecessor(write, change));
  const { workTime, timeAdjusted } = settleWorkTime(change.clientTime, Date.parse(write.now));
  const entry = {
    ...aboutParcel(parcel),
    fromStatus: parcel.status,
    toStatus: change.status,
    reason: needsReason(change.status) ? change.reason : null,
    note: change.note,
    aircraftId: change.aircraftId,
    lat: change.lat,
    lng: change.lng,
    clientTime: workTime,
    timeAdjusted: timeAdjusted ? 1 : 0,
  } as const;

  if (!refusal) {
    const changed = afterChange(parcel, change, write.userId, workTime);
    await saveWork(write.tx, { ...changed, changeNumber: write.changeNumber });
    await logAction(write, 'status_change', entry);
    return { refusal, parcel: changed };
  }
  if (isRefusedCompletion(change, refusal)) {
    await logAction(write, 'refused_completion', entry);
    await markLatestEntryUnsettled(write);
  }
  return { refusal, parcel };
}

async function applyNew(
  write: ActorWrite,
  parcel: Parcel | null,
  change: StatusChange,
): Promise<ChangeOutcome> {
  const { actionId, parcelId } = change;
  const result = parcel
    ? await judgeAndRecord(write, parcel, change)
    : { refusal: 'not_found' as const, parcel };
  await insertOutcome(write.tx, {
    actionId,
    parcelId,
    projectId: write.projectId,
    userId: write.userId,
    contentHash: hashContent(change),
    refusal: result.refusal,
    ...(result.parcel && workStateOf(result.parcel)),
  });
  return { actionId, ...result };
}

function replay(
  write: ProjectWrite,
  parcel: Parcel | null,
  change: StatusChange,
  first: OutcomeRow,
): ChangeOutcome {
  const { actionId } = change;
  if (first.userId !== write.userId || first.contentHash !== hashContent(change)) {
    return { actionId, refusal: 'action_id_reused', parcel };
  }
  const asThen =
    parcel && first.version !== null ? ({ ...parcel, ...pick(first, workColumns) } as Parcel) : null;
  return { actionId, refusal: first.refusal, parcel: asThen };
}

/** Half a position is none. */
const withPermittedPosition = (change: StatusChange, sharesLocation: boolean) =>
  sharesLocation && change.lat != null && change.lng != null ? change : { ...change, lat: null, lng: null };

/** Judges the changes in order, in one transaction. A change that was answered before gets that answer. */
export const applyChanges = (context: ProjectContext, changes: readonly StatusChange[]) =>
  writeProject(context, async (write) => {
    const outcomes: ChangeOutcome[] = [];
    let movedAParcel = false;
    for (const change of changes) {
      const row = await findParcel(write, change.parcelId);
      const parcel = row ? toParcel(row) : null;
      const first = await findOutcome(write.tx, change.actionId);
      const outcome = first
        ? replay(write, parcel, change, first)
        : await applyNew(write, parcel, withPermittedPosition(change, context.user.sharesLocation));
      movedAParcel ||= !first && !outcome.refusal;
      outcomes.push(outcome);
    }
    if (!movedAParcel) await giveBackChangeNumber(write.tx, write);
    return outcomes;
  });
