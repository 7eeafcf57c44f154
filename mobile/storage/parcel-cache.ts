import { groupBy, type Parcel } from '@pestwork/core';
import { createTurns } from './in-turn';
import {
  KEY_ROOT,
  keysUnder,
  readAll,
  removeAll,
  removeUnder,
  tryWrite,
  type Entry,
  type KeyValueStore,
} from './key-value';
import { fromRow, toRow, type ParcelRow } from './parcel-rows';

/** A project's parcels as the server last gave them. */
export interface ServerCopy {
  parcels: readonly Parcel[];
  cursor: string;
  databaseId: string;
  pulledAt: string;
}

interface Header extends Omit<ServerCopy, 'parcels'> {
  chunks: number[];
}

const CACHE_ROOT = `${KEY_ROOT}parcels/`;

// At 20,000 parcels a chunk is about 150 KB, far below Android's 2 MB an entry.
const CHUNK_COUNT = 64;

const chunkOf = (id: string) =>
  (id.charCodeAt(id.length - 1) * 31 + id.charCodeAt(id.length - 2) * 7 + id.charCodeAt(id.length - 3)) %
    CHUNK_COUNT || 0;

const folderOf = (key: string) => key.slice(0, key.lastIndexOf('/') + 1);
const headerKey = (folder: string) => `${folder}header`;
const sizeOf = (entries: readonly (readonly [string, string | null])[]) =>
  entries.reduce((sum, [, value]) => sum + (value?.length ?? 0), 0);

/**
 * The header, which holds the cursor, is written last and removed first. So whenever the app is
 * killed, the cache is either absent or no older than its cursor.
 */
export class ParcelCache {
  /** The project on screen: it may push others out, and is pushed out last. */
  currentProjectId: string | null = null;

  private readonly root: string;
  private readonly inTurn = createTurns();

  constructor(
    private readonly store: KeyValueStore,
    userId: string,
    private readonly onEvicted: (projectId: string) => void,
  ) {
    this.root = `${CACHE_ROOT}${userId}/`;
  }

  read(projectId: string): Promise<ServerCopy | null> {
    return this.inTurn(async () => {
      const folder = this.folder(projectId);
      const [header] = await readAll<Header>(this.store, [headerKey(folder)]);
      if (!header) return null;
      const { chunks, ...position } = header;
      const rows = await readAll<ParcelRow[]>(
        this.store,
        chunks.map((chunk) => `${folder}${chunk}`),
      );
      if (rows.length < chunks.length) return null;
      return { ...position, parcels: rows.flat().map((row) => fromRow(row, projectId)) };
    });
  }

  /** Rewrites the chunks that hold `changedIds`, or all without it. Answers whether the project is kept. */
  write(projectId: string, { parcels, ...position }: ServerCopy, changedIds?: readonly string[]) {
    return this.inTurn(async () => {
      const folder = this.folder(projectId);
      const [kept] = await readAll<Header>(this.store, [headerKey(folder)]);
      const changed = kept && changedIds && new Set(changedIds.map(chunkOf));
      if (!changed) await this.removeFolder(folder);

      const chunks = groupBy(parcels, (parcel) => chunkOf(parcel.id));
      const entries = [...(changed ?? chunks.keys())].map((chunk): Entry => [
        `${folder}${chunk}`,
        JSON.stringify((chunks.get(chunk) ?? []).map(toRow)),
      ]);
      entries.push([
        headerKey(folder),
        JSON.stringify({ ...position, chunks: [...chunks.keys()] } satisfies Header),
      ]);

      const written = await this.writeInOrder(entries, projectId === this.currentProjectId);
      if (!written) await this.removeFolder(folder);
      return written;
    });
  }

  remove(projectId: string) {
    return this.inTurn(() => this.removeFolder(this.folder(projectId)));
  }

  async removeAllBut(projectIds: readonly string[]) {
    const kept = new Set(projectIds.map((id) => this.folder(id)));
    await this.inTurn(async () => {
      for (const folder of new Set((await keysUnder(this.store, this.root)).map(folderOf))) {
        if (!kept.has(folder)) await this.removeFolder(folder);
      }
    });
  }

  /** Drops one project's cache for the queue's sake. False when none is left. */
  evictOne() {
    return this.inTurn(async () => this.evictFirstOf(await keysUnder(this.store, CACHE_ROOT)));
  }

  private async writeInOrder(entries: Entry[], mayEvict: boolean) {
    for (const [at, entry] of entries.entries()) {
      while (!(await tryWrite(this.store, [entry]))) {
        if (!mayEvict) return false;
        const others = (await keysUnder(this.store, CACHE_ROOT)).filter(
          (key) => folderOf(key) !== folderOf(entry[0]),
        );
        // A project that will not fit anyway must not cost the others their offline copies.
        if (others.length === 0 || sizeOf(await this.store.multiGet(others)) < sizeOf(entries.slice(at)))
          return false;
        await this.evictFirstOf(others);
      }
    }
    return true;
  }

  /** Other accounts' go first, then the longest unchanged, and the current project last. */
  private async evictFirstOf(keys: readonly string[]) {
    const ranked = await Promise.all(
      [...new Set(keys.map(folderOf))].map(async (folder) => {
        const [header] = await readAll<Header>(this.store, [headerKey(folder)]);
        const projectId = folder.startsWith(this.root) ? folder.slice(this.root.length, -1) : null;
        const tier = projectId === null ? 0 : projectId === this.currentProjectId ? 2 : 1;
        return { folder, projectId, rank: `${tier}${header?.pulledAt ?? ''}` };
      }),
    );
    const [victim] = ranked.sort((a, b) => (a.rank < b.rank ? -1 : 1));
    if (!victim) return false;
    await this.removeFolder(victim.folder);
    if (victim.projectId) this.onEvicted(victim.projectId);
    return true;
  }

  private async removeFolder(folder: string) {
    await removeAll(this.store, [headerKey(folder)]);
    await removeUnder(this.store, folder);
  }

  private folder = (projectId: string) => `${this.root}${projectId}/`;
}
