import { DAY_MS, lastReceiptOf } from '@pestwork/core';
import { sendActions } from '@/services/sync/batches';
import { isAction, isAnswered, refusedGroups, wentToOwner } from '@/services/sync/chains';
import type { Bundle } from '@/storage/keys';
import { idOf, type SavedChange } from '@/storage/saved-change';
import type { Account, AppState } from './context';
import { backToWaiting, putChanges, queueStep, removeChanges } from './queue-steps';
import { selectCopy } from './slices/parcels';
import { selectProject } from './slices/projects';
import { bundlesListed } from './slices/queue';

const KEEP_MS = 30 * DAY_MS;
const BUNDLE_SIZE = 50;
const SHOW_RECEIPTS_EVERY_MS = 60 * 60_000;

/** By the server's last word. A phone's clock that has just been set must not make work look old. */
const ageAt = (account: Account, answeredMs: number) =>
  Date.parse(account.getState().link.lastSyncedAt ?? '') - answeredMs;
const ageOf = (account: Account, { outcome }: SavedChange) => ageAt(account, Date.parse(outcome?.at ?? ''));

type Origin = Pick<Bundle, 'projectId' | 'databaseId'>;

/** By this the server notices that it has lost a write which it acknowledged. */
export function selectLastReceipt({ queue, link }: AppState, projectId: string) {
  const isHere = (origin: Origin) =>
    origin.projectId === projectId && origin.databaseId === (link.databaseId ?? origin.databaseId);
  return lastReceiptOf([
    ...queue.bundles.filter(isHere).map(({ lastReceipt }) => lastReceipt),
    ...queue.changes.flatMap(({ projectId, outcome }) =>
      outcome?.receipt && isHere({ projectId, databaseId: outcome.databaseId }) ? outcome.receipt : [],
    ),
  ]);
}

export const listBundles = async (account: Account) =>
  account.dispatch(bundlesListed(await account.storage.acknowledged.list()));

/** Polls do this for the open project. A finished job may never be opened again. */
export async function showReceipts(account: Account, databaseId: string) {
  const { receiptsShownMs, services } = account;
  for (const { id: projectId } of account.getState().projects.projects) {
    if (Math.abs(services.now() - (receiptsShownMs.get(projectId) ?? 0)) < SHOW_RECEIPTS_EVERY_MS) continue;
    const lastReceipt = selectLastReceipt(account.getState(), projectId);
    if (lastReceipt) await sendActions(account.api, { projectId, databaseId, lastReceipt }, []);
    receiptsShownMs.set(projectId, services.now());
  }
}

/** Queues answered changes again in their old places, which their ids and receipts make safe. */
export const resendAnswered = (account: Account, mayBeLost: (origin: Origin) => boolean) =>
  queueStep(account, async (changes) => {
    const { acknowledged } = account.storage;
    const requeued = (change: SavedChange) => ({ ...change, ...backToWaiting });
    if (account.services.otherTabs) await listBundles(account);
    const bundles = account.getState().queue.bundles.filter(mayBeLost);
    const unpacked = (await Promise.all(bundles.map((bundle) => acknowledged.read(bundle)))).flat();

    const lost = new Map(unpacked.map((change) => [idOf(change), change]));
    for (const change of changes) {
      const { projectId, outcome } = change;
      if (isAnswered(change) && outcome && mayBeLost({ ...outcome, projectId }))
        lost.set(idOf(change), change);
      else lost.delete(idOf(change));
    }
    const isKept = await putChanges(account, [...lost.values()].map(requeued));
    if (bundles.length === 0) return;
    await acknowledged.putAside(bundles, isKept);
    await listBundles(account);
  });

/** Packs a project's applied changes away. `polled` were in the queue before the poll that has just ended. */
export async function packApplied(account: Account, projectId: string, polled: readonly SavedChange[]) {
  const copy = selectCopy(account.getState(), projectId);
  const canPack = (change: SavedChange) =>
    change.projectId === projectId &&
    change.state === 'applied' &&
    change.outcome?.databaseId === copy?.databaseId &&
    !wentToOwner(change);
  const shown = polled.filter(canPack);
  const isDue = (change: SavedChange) => !isAction(change) || ageOf(account, change) > DAY_MS;
  if (!copy || (shown.length < BUNDLE_SIZE && !shown.some(isDue))) return;
  // Until the cache holds them, a launch with no signal draws them from the queue.
  if (await account.storage.cache.differsFrom(projectId, copy)) return;

  const ids = new Set(shown.map(idOf));
  await queueStep(account, async (changes) => {
    const chosen = changes.filter((change) => ids.has(idOf(change)) && canPack(change));
    const actions: SavedChange[] = chosen.filter(isAction);
    const groups = chosen.filter((change) => !isAction(change)).map((act) => [act]);
    while (actions.length > 0) groups.push(actions.splice(0, 2 * BUNDLE_SIZE));
    const packed: SavedChange[] = [];
    for (const group of groups) if (await account.storage.acknowledged.add(group)) packed.push(...group);
    await listBundles(account);
    await removeChanges(account, packed.map(idOf));
  });
}

/** Forgets what needs nothing more of its author, once it is 30 days old or its project has been deleted. */
export const forgetSettled = (account: Account) =>
  queueStep(account, async (changes) => {
    const { projects, queue } = account.getState();
    const isDeleted = (projectId: string) =>
      projects.deletedProjects.some(({ id }) => id === projectId) ||
      (projects.exits[projectId] === 'deleted' && !selectProject({ projects }, projectId));
    const decided = refusedGroups(changes).filter((group) => group.at(-1)?.decision);
    const applied = changes.filter(({ state }) => state === 'applied').map((change) => [change]);
    const old = [...decided, ...applied].filter((group) =>
      group.every((change) => isDeleted(change.projectId) || ageOf(account, change) > KEEP_MS),
    );
    const answered = new Set(changes.flatMap(({ neverSent, replaces = [] }) => (neverSent ? [] : replaces)));
    await removeChanges(account, [
      ...old.flat().map(idOf),
      ...changes.map(idOf).filter((id) => answered.has(id)),
    ]);

    const bundles = queue.bundles.filter(
      ({ projectId, answeredMs }) => isDeleted(projectId) || ageAt(account, answeredMs) > KEEP_MS,
    );
    if (bundles.length === 0) return;
    await account.storage.acknowledged.remove(bundles);
    await listBundles(account);
  });
