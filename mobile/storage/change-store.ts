import { erase, keysUnder, readEntries, StorageFailure, succeeds, type Entry } from './key-value';
import { accountRoot, sentThroughKey } from './keys';
import { worth, type Room } from './room';
import { idOf, savedChangeSchema, type SavedChange, type StoredChange } from './saved-change';
import type { SecretStore } from './session-vault';
import { decode, encode } from './stored-value';

const changeKind = { name: 'change', schema: savedChangeSchema };

const keysOf = (entries: readonly Entry[]) => entries.map(([key]) => key);

/** A change whose text is damaged. It stays under its key until the user discards it. */
export interface UnreadableChange extends Pick<SavedChange, 'parcelAddress' | 'parcelCode' | 'projectName'> {
  id: string;
}

function salvage(id: string, text: string): UnreadableChange {
  const find = (field: string) => new RegExp(`"${field}":"([^"\\\\]*)"`).exec(text)?.[1] ?? '';
  return {
    id,
    parcelAddress: find('parcelAddress'),
    parcelCode: find('parcelCode'),
    projectName: find('projectName'),
  };
}

/**
 * Each change has its own key, so tabs never overwrite each other's and damage costs one change. "Never sent"
 * is a second key, which no later write of the change can bring back.
 */
export class ChangeStore {
  /** Each change's text as this tab last read or wrote it, by key. */
  private seen = new Map<string, string>();
  /** The last sequence that was sent while its marker could not be removed. */
  private sentThrough = 0;
  /** The changes whose latest state found no room. */
  readonly behindIds = new Set<string>();
  private readonly changeRoot: string;
  private readonly markerRoot: string;
  private readonly sentThroughKey: string;

  constructor(
    private readonly room: Room,
    private readonly secrets: SecretStore,
  ) {
    this.changeRoot = `${accountRoot(room.userId)}change/`;
    this.markerRoot = `${accountRoot(room.userId)}never-sent/`;
    this.sentThroughKey = sentThroughKey(room.userId);
  }

  /** What an earlier launch or another tab has written or removed. */
  async readNews() {
    const { store } = this.room;
    const entries = await readEntries(store, await keysUnder(store, this.changeRoot, this.markerRoot));
    const sentThrough = (this.sentThrough = await this.readSentThrough());
    const keys = new Set(entries.map(([key]) => key));
    const before = this.seen;
    this.seen = new Map(entries.filter(([key]) => key.startsWith(this.changeRoot)));

    const written: StoredChange[] = [];
    const unreadable: UnreadableChange[] = [];
    for (const [key, text] of this.seen) {
      if (before.get(key) === text) continue;
      const change = decode(changeKind, text);
      if (change) written.push(change);
      else unreadable.push(salvage(this.idAt(key), text));
    }
    return {
      written,
      unreadable,
      removedIds: [...before.keys()].filter((key) => !keys.has(key)).map(this.idAt),
      isNeverSent: (change: StoredChange) =>
        !change.outcome && change.sequence > sentThrough && keys.has(this.markerKey(change)),
    };
  }

  /** Saves all of the changes or, throwing, none. */
  async add(changes: readonly SavedChange[]) {
    const { store } = this.room;
    const before = (changes[0]?.sequence ?? Infinity) - 1;
    // Sequences are used again once their changes are gone.
    if (this.sentThrough > before) await this.writeSentThrough(before);
    const entries = changes.map(this.entry);
    const withMarkers = [...changes.map((change): Entry => [this.markerKey(change), '1']), ...entries];
    if (await this.room.write(withMarkers, worth.unsentWork)) return this.noteWritten(entries);
    const written = await readEntries(store, keysOf(withMarkers));
    await erase(store, keysOf(written).reverse());
    throw new StorageFailure('Storage is full, with nothing left to drop.');
  }

  /** Answers whether it is kept. Until it is, a relaunch resends, and the server repeats its answer. */
  async update(changes: readonly SavedChange[]) {
    const entries = changes.map(this.entry);
    const isKept = await this.room.write(entries, worth.unsentWork);
    this.noteWritten(isKept ? entries : await readEntries(this.room.store, keysOf(entries)));
    for (const id of changes.map(idOf)) {
      if (isKept) this.behindIds.delete(id);
      else this.behindIds.add(id);
    }
    return isKept;
  }

  /** Never rejects. A full iPhone refuses every write and removal, but its keychain is a store of its own. */
  async markSent(changes: readonly SavedChange[]) {
    if (await succeeds(erase(this.room.store, changes.map(this.markerKey)))) return;
    const last = Math.max(await this.readSentThrough(), ...changes.map(({ sequence }) => sequence));
    await this.writeSentThrough(last);
  }

  /** Last first: if this is cut short, no follower is left without its predecessor. */
  async remove(ids: readonly string[]) {
    const { store } = this.room;
    const keys = ids.map((id) => this.changeRoot + id).reverse();
    await erase(store, keys);
    for (const key of keys) this.seen.delete(key);
    await succeeds(store.multiRemove(ids.map((id) => this.markerRoot + id)));
  }

  /** Removes what kills and refused removals have left: empty keys, and markers of sent or absent changes. */
  async sweep(sent: readonly SavedChange[]) {
    const { store } = this.room;
    const keys = await keysUnder(store, this.changeRoot, this.markerRoot);
    const kept = new Map(await readEntries(store, keys));
    for (const change of sent) kept.delete(this.markerKey(change));
    const isLeftOver = (key: string) =>
      !kept.has(key) || !kept.has(key.replace(this.markerRoot, this.changeRoot));
    await erase(store, keys.filter(isLeftOver));
    if (await this.readSentThrough()) await this.secrets.deleteItemAsync(this.sentThroughKey);
  }

  private noteWritten(entries: readonly Entry[]) {
    for (const [key, text] of entries) this.seen.set(key, text);
  }

  private writeSentThrough(sequence: number) {
    this.sentThrough = sequence;
    return succeeds(this.secrets.setItemAsync(this.sentThroughKey, String(sequence)));
  }

  private readSentThrough = async () =>
    Number(await this.secrets.getItemAsync(this.sentThroughKey).catch(() => null)) || 0;

  private key = (change: StoredChange) => this.changeRoot + idOf(change);
  private markerKey = (change: StoredChange) => this.markerRoot + idOf(change);
  private entry = ({ neverSent, ...change }: SavedChange): Entry => [this.key(change), encode(change)];
  private idAt = (key: string) => key.slice(this.changeRoot.length);
}
