import { readAll, tryWrite, type KeyValueStore } from './key-value';

/** One small JSON value that can be fetched or chosen again, so a full phone may fail to keep it. */
export interface StoredDocument<T> {
  read(): Promise<T | undefined>;
  write(value: T): Promise<boolean>;
  remove(): Promise<void>;
}

export const storedDocument = <T>(store: KeyValueStore, key: string): StoredDocument<T> => ({
  read: async () => (await readAll<T>(store, [key]))[0],
  write: (value) => tryWrite(store, [[key, JSON.stringify(value)]]),
  remove: () => store.multiRemove([key]),
});
