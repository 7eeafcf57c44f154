export type Entry = [key: string, value: string];

/** The part of AsyncStorage that we use. A `multiSet` that fails may have written some entries. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: Entry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export class StorageFailure extends Error {
  constructor(cause: unknown) {
    super('The phone could not save this.', { cause });
  }
}

/** The number is the storage format. A later format moves these keys over before it reads anything. */
export const KEY_ROOT = 'pestwork/1/';

export const accountRoot = (userId: string) => `${KEY_ROOT}account/${userId}/`;

export const keysUnder = async (store: KeyValueStore, prefix: string) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readAll<T>(store: KeyValueStore, keys: readonly string[]): Promise<T[]> {
  if (keys.length === 0) return [];
  const entries = await store.multiGet(keys);
  return entries.flatMap(([, value]) => (value === null ? [] : [JSON.parse(value) as T]));
}

export async function removeAll(store: KeyValueStore, keys: readonly string[]) {
  if (keys.length > 0) await store.multiRemove(keys);
}

export const removeUnder = async (store: KeyValueStore, prefix: string) =>
  removeAll(store, await keysUnder(store, prefix));

/** Whether the write went through. */
export const tryWrite = (store: KeyValueStore, entries: Entry[]) =>
  store.multiSet(entries).then(
    () => true,
    () => false,
  );
