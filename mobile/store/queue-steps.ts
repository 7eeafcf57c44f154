import type { NewChange } from '@/services/sync/plan-changes';
import { idOf, type SavedChange } from '@/storage/saved-change';
import type { Account, AppState } from './context';
import { hold, OTHER_TABS_WAIT_MS } from './holds';
import { changesPut, changesRemoved, damageFound, selectChanges } from './slices/queue';

export const backToWaiting = { state: 'waiting', attempts: 0 } as const;

/** Takes in what an earlier launch or another tab has stored. Call it in the queue's turn. */
export async function readQueue(account: Account) {
  const { written, unreadable, removedIds, isNeverSent } = await account.storage.changes.readNews();
  const { queue } = account.getState();
  const known = new Map(queue.changes.map((change) => [idOf(change), change]));
  const put = new Map<string, SavedChange>();

  for (const change of queue.changes) {
    if (change.neverSent && !isNeverSent(change)) put.set(idOf(change), { ...change, neverSent: false });
  }
  for (const stored of written) {
    const mine = known.get(idOf(stored));
    const change = { ...stored, neverSent: isNeverSent(stored) && (mine?.neverSent ?? true) };
    if (!mine && change.neverSent) hold(account, change, OTHER_TABS_WAIT_MS);
    put.set(idOf(change), change);
  }
  for (const id of removedIds) put.delete(id);

  if (put.size > 0) account.dispatch(changesPut([...put.values()]));
  if (removedIds.length > 0) account.dispatch(changesRemoved(removedIds));
  const lost = unreadable.filter(
    ({ id }) => !known.has(id) && !queue.unreadable.some((each) => each.id === id),
  );
  if (lost.length > 0) account.dispatch(damageFound(lost));
}

/** An answer that a full phone could not store is needed after a restore, so it is written once there is room. */
async function storeWhatIsBehind(account: Account) {
  const { changes: store } = account.storage;
  const behind = selectChanges(account.getState()).filter((change) => store.behindIds.has(idOf(change)));
  store.behindIds.clear();
  if (behind.length > 0) await store.update(behind);
}

/** Every step on the queue takes its turn, starts from what all tabs have stored, and writes before it shows. */
export const queueStep = <Result>(
  account: Account,
  step: (changes: readonly SavedChange[]) => Result | Promise<Result>,
) =>
  account.queueTurn(async () => {
    if (account.services.otherTabs) await readQueue(account);
    if (account.storage.changes.behindIds.size > 0) await storeWhatIsBehind(account);
    return step(selectChanges(account.getState()));
  });

export const nextSequence = ({ queue }: AppState) =>
  1 + Math.max(queue.changes.at(-1)?.sequence ?? 0, ...queue.bundles.map(({ lastSequence }) => lastSequence));

type TapFields = Pick<SavedChange, 'tapId' | 'heldUntilMs' | 'phoneTime'>;

/** Within a step. Rejects, with nothing saved, if the changes could not be stored. */
export async function addChanges(account: Account, planned: readonly NewChange[], tap: TapFields) {
  const first = nextSequence(account.getState());
  const added = planned.map((change, at): SavedChange => ({
    ...change,
    ...tap,
    ...backToWaiting,
    sequence: first + at,
    neverSent: true,
  }));
  if (!added[0]) return;
  await account.storage.changes.add(added);
  hold(account, added[0]);
  account.dispatch(changesPut(added));
}

/** Within a step. Answers whether the new states are stored too. */
export async function putChanges(account: Account, changes: readonly SavedChange[]) {
  if (changes.length === 0) return true;
  const isKept = await account.storage.changes.update(changes);
  account.dispatch(changesPut(changes));
  return isKept;
}

/** Within a step. Rejects if the phone will not let go of them. */
export async function removeChanges(account: Account, ids: readonly string[]) {
  if (ids.length === 0) return;
  await account.storage.changes.remove(ids);
  account.dispatch(changesRemoved(ids));
}

/** A step that gives new fields to the changes for which `revision` has some. */
export const revise = (
  account: Account,
  revision: (change: SavedChange) => Partial<SavedChange> | false | undefined,
) =>
  queueStep(account, (changes) =>
    putChanges(
      account,
      changes.flatMap((change) => {
        const fields = revision(change);
        return fields ? { ...change, ...fields } : [];
      }),
    ),
  );
