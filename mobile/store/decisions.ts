import { DAY_MS, limits } from '@pestwork/core';
import { wentToOwner, withoutReplaced } from '@/services/sync/chains';
import { idOf, type SavedChange } from '@/storage/saved-change';
import type { Account } from './context';
import { revise } from './queue-steps';
import { selectChanges } from './slices/queue';

const NEWS_FOR_MS = 3 * DAY_MS;

/** For so long a decision stays on Sync status, and the phone asks whether a dismissal was taken back. */
export const isRecentlyDecided = ({ decision }: SavedChange, nowMs: number) =>
  !!decision && nowMs - Date.parse(decision.at) < NEWS_FOR_MS;

/** Asks what became of this phone's refused completions and requests for a reset. */
export const learnDecisions = (account: Account) =>
  account.singleFlight('decisions', async () => {
    const mayChange = (change: SavedChange) =>
      !change.decision ||
      (change.decision.state === 'dismissed' && isRecentlyDecided(change, account.clock.now()));
    const open = withoutReplaced(selectChanges(account.getState()))
      .filter(wentToOwner)
      .filter(mayChange)
      .map(idOf);

    while (open.length > 0) {
      const actionIds = open.splice(0, limits.decisionsAtOnce);
      const { decisions, serverTime: at } = await account.api.lookUpDecisions({ body: { actionIds } });
      const states = new Map(decisions.map(({ actionId, state }) => [actionId, state]));
      await revise(account, (change) => {
        const state = states.get(idOf(change));
        if (!state || state === (change.decision?.state ?? 'waiting')) return false;
        return { decision: state === 'waiting' ? undefined : { state, at } };
      });
    }
  });
