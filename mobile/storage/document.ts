import { erase, readEntries, succeeds, type Entry, type KeyValueStore } from './key-value';
import { decode, encode, type StoredKind } from './stored-value';

/** One small value that can be fetched or chosen again, so a full phone or a damaged text may lose it. */
export function storedDocument<T>(
  store: KeyValueStore,
  key: string,
  kind: StoredKind<T>,
  save = (entries: Entry[]) => succeeds(store.multiSet(entries)),
) {
  let seen: string | undefined;
  return {
    /** Undefined unless an earlier launch or another tab has written something new. */
    async readNews() {
      const [entry] = await readEntries(store, [key]).catch(() => []);
      if (entry?.[1] === seen) return undefined;
      seen = entry?.[1];
      return decode(kind, seen);
    },

    /** Answers whether it is kept. */
    async write(value: T) {
      const text = encode(value);
      const isKept = await save([[key, text]]).catch(() => false);
      if (isKept) seen = text;
      return isKept;
    },

    remove: () => erase(store, [key]),
  };
}
