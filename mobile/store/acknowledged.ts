import { DAY_MS } from '@pestwork/core';
import { isAction, refusedGroups, wentToOwner } from '@/services/sync/chains';
import { idOf, type SavedChange } from '@/storage/saved-change';
import type { Account } from './context';
import { queueStep, removeChanges } from './queue-steps';
import { selectCopy } from './slices/parcels';
import { selectProject } from './slices/projects';
import { bundlesListed } from './slices/queue';

const KEEP_MS = 30 * DAY_MS;
const BUNDLE_SIZE = 50;

/** By the server's last word. A phone's clock that has just been set must not make work look old. */
const ageAt = (account: Account, answeredMs: number) =>
  Date.parse(account.getState().link.lastSyncedAt ?? '') - answeredMs;
const ageOf = (account: Account, { outcome }: SavedChange) => ageAt(account, Date.parse(outcome?.at ?? ''));

export const listBundles = async (account: Account) =>
  account.dispatch(bundlesListed(await account.storage.acknowledged.list()));

/** Packs a project's applied changes away. If its parcels are loaded, pass only those older than the last poll. */
export async function packApplied(account: Account, projectId: string, candidates: readonly SavedChange[]) {
  const copy = selectCopy(account.getState(), projectId);
  const { databaseId } = copy ?? account.getState().link;
  const canPack = (change: SavedChange) =>
    change.projectId === projectId &&
    change.state === 'applied' &&
    change.outcome?.databaseId === databaseId &&
    !wentToOwner(change);
  const shown = candidates.filter(canPack);
  const isDue = (change: SavedChange) => !isAction(change) || ageOf(account, change) > DAY_MS;
  if (shown.length < BUNDLE_SIZE && !shown.some(isDue)) return;
  // Until the cache holds them, a launch with no signal draws them from the queue.
  const cached = await account.storage.cache.readHeader(projectId);
  if (cached && (copy ? cached.cursor !== copy.cursor : cached.databaseId === databaseId)) return;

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
