import { correctionSchema, type EndpointName, type ServerStamp } from '@pestwork/core';
import type { ApiCall, ApiReply } from '@/services/api/api-client';
import { outcomeOf } from '@/services/sync/batches';
import { succeeds } from '@/storage/key-value';
import type { OwnerAct } from '@/storage/saved-change';
import { listBundles } from './acknowledged';
import type { Account } from './context';
import { selectParcelView } from './parcels';
import { nextSequence, queueStep } from './queue-steps';
import { noteReceipts } from './restores';
import { selectProject } from './slices/projects';

const keep = (
  account: Account,
  projectId: string,
  payload: OwnerAct,
  stamp: ServerStamp,
  receipt: string | null,
) =>
  queueStep(account, async () => {
    await noteReceipts(account, projectId, receipt ? [receipt] : []);
    const state = account.getState();
    const projectName = selectProject(state, projectId)?.name ?? '';
    const [sequence, outcome] = [nextSequence(state), outcomeOf(stamp, receipt)];
    await account.storage.acknowledged.add([
      { parcelAddress: null, parcelCode: '', projectName, projectId, payload, sequence, outcome },
    ]);
    await listBundles(account);
  });

type Keeper<Name extends EndpointName> = (
  account: Account,
  call: ApiCall<Name>,
  reply: ApiReply<Name>,
) => Promise<void>;

const keepers: { [Name in EndpointName]?: Keeper<Name> } = {
  async correctRecord(account, { projectId, body: sent }, reply) {
    const view = selectParcelView(account.getState(), projectId);
    const parcels = sent.parcels.map((parcel) => ({ ...parcel, code: view?.find(parcel.id)?.code }));
    const body = correctionSchema.parse({ ...sent, parcels });
    const act = {
      kind: 'correction',
      actionId: body.requestId,
      clientTime: reply.correctedAt,
      body,
    } as const;
    await keep(account, projectId, act, reply, reply.receipt);
  },

  async decide(account, { projectId }, { ruling: body, ...reply }) {
    const act = { kind: 'ruling', actionId: body.requestId, clientTime: reply.serverTime, body } as const;
    if (body.actionIds.length > 0) await keep(account, projectId, act, reply, body.receipt);
  },
};

/** Keeps a correction or a decision like an applied change, so that it too comes back after a restore. */
export async function keepIfOwnerAct<Name extends EndpointName>(
  account: Account,
  name: Name,
  call: ApiCall<Name>,
  reply: ApiReply<Name>,
) {
  const keeper: Keeper<Name> | undefined = keepers[name];
  if (keeper) await succeeds(keeper(account, call, reply));
}
