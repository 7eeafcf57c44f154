import { AcknowledgedWork } from './acknowledged-work';
import { ChangeStore } from './change-store';
import { storedDocument } from './document';
import { linkKind, preferencesKind, projectsKind, receiptsKind } from './document-kinds';
import { erase, keysUnder } from './key-value';
import { accountRoot, bundleRoot, sentThroughKey } from './keys';
import { ParcelCache } from './parcel-cache';
import { worth, type Room } from './room';
import type { SecretStore } from './session-vault';
import type { StoredKind } from './stored-value';

/** All that one account keeps on the phone. */
export function openAccountStorage(room: Room, secrets: SecretStore) {
  const { store, userId } = room;
  const document = <T>(kind: StoredKind<T>) =>
    storedDocument(store, accountRoot(userId) + kind.name, kind, (entries) =>
      room.write(entries, worth.cache),
    );
  const cache = new ParcelCache(room);
  const projects = document(projectsKind);

  /** Removes what the server can give again, and leaves the queue. */
  async function forgetCopies() {
    await cache.keepOnly([]);
    await projects.remove();
  }

  return {
    room,
    cache,
    projects,
    changes: new ChangeStore(room, secrets),
    acknowledged: new AcknowledgedWork(room),
    link: document(linkKind),
    preferences: document(preferencesKind),
    receiptsToShow: document(receiptsKind),
    forgetCopies,
    async forgetEverything() {
      await forgetCopies();
      await erase(store, await keysUnder(store, accountRoot(userId), bundleRoot(userId)));
      await secrets.deleteItemAsync(sentThroughKey(userId));
    },
  };
}

export type AccountStorage = ReturnType<typeof openAccountStorage>;
