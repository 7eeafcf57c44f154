import { limits, Refusal } from '@pestwork/core';
import { parcelIdOf, reviewGroups, withFollowers } from '@/services/sync/chains';
import { planTap, type PlanContext, type SkippedParcel, type TapOf } from '@/services/sync/plan-changes';
import { planRetry } from '@/services/sync/plan-retry';
import { WRONG_CLOCK_MS } from '@/services/sync/server-clock';
import { idOf, type SavedChange } from '@/storage/saved-change';
import { accountThunk, refreshThunk, type Account } from './context';
import { learnDecisions } from './decisions';
import { HOLD_MS, sendNow } from './holds';
import { pull, selectParcelView } from './parcels';
import { selectSharesLocation } from './profile';
import { listProjects, selectProject } from './projects';
import { selectSyncLists } from './queue-lists';
import { addChanges, backToWaiting, queueStep, removeChanges, revise } from './queue-steps';
import { tapCounted } from './slices/queue';

export type { SavedChange, SkippedParcel };

export interface Tap extends Omit<TapOf<'status_change'>, 'kind' | 'aircraftId'> {
  /** These keep their status, and take the reason and note as a note. */
  notedIds?: readonly string[];
}
export type NoteTap = Omit<TapOf<'note'>, 'kind'>;
export type ResetTap = Omit<TapOf<'reset_request'>, 'kind'>;

export interface TapResult {
  tapId: string;
  recorded: string[];
  skipped: SkippedParcel[];
}

function planContext(account: Account, projectId: string): PlanContext {
  const state = account.getState();
  const project = selectProject(state, projectId);
  const view = selectParcelView(state, projectId);
  if (!project || !view) throw new Refusal(project ? 'not_found' : 'not_member');
  return {
    view,
    saved: state.queue.changes,
    actor: { userId: account.userId, role: project.role },
    projectName: project.name,
    newId: () => account.services.newId(),
  };
}

/** Resolves once the tap is in storage and shown. Rejects, with nothing saved, for bad text or full storage. */
async function record(account: Account, tap: TapOf, ...alongWith: TapOf[]): Promise<TapResult> {
  const { services } = account;
  const state = account.getState();
  const position =
    selectSharesLocation(state) && state.preferences.account.locationExplained ? tap.position : null;
  const [tappedMs, phoneMs] = [account.clock.now(), services.now()];
  const tapId = services.newId();
  const isUndoable = tap.kind === 'status_change';

  const result = await queueStep(account, async () => {
    const parts = [tap, ...alongWith].map((part) => ({ ...part, position }));
    const { changes, ...parcels } = planTap(
      parts,
      new Date(tappedMs).toISOString(),
      planContext(account, tap.projectId),
    );
    await addChanges(account, changes, {
      tapId,
      heldUntilMs: isUndoable ? services.now() + HOLD_MS : undefined,
      phoneTime: tappedMs - phoneMs > WRONG_CLOCK_MS ? new Date(phoneMs).toISOString() : undefined,
    });
    account.dispatch(tapCounted({ tapId, size: parcels.recorded.length }));
    return { tapId, ...parcels };
  });
  if (!account.holdTimers.has(tapId)) void account.sender.run();
  return result;
}

export const recordStatus = accountThunk((account, { notedIds = [], ...tap }: Tap) => {
  const { aircraftId } = account.getState().preferences.account;
  const note = [...[tap.reason, tap.note].filter(Boolean).join(' · ')].slice(0, limits.note).join('');
  return record(
    account,
    { ...tap, kind: 'status_change', aircraftId },
    { kind: 'note', projectId: tap.projectId, parcelIds: notedIds, note },
  );
});

export const addNote = accountThunk((account, tap: NoteTap) => record(account, { ...tap, kind: 'note' }));

export const requestReset = accountThunk((account, tap: ResetTap) =>
  record(account, { ...tap, kind: 'reset_request' }),
);

/** Takes changes back with what followed them. False once one of them may have reached the server. */
async function takeBack(
  account: Account,
  changes: readonly SavedChange[],
  isChosen: (change: SavedChange) => boolean,
) {
  const taken = withFollowers(changes, isChosen);
  if (!taken.every(({ neverSent }) => neverSent)) return false;
  await removeChanges(account, taken.map(idOf));
  return taken.length > 0;
}

export const undoTap = accountThunk((account, tapId: string) =>
  queueStep(account, async (changes) => {
    const isUndone = await takeBack(account, changes, (change) => change.tapId === tapId);
    if (isUndone) account.dispatch(tapCounted({ tapId, size: 0 }));
    return isUndone;
  }),
);

/** Takes back what one tap did to one parcel. */
export const withdrawChange = accountThunk((account, actionId: string) =>
  queueStep(account, (changes) => {
    const chosen = changes.find((change) => idOf(change) === actionId);
    return takeBack(
      account,
      changes,
      (change) => change.tapId === chosen?.tapId && parcelIdOf(change) === parcelIdOf(chosen),
    );
  }),
);

/** Gives up changes that are flagged, stranded, refused or unreadable, with their followers. */
export const discardChange = accountThunk((account, ...ids: string[]) =>
  queueStep(account, (changes) => {
    const chosen = new Set(ids);
    const isStuck = ({ state }: SavedChange) => state !== 'waiting' && state !== 'applied';
    const readable = withFollowers(changes, (change) => chosen.has(idOf(change)) && isStuck(change));
    const unreadable = account
      .getState()
      .queue.unreadable.map(({ id }) => id)
      .filter((id) => chosen.has(id));
    const answered = readable.flatMap(({ neverSent, replaces = [] }) => (neverSent ? [] : replaces));
    return removeChanges(account, [...readable.map(idOf), ...answered, ...unreadable]);
  }),
);

/** Without an id, all flagged changes. */
export const retryFlagged = accountThunk(async (account, actionId?: string) => {
  await revise(
    account,
    (change) => change.state === 'flagged' && (actionId ?? idOf(change)) === idOf(change) && backToWaiting,
  );
  void account.sender.run();
});

/** Saves a refused group again, on the parcel as it is now. Rejects with a `Refusal` if that is not legal. */
export const retryReview = accountThunk(async (account, reviewId: string) => {
  await queueStep(account, async (changes) => {
    const group = reviewGroups(changes).find((each) => each.map(idOf).includes(reviewId));
    if (!group?.[0]) return;
    const retry = planRetry(group, planContext(account, group[0].projectId));
    await addChanges(account, retry, { tapId: account.services.newId() });
  });
  void account.sender.run();
});

export const flushQueue = refreshThunk(sendNow);

/** Fetches whatever can free a change that is stuck: its parcel, the owner's decision, a way back into its project. */
export const refreshStuck = refreshThunk((account) => {
  const { reviews, stranded } = selectSyncLists(account.getState());
  const projectIds = [...new Set([...reviews, ...stranded].map(({ projectId }) => projectId))];
  const isShutOut = stranded.length > 0 || projectIds.some((id) => !selectProject(account.getState(), id));
  return Promise.all([
    learnDecisions(account),
    isShutOut && listProjects(account),
    ...projectIds.map((id) => pull(account, id)),
  ]);
});
