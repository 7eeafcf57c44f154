import type { MoveObstacle, RefusalCode, WorkState } from '@pestwork/core';
import { createSelector } from '@reduxjs/toolkit';
import { isAction, isPending, parcelIdOf, refusedGroups, withoutReplaced } from '@/services/sync/chains';
import { retryOf } from '@/services/sync/plan-retry';
import { idOf, type SavedChange } from '@/storage/saved-change';
import type { AppState } from './context';
import { selectParcelView } from './parcels';
import { selectHasLostWork } from './restores';
import { selectProject } from './slices/projects';
import { selectChanges } from './slices/queue';

/** A refused change and its followers, which are retried or discarded together. */
export interface Review {
  id: string;
  projectId: string;
  /** Null for a correction or decision that could not be made again after a restore. */
  parcelId: string | null;
  refusal: RefusalCode;
  /** In tap order. */
  changes: SavedChange[];
  /** The last of them: what the user meant the parcel to be. */
  mine: SavedChange;
}

function toReview(changes: SavedChange[]): Review[] {
  const [first, mine] = [changes[0], changes.at(-1)];
  const refusal = first?.outcome?.refusal;
  if (!refusal || !mine || mine.decision) return [];
  return [{ id: idOf(first), projectId: mine.projectId, parcelId: parcelIdOf(mine), refusal, changes, mine }];
}

/** Every change that is neither applied, answered again nor decided stands in exactly one of these lists. */
export const selectSyncLists = createSelector([selectChanges], (changes) => {
  const groups = refusedGroups(changes);
  const grouped = new Set(groups.flat());
  const rest = withoutReplaced(changes).filter((change) => !grouped.has(change));
  return {
    reviews: groups.flatMap(toReview),
    // A refused change stays here until the server has also heard its followers.
    waiting: rest.filter(({ state }) => state === 'waiting' || state === 'refused'),
    flagged: rest.filter(({ state }) => state === 'flagged'),
    stranded: rest.filter(({ state }) => state === 'stranded'),
  };
});

/** What the owner has accepted or dismissed of this phone's, the latest tap first. */
export const selectDecided = createSelector([selectChanges], (changes) =>
  changes.filter(({ decision }) => decision && decision.state !== 'superseded').reverse(),
);

/** Waiting and flagged changes, in all projects. */
export const selectPendingCount = createSelector(
  [selectChanges],
  (changes) => changes.filter(isPending).length,
);

/** What only the user can clear. */
export function selectAttentionCount(state: AppState) {
  const { reviews, flagged, stranded } = selectSyncLists(state);
  return reviews.length + flagged.length + stranded.length + state.queue.unreadable.length;
}

/** The parcel's work as the server has it now, or else as it was at the refusal. */
export function selectTheirs(state: AppState, { projectId, parcelId, mine }: Review): WorkState | null {
  const view = selectParcelView(state, projectId);
  return (
    (!parcelId || view?.unsent.has(parcelId) ? null : view?.find(parcelId)) ?? mine.outcome?.work ?? null
  );
}

export type RetryObstacle = MoveObstacle | 'not_found' | 'not_member' | 'not_loaded' | 'not_repeatable';

/** Why Retry is not on offer, or null. `not_loaded` passes once the project's parcels are on the phone. */
export function selectRetryObstacle(state: AppState, review: Review): RetryObstacle | null {
  const project = selectProject(state, review.projectId);
  if (!project || !state.session.user) return 'not_member';
  if (!isAction(review.mine)) return 'not_repeatable';
  const view = selectParcelView(state, review.projectId);
  const retry = view
    ? retryOf(review.changes, view, { userId: state.session.user.id, role: project.role })
    : 'not_loaded';
  return typeof retry === 'string' ? retry : null;
}

export const selectSendFailure = (state: AppState) =>
  selectSyncLists(state).waiting.length > 0 ? state.link.sendFailure : null;

/** Changes saved on this phone that the server has not applied, in one project or in all. */
export function selectUnappliedCount(state: AppState, projectId?: string) {
  const listed = Object.values(selectSyncLists(state)).flat();
  return projectId === undefined
    ? listed.length + state.queue.unreadable.length
    : listed.filter((item) => item.projectId === projectId).length;
}

export const selectIsAllSent = (state: AppState) =>
  selectUnappliedCount(state) === 0 && !selectHasLostWork(state);
