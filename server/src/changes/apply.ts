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
import { digest } from '../access/secrets';
import { pick } from '../database/prepared';
import { writeTogether } from '../database/write-together';
import { aboutParcel, logAction, newEntry } from '../ledger/log';
import type { ProjectContext } from '../access/context';
import { giveBackChangeNumber, workColumns, workUpdate } from '../ledger/queries';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { findOutcome, findTarget, markLatestEntryUnsettled, outcomeInsert, type OutcomeRow } from './queries';

type ActorWrite = ProjectWrite & { role: Role };
type Verdict = Omit<ChangeOutcome, 'actionId'>;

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

const outcomeOf = (write: ProjectWrite, change: StatusChange, { refusal, parcel }: Verdict) =>
  outcomeInsert({
    actionId: change.actionId,
    parcelId: change.parcelId,
    projectId: write.projectId,
    userId: write.userId,
    contentHash: hashContent(change),
    refusal,
    ...(parcel && workStateOf(parcel)),
  });

async function refuse(write: ProjectWrite, change: StatusChange, verdict: Verdict) {
  await writeTogether(write.tx, outcomeOf(write, change, verdict));
  return verdict;
}

async function applyNew(write: ActorWrite, parcel: Parcel | null, change: StatusChange): Promise<Verdict> {
  if (!parcel) return refuse(write, change, { refusal: 'not_found', parcel });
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

  if (refusal) {
    if (isRefusedCompletion(change, refusal)) {
      await logAction(write, 'refused_completion', entry);
      await markLatestEntryUnsettled(write);
    }
    return refuse(write, change, { refusal, parcel });
  }
  const applied = { refusal, parcel: afterChange(parcel, change, write.userId, workTime) };
  await writeTogether(
    write.tx,
    workUpdate({ ...applied.parcel, changeNumber: write.changeNumber }),
    newEntry(write, 'status_change', entry),
    outcomeOf(write, change, applied),
  );
  return applied;
}

function replay(
  write: ProjectWrite,
  parcel: Parcel | null,
  change: StatusChange,
  first: OutcomeRow,
): Verdict {
  if (first.userId !== write.userId || first.contentHash !== hashContent(change)) {
    return { refusal: 'action_id_reused', parcel };
  }
  const asThen =
    parcel && first.version !== null ? ({ ...parcel, ...pick(first, workColumns) } as Parcel) : null;
  return { refusal: first.refusal, parcel: asThen };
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
      const { parcel, first } = await findTarget(write, change);
      const verdict = first
        ? replay(write, parcel, change, first)
        : await applyNew(write, parcel, withPermittedPosition(change, context.user.sharesLocation));
      movedAParcel ||= !first && !verdict.refusal;
      outcomes.push({ actionId: change.actionId, ...verdict });
    }
    if (!movedAParcel) await giveBackChangeNumber(write.tx, write);
    return outcomes;
  });
