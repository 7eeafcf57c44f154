import { groupBy, type Parcel } from '@pestwork/core';
import { erase, keysUnder, readEntries, type Entry } from './key-value';
import { cacheFolder, cacheRoot, headerKey, readCacheKey } from './keys';
import { chunkKind, chunkOf, fromChunk, headerKind, toChunk, type Header } from './parcel-rows';
import type { Room } from './room';
import { decode, encode } from './stored-value';

/** A project's parcels as the server last gave them. */
export interface ServerCopy {
  parcels: readonly Parcel[];
  /** Empty for a cache that a kill or a second tab has left uneven. It can be shown, but not built on. */
  cursor: string;
  databaseId: string;
  pulledAt: string;
}

/** What a poll changed in the copy that had the cursor `after`. */
export interface Delta {
  after: string;
  changedIds: readonly string[];
}

export class ParcelCache {
  /** Each project's header as this tab last read or wrote it. */
  private readonly seen = new Map<string, Header>();

  constructor(private readonly room: Room) {}

  /** The copy that an earlier launch or another tab has stored, or null if there is nothing new. */
  readNews(projectId: string, mine: ServerCopy | null): Promise<ServerCopy | null> {
    return this.room.inTurn(async () => {
      const seen = this.seen.get(projectId);
      const header = await this.readHeader(projectId);
      if (!header || (mine && header.cursor === seen?.cursor)) return null;
      this.seen.set(projectId, header);

      const { stamps, ...position } = header;
      const myStamps = seen && mine?.cursor === seen.cursor ? seen.stamps : {};
      const isSame = (chunk: string) => chunk in stamps && myStamps[chunk] === stamps[chunk];
      const parcels = mine?.parcels.filter(({ id }) => isSame(chunkOf(id))) ?? [];
      const names = Object.keys(stamps).filter((name) => !isSame(name));
      const folder = this.folder(projectId);
      const texts = new Map(
        await readEntries(
          this.room.store,
          names.map((name) => folder + name),
        ),
      );
      for (const name of names) {
        const chunk = decode(chunkKind, texts.get(folder + name));
        if (!chunk) return null;
        if (chunk.stamp !== stamps[name]) position.cursor = '';
        parcels.push(...fromChunk(chunk, projectId));
      }
      return { ...position, parcels };
    });
  }

  /** Answers whether the project is kept. One that is not is tried again at its next full load, not at every poll. */
  write(projectId: string, { parcels, cursor, databaseId, pulledAt }: ServerCopy, delta?: Delta) {
    return this.room.inTurn(async () => {
      const stored = await this.readHeader(projectId);
      if (delta && !stored) return false;

      const folder = this.folder(projectId);
      const chunks = groupBy(parcels, ({ id }) => chunkOf(id));
      const header: Header = { cursor, databaseId, pulledAt, stamps: { ...stored?.stamps } };
      const changed =
        delta && delta.after === stored?.cursor
          ? delta.changedIds.map(chunkOf)
          : [...chunks.keys(), ...Object.keys(header.stamps)];
      const entries: Entry[] = [];
      for (const name of new Set(changed)) {
        header.stamps[name] = cursor;
        entries.push([folder + name, encode(toChunk(chunks.get(name) ?? [], cursor))]);
      }
      entries.push([headerKey(folder), encode(header)]);

      const isKept = await this.room.squeezeIn(entries, this.room.worthOfCache(projectId));
      if (isKept) this.seen.set(projectId, header);
      else await erase(this.room.store, await keysUnder(this.room.store, folder));
      return isKept;
    });
  }

  keepOnly(projectIds: readonly string[]) {
    const { store, userId, inTurn } = this.room;
    const isUnwanted = (key: string) => !projectIds.includes(readCacheKey(key).projectId);
    return inTurn(async () => erase(store, (await keysUnder(store, cacheRoot(userId))).filter(isUnwanted)));
  }

  async readHeader(projectId: string) {
    const [entry] = await readEntries(this.room.store, [headerKey(this.folder(projectId))]);
    return decode(headerKind, entry?.[1]);
  }

  private folder = (projectId: string) => cacheFolder(this.room.userId, projectId);
}
