import { Refusal } from '@pestwork/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { callByName, clientFrom } from '@/services/api/api-client';
import type { AppServices, Wake } from '@/services/app-services';
import { RetryLoop } from '@/services/sync/retry-loop';
import { ServerClock } from '@/services/sync/server-clock';
import { singleFlights } from '@/services/sync/single-flight';
import { openAccountStorage } from '@/storage/account-storage';
import { Room } from '@/storage/room';
import type { Session } from '@/storage/session-vault';
import { listBundles } from './acknowledged';
import { inBackground, type Account, type AppState } from './context';
import { sendNow } from './holds';
import { readLink, watchRequest } from './link';
import { readCache } from './parcels';
import { readPreferences } from './preferences';
import { closeProject, readProjects } from './projects';
import { selectSyncLists } from './queue-lists';
import { readQueue } from './queue-steps';
import { readReceiptsToShow } from './restores';
import { drainQueue } from './sending';
import { serverMissed } from './slices/link';
import { cachePushedOut } from './slices/parcels';

interface Host {
  services: AppServices;
  dispatch: (action: UnknownAction) => unknown;
  getState: () => AppState;
  onTokenRefused: (refusal: Refusal) => Promise<void>;
}

function wake(account: Account, cause: Wake) {
  if (cause === 'network_lost') account.dispatch(serverMissed());
  void (cause === 'background' ? sendNow(account) : account.sender.run());
}

export function createAccount({ token, user }: Session, host: Host): Account {
  const { services } = host;
  const client = services.connect({ token });
  let isOpen = true;

  const room = new Room(
    services.keyValue,
    user.id,
    () => Date.parse(host.getState().link.lastSyncedAt ?? ''),
    (projectId) => account.dispatch(cachePushedOut(projectId)),
  );

  async function followRefusal(refusal: Refusal, projectId: unknown) {
    if (refusal.code === 'not_signed_in') await host.onTokenRefused(refusal);
    if (refusal.code === 'not_member' && typeof projectId === 'string') {
      await account.singleFlight(`closing ${projectId}`, () => closeProject(account, projectId));
    }
  }

  const account: Account = {
    userId: user.id,
    token,
    services,
    api: clientFrom((name, call) =>
      watchRequest(account, () => callByName(client, name, call)).catch(async (error: unknown) => {
        if (error instanceof Refusal) await followRefusal(error, call.projectId).catch(() => undefined);
        throw error;
      }),
    ),
    clock: new ServerClock(services, (memory) => void (isOpen && account.storage.link.write(memory))),
    storage: openAccountStorage(room, services.secrets),
    sender: new RetryLoop(() => drainQueue(account), services),
    queueTurn: pLimit(1),
    profileTurn: pLimit(1),
    singleFlight: singleFlights(),
    holdTimers: new Map(),
    receiptsShownMs: new Map(),
    isOpen: () => isOpen,
    dispatch(action) {
      if (isOpen) host.dispatch(action);
    },
    getState() {
      if (!isOpen) throw new Refusal('not_signed_in');
      return host.getState();
    },
    close() {
      isOpen = false;
      stopWatching();
      account.sender.stop();
      for (const cancel of account.holdTimers.values()) cancel();
    },
  };
  const stopWatching = services.watchWakes((cause) => wake(account, cause));
  return account;
}

/** Takes in all that an earlier launch or another tab has stored. It waits for no network. */
export async function readStored(account: Account) {
  await Promise.all([
    readPreferences(account),
    readLink(account),
    readProjects(account),
    listBundles(account),
    readReceiptsToShow(account),
  ]);
  // Another tab takes applied changes out of the queue once its cache has them, so the caches come first.
  const { parcels } = account.getState();
  for (const projectId of Object.keys(parcels)) if (parcels[projectId]) await readCache(account, projectId);
  await account.queueTurn(() => readQueue(account));

  // The projects list and Sync status show these parcels with the changes that wait on them.
  const listed = Object.values(selectSyncLists(account.getState())).flat();
  for (const projectId of new Set(listed.map((item) => item.projectId))) {
    if (!parcels[projectId])
      inBackground(account.services.afterPaint().then(() => readCache(account, projectId)));
  }
}
