import type { SavedChange } from '@/storage/saved-change';
import type { Account, AppState } from './context';
import { holdEnded, holdStarted } from './slices/queue';

/** How long a status change waits on the phone, so that Undo leaves no trace. */
export const HOLD_MS = 5000;

// The tab that made a tap sends it. Others wait longer, so that none races an Undo in its last moment.
export const OTHER_TABS_WAIT_MS = 1000;

export const isHeld = (state: AppState, change: SavedChange) =>
  change.neverSent && change.tapId in state.queue.holds;

function endHold(account: Account, tapId: string) {
  account.holdTimers.get(tapId)?.();
  account.holdTimers.delete(tapId);
  account.dispatch(holdEnded(tapId));
}

/** Holds this change's tap for what is left of its time. */
export function hold(account: Account, { tapId, heldUntilMs: untilMs = 0 }: SavedChange, extraMs = 0) {
  const leftMs = untilMs - account.services.now();
  if (leftMs <= 0 || leftMs > HOLD_MS || account.holdTimers.has(tapId) || !account.isOpen()) return;
  account.dispatch(holdStarted({ tapId, untilMs }));
  const cancel = account.services.schedule(() => {
    endHold(account, tapId);
    void account.sender.run();
  }, leftMs + extraMs);
  account.holdTimers.set(tapId, cancel);
}

/** Sends all that waits, held or not. Resolves when the queue is empty or has to wait, and never rejects. */
export function sendNow(account: Account) {
  for (const tapId of [...account.holdTimers.keys()]) endHold(account, tapId);
  return account.sender.run();
}
