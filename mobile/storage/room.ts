import { DAY_MS, groupBy } from '@pestwork/core';
import pLimit from 'p-limit';
import { erase, keysUnder, readEntries, succeeds, type Entry, type KeyValueStore } from './key-value';
import { BUNDLE_ROOT, CACHE_ROOT, headerKey, readBundleKey, readCacheKey } from './keys';
import { headerKind } from './parcel-rows';
import { decode } from './stored-value';

/** On a full phone, a write pushes out whatever is worth less. */
export const worth = { othersCache: 0, oldWork: 1, cache: 2, recentWork: 3, openProject: 4, unsentWork: 5 };

const RECENT_MS = 7 * DAY_MS;
const ENTRIES_AT_A_TIME = 8;

/** Something that the server also has. */
interface Spare {
  keys: string[];
  worth: number;
  changedMs: number;
  /** Set for a cache of this account's. */
  projectId?: string;
}

const sizeOf = (entries: readonly Entry[]) =>
  entries.reduce((sum, [key, text]) => sum + key.length + text.length, 0);

/** Shares the phone's limited storage between the queue, acknowledged work and the caches. */
export class Room {
  openProjectId: string | null = null;

  /** Caches are read, written and pushed out one at a time. */
  readonly inTurn = pLimit(1);

  constructor(
    readonly store: KeyValueStore,
    readonly userId: string,
    private readonly now: () => number,
    private readonly onCacheDropped: (projectId: string) => void,
  ) {}

  worthOfCache = (projectId: string) => (projectId === this.openProjectId ? worth.openProject : worth.cache);

  /** False if it does not fit; some of the entries may be written then. */
  async write(entries: Entry[], itsWorth: number) {
    return (await this.fits(entries)) || this.inTurn(() => this.squeezeIn(entries, itsWorth));
  }

  /** `write`, for a caller that has the turn. */
  async squeezeIn(entries: Entry[], itsWorth: number) {
    let rest = entries;
    while (rest.length > 0 && (await this.fits(rest.slice(0, ENTRIES_AT_A_TIME)))) {
      rest = rest.slice(ENTRIES_AT_A_TIME);
    }
    if (rest.length === 0) return true;

    const spares = (await this.listSpares()).filter((spare) => spare.worth < itsWorth);
    const sizes = await Promise.all(spares.map(({ keys }) => this.storedSize(keys)));
    let lacking = sizeOf(rest) - (await this.storedSize(rest.map(([key]) => key)));
    // What will not fit anyway must not cost the others their place.
    if (sizes.reduce((sum, size) => sum + size, 0) < lacking) return false;

    for (const [at, { keys, projectId }] of spares.entries()) {
      if (!(await succeeds(erase(this.store, keys)))) return false;
      if (projectId) this.onCacheDropped(projectId);
      lacking -= sizes[at] ?? 0;
      if (lacking <= 0 && (await this.fits(rest))) return true;
    }
    return false;
  }

  /** The least valuable first, and of those the longest unchanged. */
  private async listSpares() {
    const caches = groupBy(await keysUnder(this.store, CACHE_ROOT), (key) => readCacheKey(key).folder);
    const headers = new Map(await readEntries(this.store, [...caches.keys()].map(headerKey)));
    const spares = [...caches].map(([folder, keys]): Spare => {
      const { userId, projectId } = readCacheKey(folder);
      const changedMs = Date.parse(decode(headerKind, headers.get(headerKey(folder)))?.pulledAt ?? '') || 0;
      return userId === this.userId
        ? { keys, changedMs, worth: this.worthOfCache(projectId), projectId }
        : { keys, changedMs, worth: worth.othersCache };
    });
    for (const key of await keysUnder(this.store, BUNDLE_ROOT)) {
      const changedMs = readBundleKey(key).answeredMs;
      const isOld = this.now() - changedMs > RECENT_MS;
      spares.push({ keys: [key], changedMs, worth: isOld ? worth.oldWork : worth.recentWork });
    }
    return spares.sort((a, b) => a.worth - b.worth || a.changedMs - b.changedMs);
  }

  private fits = (entries: Entry[]) => succeeds(this.store.multiSet(entries));
  private storedSize = async (keys: string[]) => sizeOf(await readEntries(this.store, keys));
}
