import type { ChangeOutcome, QueuedAction } from '../../api/changes';
import type { Parcel } from '../../api/parcels';
import type { RefusalCode } from '../../refusals';
import type { ActionEntry, ActionFacts, ActionVerdict, FirstAnswer, LostAnswer } from './facts';
import { predecessorIdOf, ruleOf } from './kinds';
import { afterNote, settleWorkTime, workStateOf, type PredecessorFate } from './status-change';
import { decisionKinds, isMoot, withReport, type WaitingEntry } from './to-decide';

type Facts = ActionFacts<WaitingEntry>;

function answerAgain({ actionId }: QueuedAction, first: FirstAnswer, facts: Facts): ChangeOutcome {
  const { parcel } = facts;
  if (first.userId !== facts.actor.userId || first.contentHash !== facts.contentHash) {
    return { actionId, refusal: 'action_id_reused', parcel };
  }
  return { actionId, refusal: first.refusal, parcel: parcel && first.work && { ...parcel, ...first.work } };
}

function fateOfPredecessor(action: QueuedAction, { answers, actor }: Facts): PredecessorFate | undefined {
  const id = predecessorIdOf(action);
  if (id === undefined) return undefined;
  const answer = answers.get(id);
  if (answer?.userId !== actor.userId || answer.parcelId !== action.parcelId) return 'unknown';
  return answer.refusal || !answer.work ? 'refused' : answer.work;
}

/**
 * Work that a restore has lost takes the version that it had, so the record ends the same whichever phone
 * brings its part back first. Gives the parcel as it was then, and as it is to be now.
 */
function regainWork(parcel: Parcel, applied: Parcel, { version, parcelIs }: LostAnswer) {
  const asThen = { ...applied, version };
  if (parcelIs === 'earlier') return { asThen, asNow: asThen };
  return { asThen, asNow: afterNote(parcel, applied, applied.noteBy, applied.noteAt ?? '') };
}

/** A lost answer is repeated, not judged again. Only work done since the restore can stand in its way. */
function judge(action: QueuedAction, parcel: Parcel, facts: Facts, workTime: string, isWithdrawal: boolean) {
  const { actor, lost } = facts;
  const rule = ruleOf(action);
  const refused = (refusal: RefusalCode) => ({ refusal, asThen: parcel, asNow: parcel });
  const refusal = lost
    ? lost.refusal
    : rule.judge(parcel, action, { actor, isWithdrawal, predecessor: fateOfPredecessor(action, facts) });
  if (refusal) return refused(refusal);

  const applied = rule.apply(parcel, action, actor.userId, workTime);
  if (!lost || applied.version === parcel.version) return { refusal, asThen: applied, asNow: applied };
  if (lost.parcelIs === 'elsewhere') return refused('stale_version');
  return { refusal, ...regainWork(parcel, applied, lost) };
}

const gone = { refusal: 'not_found', asThen: null, asNow: null } as const;

/** Half a position is none. */
const positionOf = ({ lat, lng }: QueuedAction, { sharesLocation }: Facts) =>
  sharesLocation && lat != null && lng != null ? { lat, lng } : { lat: null, lng: null };

/** The whole decision on a queued action. The caller reads the facts under the project's lock, and writes. */
export function decideAction<Waiting extends WaitingEntry>(
  action: QueuedAction,
  facts: ActionFacts<Waiting>,
): ActionVerdict<Waiting> {
  const { actor, parcel, contentHash, waiting, lost } = facts;
  const { actionId, parcelId } = action;
  const first = facts.answers.get(actionId);
  if (first) return { outcome: answerAgain(action, first, facts) };

  const rule = ruleOf(action);
  const isWithdrawn = (entry: WaitingEntry) => rule.withdraws?.(entry, actor) ?? false;
  const isWithdrawal = waiting.some(isWithdrawn);
  const { workTime, timeAdjusted } = settleWorkTime(
    action.clientTime,
    Date.parse(lost?.answeredAt ?? facts.now),
  );
  const { refusal, asThen, asNow } = parcel ? judge(action, parcel, facts, workTime, isWithdrawal) : gone;
  const outcome = { actionId, refusal, parcel: asThen };
  const answer = {
    userId: actor.userId,
    parcelId,
    contentHash,
    refusal,
    work: asThen && workStateOf(asThen),
  };

  const logged = refusal ? rule.loggedWhenRefused?.(action, refusal) : action.kind;
  const parcelCode = parcel?.code ?? facts.removedCode ?? action.parcelCode;
  if (!logged || !parcelCode) return { outcome, answer };
  const entry: ActionEntry = {
    action: logged,
    userId: actor.userId,
    parcelId: parcel?.id ?? parcelId,
    parcelCode,
    fromStatus: parcel && (lost?.fromStatus ?? parcel.status),
    version: (lost ?? parcel)?.version ?? null,
    clientTime: workTime,
    timeAdjusted,
    ...positionOf(action, facts),
    ...rule.details(action),
  };

  const isClosed = (each: WaitingEntry) => isWithdrawn(each) || (asNow !== null && isMoot(each, asNow));
  const kind = decisionKinds.find((each) => each === logged);
  // A request that comes back after a restore holds only for the very work that it was about.
  const isOutdated = !refusal && lost?.parcelIs === 'elsewhere';
  const waits = kind && !isWithdrawal && !isOutdated && !isClosed(entry);
  const stillWaiting = [...waiting.filter((each) => !isClosed(each)), ...(waits ? [entry] : [])];
  const shown = asNow && withReport(asNow, stillWaiting);
  return {
    outcome: { ...outcome, parcel: asThen && withReport(asThen, stillWaiting) },
    answer,
    entry,
    parcel: shown && shown !== parcel ? shown : undefined,
    filed: kind && { kind, state: waits ? 'waiting' : 'superseded' },
    superseded: waiting.filter(isClosed),
  };
}
