import { createSlice, freeze, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableChange } from '@/storage/change-store';
import type { Bundle } from '@/storage/keys';
import { idOf, type SavedChange } from '@/storage/saved-change';

interface QueueState {
  /** In tap order. */
  changes: readonly SavedChange[];
  unreadable: UnreadableChange[];
  /** Applied changes that have been packed away. */
  bundles: Bundle[];
  /** Receipts that a greater one hides without vouching for them, each with its project. */
  receiptsToShow: Record<string, string>;
  /** When each tap that can still be undone will be sent, by the phone's clock. */
  holds: Partial<Record<string, number>>;
  /** How many parcels each tap since the launch has changed. */
  tapSizes: Partial<Record<string, number>>;
}

const initialState: QueueState = {
  changes: [],
  unreadable: [],
  bundles: [],
  receiptsToShow: {},
  holds: {},
  tapSizes: {},
};

/** Works on the plain array: drafting or freezing thousands of changes would be felt in a tap. */
function replaceChanges(
  state: Draft<QueueState>,
  removedIds: readonly string[],
  put: readonly SavedChange[],
) {
  const ids = new Set([...removedIds, ...put.map(idOf)]);
  const kept = original(state).changes.filter((change) => !ids.has(idOf(change)));
  state.changes = freeze([...kept, ...put].sort((a, b) => a.sequence - b.sequence));
  if (state.unreadable.length > 0) state.unreadable = state.unreadable.filter(({ id }) => !ids.has(id));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** New changes, or new states of known ones. */
    changesPut: (state, { payload }: PayloadAction<readonly SavedChange[]>) =>
      replaceChanges(state, [], payload),
    changesRemoved: (state, { payload }: PayloadAction<readonly string[]>) =>
      replaceChanges(state, payload, []),
    damageFound(state, { payload }: PayloadAction<UnreadableChange[]>) {
      state.unreadable.push(...payload);
    },
    bundlesListed(state, { payload }: PayloadAction<Bundle[]>) {
      state.bundles = payload;
    },
    receiptsDue(state, { payload }: PayloadAction<Record<string, string>>) {
      state.receiptsToShow = payload;
    },
    tapCounted(state, { payload }: PayloadAction<{ tapId: string; size: number }>) {
      state.tapSizes[payload.tapId] = payload.size;
    },
    holdStarted(state, { payload }: PayloadAction<{ tapId: string; untilMs: number }>) {
      state.holds[payload.tapId] = payload.untilMs;
    },
    holdEnded(state, { payload: tapId }: PayloadAction<string>) {
      const { [tapId]: _ended, ...rest } = state.holds;
      state.holds = rest;
    },
  },
  selectors: { selectChanges: (state) => state.changes },
});

export const {
  changesPut,
  changesRemoved,
  damageFound,
  bundlesListed,
  receiptsDue,
  tapCounted,
  holdStarted,
  holdEnded,
} = queueSlice.actions;
export const { selectChanges } = queueSlice.selectors;
