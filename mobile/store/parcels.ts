import { progressOf, type ParcelPage } from '@pestwork/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { toFailure } from '@/services/failure';
import { isAnswered, isPending } from '@/services/sync/chains';
import { deriveView, type ParcelView } from '@/services/sync/parcel-view';
import { changesIn, indexed, withChanges, type IndexedCopy } from '@/services/sync/server-copy';
import { succeeds } from '@/storage/key-value';
import type { Delta } from '@/storage/parcel-cache';
import { packApplied } from './acknowledged';
import { inBackground, refreshThunk, type Account, type AppState } from './context';
import { learnDecisions } from './decisions';
import { backToWaiting, revise } from './queue-steps';
import { selectLastReceipt } from './restores';
import { cacheWritten, copyReceived, pullEnded, selectCopy } from './slices/parcels';
import { selectProject } from './slices/projects';
import { selectChanges } from './slices/queue';

/** Takes in the copy that an earlier launch or another tab has stored. An unreadable one is only a missing one. */
export async function readCache(account: Account, projectId: string) {
  const mine = selectCopy(account.getState(), projectId);
  const stored = await account.storage.cache.readNews(projectId, mine).catch(() => null);
  if (stored && selectProject(account.getState(), projectId)) {
    account.dispatch(copyReceived({ projectId, copy: indexed(stored) }));
  }
}

async function fetchPages(account: Account, projectId: string, mine: IndexedCopy | null) {
  let base = mine?.cursor ? mine : null;
  let pages: ParcelPage[] = [];
  let last: ParcelPage | undefined;
  do {
    const query = {
      cursor: (last ?? base)?.cursor,
      lastReceipt: selectLastReceipt(account.getState(), projectId),
    };
    last = await account.api.listParcels({ projectId, query });
    if (last.reset) {
      // The same database has gone back in time, and a cursor from 0.1.0 could not prove so to the server.
      if (last.databaseId === base?.databaseId) {
        await revise(
          account,
          (change) => change.projectId === projectId && isAnswered(change) && backToWaiting,
        );
        void account.sender.run();
      }
      [base, pages] = [null, []];
    }
    pages.push(last);
  } while (last.more);
  return { base, last, changed: changesIn(pages) };
}

async function writeCache(account: Account, projectId: string, copy: IndexedCopy, delta?: Delta) {
  if (!delta) await account.services.afterPaint();
  const shown = account.getState().parcels[projectId];
  if (shown?.copy !== copy || (delta && shown.wasPushedOut)) return;
  const availableOffline = await account.storage.cache.write(projectId, copy, delta).catch(() => false);
  account.dispatch(cacheWritten({ projectId, availableOffline }));
}

async function fetchChanges(account: Account, projectId: string): Promise<void> {
  await readCache(account, projectId);
  const before = account.getState();
  const mine = selectCopy(before, projectId);
  const { base, last, changed } = await fetchPages(account, projectId, mine);

  // Another tab's poll came first, so this one starts again from its result.
  await readCache(account, projectId);
  if (!selectProject(account.getState(), projectId)) return;
  if (selectCopy(account.getState(), projectId) !== mine) return fetchChanges(account, projectId);

  // An idle poll must not make the screens redraw.
  if (!base || changed.size > 0) {
    const copy = withChanges(base, changed, last);
    account.dispatch(copyReceived({ projectId, copy }));
    inBackground(learnDecisions(account));
    await writeCache(
      account,
      projectId,
      copy,
      base ? { after: base.cursor, changedIds: [...changed.keys()] } : undefined,
    );
  }
  await succeeds(packApplied(account, projectId, selectChanges(before)));

  // A backlog that pushed the cache out has made room for it again once it is sent and packed.
  const { copy, wasPushedOut } = account.getState().parcels[projectId] ?? {};
  if (copy && wasPushedOut && !selectChanges(before).some(isPending))
    await writeCache(account, projectId, copy);
}

/** Fetches what has changed. A failure goes into the state. */
export const pull = (account: Account, projectId: string) =>
  account.singleFlight(`parcels ${projectId}`, async () => {
    if (!selectProject(account.getState(), projectId)) return;
    const failure = await fetchChanges(account, projectId).then(() => null, toFailure);
    if (selectProject(account.getState(), projectId)) account.dispatch(pullEnded({ projectId, failure }));
  });

/** Makes this the project on screen, whose cache is the last to go on a full phone, and pulls it. */
export const pullParcels = refreshThunk((account, projectId: string) => {
  account.storage.room.openProjectId = projectId;
  return pull(account, projectId);
});

const viewOf = weakMapMemoize(deriveView);

/** Null until the project's parcels have been read from the cache or the server. */
export function selectParcelView(state: AppState, projectId: string): ParcelView | null {
  const copy = selectCopy(state, projectId);
  return copy && state.session.user ? viewOf(copy, state.queue.changes, state.session.user.id) : null;
}

/** Counted once for each view, however many screens ask. */
export const progressOfView = weakMapMemoize((view: ParcelView) => progressOf(view.parcels));
