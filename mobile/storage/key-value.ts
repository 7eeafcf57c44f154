export type Entry = [key: string, text: string];

/** The part of AsyncStorage that we use. A call that fails may have done part of its work. */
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

export const keysUnder = async (store: KeyValueStore, ...prefixes: string[]) =>
  (await store.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));

/** Leaves out what is absent or erased. */
export async function readEntries(store: KeyValueStore, keys: readonly string[]): Promise<Entry[]> {
  const found = keys.length > 0 ? await store.multiGet(keys) : [];
  return found.filter((entry): entry is Entry => !!entry[1]);
}

/** A store that refuses to remove a key may still empty it, and an empty text reads as none. */
export async function erase(store: KeyValueStore, keys: readonly string[]) {
  if (keys.length === 0) return;
  await store
    .multiRemove(keys)
    .catch(() => store.multiSet(keys.map((key) => [key, ''])))
    .catch((cause: unknown) => {
      throw new StorageFailure(cause);
    });
}

/** For a write that is allowed to fail. */
export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
