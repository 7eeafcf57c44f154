import type { RefusalCode, StatusChange, WorkState } from '@pestwork/core';
import {
  accountRoot,
  keysUnder,
  readAll,
  removeAll,
  StorageFailure,
  tryWrite,
  type Entry,
  type KeyValueStore,
} from './key-value';

export type ChangeState =
  /** To be sent. */
  | 'waiting'
  /** Failed five times against a reachable server; waits for Retry. */
  | 'flagged'
  /** Its project is closed to this user. */
  | 'stranded'
  /** Refused by the server; waits for review. */
  | 'refused'
  /** Acknowledged, and kept for a week in case the server is restored from a backup. */
  | 'applied';

export interface SavedChange {
  /** Exactly what is sent, the first time and every other. */
  payload: StatusChange;
  /** Tap order. */
  sequence: number;
  /** Shared by the changes that one tap made on one parcel. */
  tapId: string;
  projectId: string;
  // Names are copied in so that the change stays readable after its project has gone.
  projectName: string;
  parcelCode: string;
  parcelAddress: string | null;
  state: ChangeState;
  attempts: number;
  neverSent: boolean;
  /** The refused changes that this one retries. */
  replaces?: string[];
  outcome?: { refusal: RefusalCode | null; work: WorkState | null; databaseId: string; at: string };
}

/**
 * Each change has its own key. "Never sent" is a second key, so that sending only has to remove
 * something, which a full phone can still do.
 */
export class ChangeStore {
  private readonly changeRoot: string;
  private readonly neverSentRoot: string;

  constructor(
    private readonly store: KeyValueStore,
    userId: string,
    /** Frees some space, or answers false when nothing is left to free. */
    private readonly makeRoom: () => Promise<boolean>,
  ) {
    this.changeRoot = `${accountRoot(userId)}change/`;
    this.neverSentRoot = `${accountRoot(userId)}never-sent/`;
  }

  async readAll(): Promise<SavedChange[]> {
    const neverSent = new Set(await keysUnder(this.store, this.neverSentRoot));
    const changes = await readAll<SavedChange>(this.store, await keysUnder(this.store, this.changeRoot));
    return changes
      .map((change) => ({ ...change, neverSent: neverSent.has(this.neverSentKey(change)) }))
      .sort((a, b) => a.sequence - b.sequence);
  }

  /** Saves all of the changes or, throwing, none. */
  async add(changes: readonly SavedChange[]) {
    const markers = changes.map((change): Entry => [this.neverSentKey(change), '1']);
    if (await this.write([...changes.map((change) => this.entry(change)), ...markers])) return;
    await this.remove(changes);
    throw new StorageFailure('Storage is full, with no cache left to drop.');
  }

  /** A lost update is harmless: the change is sent again, and the server repeats its answer. */
  async update(changes: readonly SavedChange[]) {
    if (changes.length > 0) await this.write(changes.map((change) => this.entry(change)));
  }

  markSent(changes: readonly SavedChange[]) {
    return this.removeKeys(changes.map((change) => this.neverSentKey(change)));
  }

  /** Last first: if this is cut short, no follower is left without its predecessor. */
  remove(changes: readonly SavedChange[]) {
    return this.removeKeys(
      [...changes].reverse().flatMap((change) => [this.neverSentKey(change), this.key(change)]),
    );
  }

  private removeKeys(keys: string[]) {
    return removeAll(this.store, keys).catch((cause: unknown) => {
      throw new StorageFailure(cause);
    });
  }

  private async write(entries: Entry[]) {
    do {
      if (await tryWrite(this.store, entries)) return true;
    } while (await this.makeRoom());
    return false;
  }

  private key = (change: SavedChange) => this.changeRoot + change.payload.actionId;
  private neverSentKey = (change: SavedChange) => this.neverSentRoot + change.payload.actionId;
  private entry = (change: SavedChange): Entry => [
    this.key(change),
    JSON.stringify({ ...change, neverSent: undefined }),
  ];
}
