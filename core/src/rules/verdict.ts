import type { Verdict } from '../api/decisions';
import type { HistoryEntry, LogAction } from '../api/history';
import type { Parcel } from '../api/parcels';
import { afterChange } from './actions/status-change';
import type { DecisionState } from './actions/to-decide';
import { correctionEntry } from './correction';
import { pick } from './pick';
import { isTransition } from './transitions';

/** A verdict on an entry in any other state changes nothing, which makes it safe to repeat. */
export const verdictMoves: Record<Verdict, { from: DecisionState; to: DecisionState }> = {
  accept: { from: 'waiting', to: 'accepted' },
  dismiss: { from: 'waiting', to: 'dismissed' },
  reopen: { from: 'dismissed', to: 'waiting' },
};

const isReset = ({ action }: Pick<HistoryEntry, 'action'>) => action === 'reset_request';

/** Resets come first, so that none wipes a completion accepted with it. Of those, the latest stands. */
export const inOrderOfDeciding = <Case extends { entry: HistoryEntry }>(cases: readonly Case[]) =>
  [...cases].sort(
    ({ entry: a }, { entry: b }) =>
      Number(isReset(b)) - Number(isReset(a)) || Date.parse(a.clientTime) - Date.parse(b.clientTime),
  );

/**
 * What accepting an entry does to its parcel, whatever its status. A completion is the pilot's, at the time
 * and with the aircraft of their tap. A move that the transition table lacks is logged as a correction.
 */
export function acceptance(asked: HistoryEntry, before: Parcel, ownerId: string, now: string) {
  const tap = pick(asked, ['userId', 'note', 'aircraftId', 'lat', 'lng', 'clientTime', 'timeAdjusted']);
  const after = isReset(asked)
    ? afterChange(before, { status: 'pending' }, ownerId, now)
    : afterChange(before, { ...tap, status: 'completed' }, tap.userId, tap.clientTime);
  const corrected = correctionEntry(before, after, null, now);
  if (!isTransition(before.status, after.status)) return { after, entry: corrected };

  const move = pick(corrected, ['parcelId', 'parcelCode', 'fromStatus', 'toStatus', 'clientTime']);
  return { after, entry: { action: 'status_change' as const, ...move, ...(!isReset(asked) && tap) } };
}

/** The log's account of the verdict itself. */
export function verdictEntry(
  verdict: Verdict,
  asked: HistoryEntry,
  parcel: Pick<Parcel, 'id' | 'code'> | undefined,
  now: string,
) {
  const action: LogAction =
    verdict === 'reopen' ? 'reopen_decision' : `${verdict}_${isReset(asked) ? 'reset' : 'completion'}`;
  const [parcelId, parcelCode] = parcel ? [parcel.id, parcel.code] : [asked.parcelId, asked.parcelCode];
  return { action, parcelId, parcelCode, subjectId: asked.userId, clientTime: now };
}
