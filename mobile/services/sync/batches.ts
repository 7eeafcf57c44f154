import { limits, workStateOf, type RefusalCode, type ServerStamp, Refusal } from '@pestwork/core';
import { idOf, type OwnerAct, type SavedChange } from '@/storage/saved-change';
import type { ApiClient } from '../api/api-client';
import { isAction, withFollowers } from './chains';

// A change that keeps failing travels in ever smaller company, so that it is flagged alone.
const BATCH_SIZE_BY_ATTEMPTS = [limits.changesPerBatch, 25, 5, 1, 1];
const MOST_ATTEMPTS = BATCH_SIZE_BY_ATTEMPTS.length;

function takeWhile<T>(items: readonly T[], isTaken: (item: T) => boolean) {
  const end = items.findIndex((item) => !isTaken(item));
  return end < 0 ? items : items.slice(0, end);
}

/** The next changes to send: in tap order, of one project, and none from behind a held or flagged change. */
export function nextBatch(changes: readonly SavedChange[], isHeld: (change: SavedChange) => boolean) {
  const stuck = new Set(withFollowers(changes, ({ state }) => state === 'flagged' || state === 'stranded'));
  const waiting = changes.filter((change) => change.state === 'waiting' && !stuck.has(change));
  const ready = takeWhile(waiting, (change) => !isHeld(change));
  const [first] = ready;
  if (!first || !isAction(first)) return ready.slice(0, 1);
  const ofProject = ready.filter(({ projectId }) => projectId === first.projectId);
  return takeWhile(ofProject, isAction).slice(0, BATCH_SIZE_BY_ATTEMPTS[first.attempts] ?? 1);
}

/** Only a change that failed alone is known to be the one at fault. */
export function afterFailure({ attempts: before }: SavedChange, batchSize: number): Partial<SavedChange> {
  const attempts = batchSize === 1 ? before + 1 : Math.min(before + 1, MOST_ATTEMPTS - 1);
  return { attempts, state: attempts >= MOST_ATTEMPTS ? 'flagged' : 'waiting' };
}

export interface Destination {
  projectId: string;
  /** The database that this phone knows, and its latest proof of a write there. */
  databaseId: string;
  lastReceipt: string | undefined;
}

type Outcome = NonNullable<SavedChange['outcome']>;

export const outcomeOf = ({ databaseId, serverTime }: ServerStamp, receipt?: string | null): Outcome => ({
  refusal: null,
  work: null,
  databaseId,
  at: serverTime,
  receipt: receipt ?? undefined,
});

/** Each outcome by its action's id. A restored database gives none, until what it lost is first in the queue. */
export async function sendActions(
  api: ApiClient,
  { projectId, ...known }: Destination,
  batch: readonly SavedChange[],
) {
  const changes = batch.filter(isAction).map(({ payload, parcelCode, parcelAddress, outcome }) => ({
    ...payload,
    parcelCode,
    parcelAddress,
    receipt: outcome?.receipt,
  }));
  const reply = await api.sendChanges({ projectId, body: { ...known, changes } });
  if (reply.databaseId === known.databaseId && reply.outcomes.length !== batch.length) {
    throw new Error('The server left changes unanswered.');
  }
  return new Map(
    reply.outcomes.map(({ actionId, refusal, parcel }): [string, Outcome] => [
      actionId,
      { ...outcomeOf(reply, reply.receipts?.[actionId]), refusal, work: parcel && workStateOf(parcel) },
    ]),
  );
}

async function repeatAct(api: ApiClient, projectId: string, act: OwnerAct, receipt: string | undefined) {
  switch (act.kind) {
    case 'correction': {
      const reply = await api.correctRecord({ projectId, body: { ...act.body, receipt } });
      // One that came back on only some of its parcels stays in front of the owner.
      if (reply.corrected < act.body.parcels.length) throw new Refusal('stale_version');
      return outcomeOf(reply, reply.receipt);
    }
    case 'ruling':
      return outcomeOf(await api.repeatRuling({ projectId, body: act.body }));
  }
}

/** These, and any request to wait, say nothing about what was sent. */
const circumstances: RefusalCode[] = ['not_signed_in', 'not_member', 'storage_unavailable'];
export const isCircumstance = (error: unknown) =>
  error instanceof Refusal && (error.status === 429 || circumstances.includes(error.code));

export async function sendBatch(api: ApiClient, to: Destination, batch: readonly SavedChange[]) {
  const [first] = batch;
  if (!first?.outcome || 'parcelId' in first.payload) return sendActions(api, to, batch);
  const lost = first.outcome;
  const outcome = await repeatAct(api, to.projectId, first.payload, lost.receipt).catch((error: unknown) => {
    if (!(error instanceof Refusal) || error.status >= 500 || isCircumstance(error)) throw error;
    return { ...lost, refusal: error.code, databaseId: to.databaseId, receipt: undefined };
  });
  return new Map<string, Outcome>([[idOf(first), outcome]]);
}
