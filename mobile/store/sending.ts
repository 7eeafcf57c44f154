import { Refusal } from '@pestwork/core';
import { toFailure } from '@/services/failure';
import { afterFailure, isCircumstance, nextBatch, sendBatch } from '@/services/sync/batches';
import { isAction } from '@/services/sync/chains';
import { WRONG_CLOCK_MS } from '@/services/sync/server-clock';
import { succeeds } from '@/storage/key-value';
import { idOf, type SavedChange } from '@/storage/saved-change';
import { forgetSettled, listBundles, packApplied } from './acknowledged';
import { inBackground, type Account, type AppState } from './context';
import { learnDecisions } from './decisions';
import { isHeld } from './holds';
import { hasFreshContact } from './link';
import { pull } from './parcels';
import { sendSharingOff } from './profile';
import { strand } from './projects';
import { queueStep, revise } from './queue-steps';
import {
  noteReceipts,
  requeueLostWork,
  selectHasLostWork,
  selectLastReceipt,
  showReceipts,
} from './restores';
import { sendingEnded } from './slices/link';
import { changesPut } from './slices/queue';

/** New changes may build on what a restore has lost, so that goes first. */
function selectNextBatch(state: AppState) {
  const { changes } = state.queue;
  const due = selectHasLostWork(state) ? changes.filter(({ outcome }) => outcome) : changes;
  return nextBatch(due, (change) => isHeld(state, change));
}

/** A tap cannot lie ahead of the server: the phone's slow clock had been put right, and its own time is true. */
async function correctTimes(account: Account) {
  const state = account.getState();
  const isAhead = (time: string) =>
    Date.parse(time) - Date.parse(state.link.lastSyncedAt ?? '') > WRONG_CLOCK_MS;
  const corrected = selectNextBatch(state).flatMap(({ phoneTime, ...change }) =>
    change.neverSent && phoneTime && isAhead(change.payload.clientTime)
      ? { ...change, payload: { ...change.payload, clientTime: phoneTime } }
      : [],
  );
  // A resend must equal the first sending, so a time that cannot be stored is not used.
  if (corrected.length > 0 && (await account.storage.changes.update(corrected)))
    account.dispatch(changesPut(corrected));
}

/** The next batch, which from now on cannot be withdrawn. */
async function takeBatch(account: Account) {
  const ids = await queueStep(account, async () => {
    await correctTimes(account);
    const batch = selectNextBatch(account.getState());
    const firstTime = batch.filter(({ neverSent }) => neverSent);
    if (firstTime.length > 0) {
      await account.storage.changes.markSent(firstTime);
      account.dispatch(changesPut(firstTime.map((change) => ({ ...change, neverSent: false }))));
    }
    return new Set(batch.map(idOf));
  });
  // Another tab may have withdrawn one of them before it could see that they are taken.
  await account.services.otherTabs?.catchUp();
  return queueStep(account, (changes) =>
    changes.filter((change) => change.state === 'waiting' && ids.has(idOf(change))),
  );
}

async function send(account: Account, batch: readonly SavedChange[], databaseId: string) {
  const projectId = batch[0]?.projectId;
  if (!projectId) return;
  const lastReceipt = selectLastReceipt(account.getState(), projectId);
  try {
    const outcomes = await sendBatch(account.api, { projectId, databaseId, lastReceipt }, batch);
    const receipts = [...outcomes.values()].flatMap(({ receipt }) => receipt ?? []);
    await noteReceipts(account, projectId, receipts, batch.every(isAction) ? lastReceipt : undefined);
    await revise(account, (change) => {
      const outcome = outcomes.get(idOf(change));
      return outcome && { state: outcome.refusal ? 'refused' : 'applied', outcome };
    });
  } catch (error) {
    if (error instanceof Refusal && error.code === 'not_member') return strand(account, projectId);
    if (isCircumstance(error) || !account.isOpen()) throw error;
    // It counts against the changes only if the server is otherwise well.
    await account.api.checkHealth({});
    const ids = new Set(batch.map(idOf));
    await revise(
      account,
      (change) => change.state === 'waiting' && ids.has(idOf(change)) && afterFailure(change, batch.length),
    );
    throw error;
  }
  account.sender.noteProgress();
  account.receiptsShownMs.set(projectId, account.services.now());
  if (account.getState().parcels[projectId]) inBackground(pull(account, projectId));
  else await succeeds(packApplied(account, projectId, account.getState().queue.changes));
}

async function sendWaiting(account: Account) {
  for (;;) {
    // Asking first keeps a change withdrawable while there is no signal.
    const state = account.getState();
    const mustAsk = !state.link.reachable || (!hasFreshContact(account) && selectNextBatch(state).length > 0);
    if (mustAsk) await account.api.checkHealth({});
    await sendSharingOff(account);

    const { databaseId } = account.getState().link;
    if (databaseId === null) return;
    if (account.services.otherTabs) await queueStep(account, () => listBundles(account));
    if (selectNextBatch(account.getState()).length === 0) {
      if (!selectHasLostWork(account.getState())) return;
      await requeueLostWork(account);
    } else if (mustAsk || hasFreshContact(account)) await send(account, await takeBatch(account), databaseId);
  }
}

/** One run of the account's sender. It rejects when the queue has to wait. */
export async function drainQueue(account: Account) {
  // Reading the clock often tells its being set from the phone's sleeping.
  account.clock.now();
  try {
    await sendWaiting(account);
    account.dispatch(sendingEnded(null));
  } catch (error) {
    account.dispatch(sendingEnded(toFailure(error)));
    throw error;
  }

  const { databaseId } = account.getState().link;
  if (databaseId === null) return;
  await succeeds(forgetSettled(account));
  await showReceipts(account, databaseId);
  await learnDecisions(account);
}
