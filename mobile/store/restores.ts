import { lastReceiptOf } from '@pestwork/core';
import { sendActions } from '@/services/sync/batches';
import { isAnswered } from '@/services/sync/chains';
import { idOf, type SavedChange } from '@/storage/saved-change';
import { listBundles } from './acknowledged';
import type { Account, AppState } from './context';
import { backToWaiting, putChanges, queueStep } from './queue-steps';
import { selectProject } from './slices/projects';
import { receiptsDue } from './slices/queue';

const SHOW_RECEIPTS_EVERY_MS = 60 * 60_000;

const isCurrent = ({ link }: AppState, { databaseId }: { databaseId: string }) =>
  databaseId === (link.databaseId ?? databaseId);

/** By this the server notices that it has lost a write which it acknowledged. */
export function selectLastReceipt(state: AppState, projectId: string) {
  const ofProject = <Item extends { projectId: string }>(items: readonly Item[]) =>
    items.filter((item) => item.projectId === projectId);
  return lastReceiptOf([
    ...ofProject(state.queue.bundles).flatMap((bundle) =>
      isCurrent(state, bundle) ? bundle.lastReceipt : [],
    ),
    ...ofProject(state.queue.changes).flatMap(({ outcome }) =>
      outcome?.receipt && isCurrent(state, outcome) ? outcome.receipt : [],
    ),
  ]);
}

export async function readReceiptsToShow(account: Account) {
  const stored = await account.storage.receiptsToShow.readNews();
  if (stored) account.dispatch(receiptsDue(stored));
}

async function setReceiptsToShow(account: Account, receipts: Record<string, string>) {
  account.dispatch(receiptsDue(receipts));
  await account.storage.receiptsToShow.write(receipts);
}

/**
 * Call it before keeping new receipts. They vouch only for the one that their request carried as `shown`, and
 * an owner's act carries none. Otherwise the lesser of old and new must be shown by itself.
 */
export async function noteReceipts(account: Account, projectId: string, receipts: string[], shown?: string) {
  const state = account.getState();
  const [held, given] = [selectLastReceipt(state, projectId), lastReceiptOf(receipts)];
  if (!held || !given || held === shown || held === given) return;
  await setReceiptsToShow(account, {
    ...state.queue.receiptsToShow,
    [held < given ? held : given]: projectId,
  });
}

/** Polls do this for the open project. A finished job may never be opened again. */
export async function showReceipts(account: Account, databaseId: string) {
  const { receiptsShownMs, services } = account;
  for (const [lastReceipt, projectId] of Object.entries(account.getState().queue.receiptsToShow)) {
    if (selectProject(account.getState(), projectId))
      await sendActions(account.api, { projectId, databaseId, lastReceipt }, []);
    const { [lastReceipt]: _shown, ...rest } = account.getState().queue.receiptsToShow;
    await setReceiptsToShow(account, rest);
  }
  for (const { id: projectId } of account.getState().projects.projects) {
    if (Math.abs(services.now() - (receiptsShownMs.get(projectId) ?? 0)) < SHOW_RECEIPTS_EVERY_MS) continue;
    const lastReceipt = selectLastReceipt(account.getState(), projectId);
    if (lastReceipt) await sendActions(account.api, { projectId, databaseId, lastReceipt }, []);
    receiptsShownMs.set(projectId, services.now());
  }
}

/** What was answered by another database than today's. */
function selectLost(state: AppState) {
  const { changes, bundles } = state.queue;
  return {
    changes: changes.filter(
      (change) => isAnswered(change) && change.outcome && !isCurrent(state, change.outcome),
    ),
    bundles: bundles
      .filter((bundle) => !isCurrent(state, bundle))
      .sort((a, b) => a.lastSequence - b.lastSequence),
  };
}

export const selectHasLostWork = (state: AppState) =>
  Object.values(selectLost(state)).some(({ length }) => length > 0);

/**
 * Queues the oldest of the lost work again, which its ids and receipts make safe. It takes one bundle at a
 * time, because a month's work would not fit on the phone unpacked.
 */
export const requeueLostWork = (account: Account) =>
  queueStep(account, async (queued) => {
    const { acknowledged } = account.storage;
    const requeue = (changes: readonly SavedChange[]) =>
      putChanges(
        account,
        changes.map((change) => ({ ...change, ...backToWaiting })),
      );
    const {
      changes,
      bundles: [bundle],
    } = selectLost(account.getState());
    if (!bundle) {
      await requeue(changes);
      return;
    }

    const queuedIds = new Set(queued.map(idOf));
    const unpacked = (await acknowledged.read(bundle)).filter((change) => !queuedIds.has(idOf(change)));
    await acknowledged.putAside(bundle, await requeue(unpacked));
    await listBundles(account);
  });
