import type { MoveObstacle, RefusalCode, Status, WorkState } from '@pestwork/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { idOf, isPending, reviewGroups } from '@/services/sync/chains';
import { retrySteps, type SkippedParcel, type Tap } from '@/services/sync/plan-changes';
import type { SavedChange } from '@/storage/change-store';
import type { RootState } from '.';
import { signedInAccount, type AppThunk } from './context';
import { selectParcelView } from './parcels';
import { selectProject } from './projects';

export type { SavedChange, SkippedParcel, Tap };

const initialState: { changes: readonly SavedChange[] } = { changes: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueChanged: (_, { payload }: PayloadAction<readonly SavedChange[]>) => ({ changes: payload }),
  },
});

/** Resolves once the changes are saved on the phone. Rejects, with nothing saved, for bad text or full storage. */
export const recordStatus =
  (tap: Tap): AppThunk<Promise<TapResult>> =>
  async (_dispatch, getState, context) => {
    const { session, preferences } = getState();
    const position = session.user?.sharesLocation ? tap.position : null;
    const result = await signedInAccount(context).record(
      { ...tap, position },
      preferences.account.aircraftId,
    );
    return { ...result, tapId: context.services.newId() };
  };

/** Answers false if the change has been sent meanwhile. */
export const withdrawChange =
  (actionId: string): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, context) =>
    signedInAccount(context).queue.withdraw(actionId);

/** A flagged or stranded change, or a review by its id, with the later changes to that parcel. */
export const discardChange =
  (actionId: string): AppThunk =>
  (_dispatch, _getState, context) =>
    signedInAccount(context).queue.discard(actionId);

/** Without an id, all flagged changes. */
export const retryFlagged =
  (actionId?: string): AppThunk =>
  async (_dispatch, _getState, context) => {
    const account = signedInAccount(context);
    await account.queue.unflag(actionId);
    void account.sender.flush();
  };

/** Rejects with a `Refusal` if the change is no longer legal. */
export const retryReview =
  (reviewId: string): AppThunk =>
  (_dispatch, _getState, context) =>
    signedInAccount(context).retryRefused(reviewId);

export const flushQueue =
  (): AppThunk =>
  async (_dispatch, _getState, { account }) =>
    account?.sender.flush();

/** A refused change and its followers, which are retried or discarded together. */
export interface Review {
  id: string;
  projectId: string;
  parcelId: string;
  refusal: RefusalCode;
  /** In tap order. */
  changes: SavedChange[];
  /** The last of them: what the user meant the parcel to be. */
  mine: SavedChange;
}

const selectChanges = (state: RootState) => state.queue.changes;

function toReview(changes: SavedChange[]): Review[] {
  const [first, mine] = [changes[0], changes.at(-1)];
  const refusal = first?.outcome?.refusal;
  if (!refusal || !mine) return [];
  return [
    { id: idOf(first), projectId: mine.projectId, parcelId: mine.payload.parcelId, refusal, changes, mine },
  ];
}

/** Every change that is not applied stands in exactly one of these lists. */
export const selectSyncLists = createSelector([selectChanges], (changes) => {
  const reviews = reviewGroups(changes).flatMap(toReview);
  const inReview = new Set(reviews.flatMap((review) => review.changes));
  const rest = changes.filter((change) => !inReview.has(change));
  return {
    reviews,
    // A refused change stays here until the server has also heard its followers.
    waiting: rest.filter(({ state }) => state === 'waiting' || state === 'refused'),
    flagged: rest.filter(({ state }) => state === 'flagged'),
    stranded: rest.filter(({ state }) => state === 'stranded'),
  };
});

/** Waiting and flagged changes, in all projects. */
export const selectPendingCount = createSelector(
  [selectChanges],
  (changes) => changes.filter(isPending).length,
);

/** Reviews, flagged changes and stranded ones: what only the user can clear. */
export function selectAttentionCount(state: RootState) {
  const { reviews, flagged, stranded } = selectSyncLists(state);
  return reviews.length + flagged.length + stranded.length;
}

/** The parcel's work as the server has it now, or else as it was at the refusal. */
export function selectTheirs(state: RootState, { projectId, parcelId, mine }: Review): WorkState | null {
  const view = selectParcelView(state, projectId);
  return (view?.unsent.has(parcelId) ? null : view?.find(parcelId)) ?? mine.outcome?.work ?? null;
}

export type RetryObstacle = MoveObstacle | 'not_found' | 'not_member' | 'not_loaded';

/** Why Retry is not on offer, or null. `not_loaded` passes once the project's parcels are on the phone. */
export function selectRetryObstacle(state: RootState, review: Review): RetryObstacle | null {
  const project = selectProject(state, review.projectId);
  if (!project || !state.session.user) return 'not_member';
  const view = selectParcelView(state, review.projectId);
  const parcel = view?.find(review.parcelId);
  if (!parcel) return view ? 'not_found' : 'not_loaded';
  const steps = retrySteps(review.changes, parcel, { userId: state.session.user.id, role: project.role });
  return typeof steps === 'string' ? steps : null;
}

export type NoteTap = Pick<Tap, 'projectId' | 'parcelIds' | 'position'> & { note: string };
export type ResetTap = Pick<Tap, 'projectId' | 'parcelIds' | 'position' | 'note'>;

export interface TapResult {
  tapId: string;
  recorded: string[];
  skipped: SkippedParcel[];
}

export interface UndoableTap {
  tapId: string;
  parcelIds: readonly string[];
  status: Status;
  /** When it will be sent, by the phone's own clock. */
  untilMs: number;
}

export interface ParcelSync {
  /** Of the latest action that the server has not answered. */
  unsent: 'held' | 'waiting' | 'flagged' | null;
  review: Review | null;
  /** This phone has asked for a reset, and the owner has not decided. */
  resetAsked: boolean;
}

/** Counts of parcels. */
export type TapOutcome = Record<'unsent' | 'applied' | 'refused', number>;

const notQueuedYet = (): Promise<TapResult> =>
  Promise.reject(new Error('The queue takes only status changes.'));
export const addNote: (tap: NoteTap) => AppThunk<Promise<TapResult>> = () => notQueuedYet;
export const requestReset: (tap: ResetTap) => AppThunk<Promise<TapResult>> = () => notQueuedYet;
export const undoTap = withdrawChange;
export const selectUndoableTap: (state: RootState, projectId: string) => UndoableTap | null = () => null;
export const selectTapOutcome: (state: RootState, tapId?: string) => TapOutcome = () => ({
  unsent: 0,
  applied: 0,
  refused: 0,
});

export function selectParcelSync(state: RootState, projectId: string, parcelId = ''): ParcelSync {
  const unsent = selectParcelView(state, projectId)?.unsent.get(parcelId);
  return {
    unsent: unsent ? (unsent.state === 'flagged' ? 'flagged' : 'waiting') : null,
    review: selectSyncLists(state).reviews.find((review) => review.parcelId === parcelId) ?? null,
    resetAsked: false,
  };
}
