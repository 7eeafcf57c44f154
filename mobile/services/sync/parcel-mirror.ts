import type { Parcel, ParcelPage } from '@pestwork/core';
import type { ParcelCache, ServerCopy } from '@/storage/parcel-cache';
import type { ApiClient } from '../api/api-client';
import { toFailure, type Failure } from '../failure';
import { singleFlight } from './single-flight';

export interface IndexedCopy extends ServerCopy {
  /** Where each parcel stands in `parcels`. */
  positions: ReadonlyMap<string, number>;
}

export interface MirrorState {
  /** Null until the cache or the server has given the whole project. */
  copy: IndexedCopy | null;
  /** Why the last pull failed. */
  failure: Failure | null;
  availableOffline: boolean;
}

export interface MirrorListener {
  changed(state: MirrorState): void;
  /** The same database has gone back in time, as when its file is replaced by hand. */
  rolledBack(): void;
}

const positionsOf = (parcels: readonly Parcel[]) => new Map(parcels.map(({ id }, at) => [id, at]));

function withPages(base: IndexedCopy | null, pages: readonly ParcelPage[]) {
  const changed = new Map<string, Parcel | null>();
  for (const page of pages) {
    for (const parcel of page.parcels) changed.set(parcel.id, parcel);
    for (const id of page.removedIds) changed.set(id, null);
  }

  const slots: (Parcel | null)[] = [...(base?.parcels ?? [])];
  for (const [id, parcel] of changed) slots[base?.positions.get(id) ?? slots.length] = parcel;
  const parcels = slots.filter((parcel) => parcel !== null);
  const keepsPlaces = base && slots.length === base.parcels.length && parcels.length === slots.length;
  return {
    parcels,
    positions: keepsPlaces ? base.positions : positionsOf(parcels),
    changedIds: [...changed.keys()],
  };
}

/** The last server copy of one project's parcels. Waiting changes are never merged into it. */
export class ParcelMirror {
  state: MirrorState = { copy: null, failure: null, availableOffline: true };

  /** Resolves once the cache has been read. */
  readonly opened: Promise<void>;

  private closed = false;

  constructor(
    private readonly projectId: string,
    private readonly api: ApiClient,
    private readonly cache: ParcelCache,
    private readonly listener: MirrorListener,
  ) {
    this.opened = this.readCache();
  }

  /** Fetches what has changed. Never rejects: a failure goes into the state. */
  readonly pull = singleFlight(async () => {
    await this.opened;
    if (!this.closed) await this.fetchChanges().catch((error: unknown) => this.fail(toFailure(error)));
  });

  noteEvicted() {
    this.setState({ availableOffline: false });
  }

  close() {
    this.closed = true;
  }

  private async readCache() {
    // An unreadable cache is only a missing one: the server has it all.
    const cached = await this.cache.read(this.projectId).catch(() => null);
    if (cached) this.setState({ copy: { ...cached, positions: positionsOf(cached.parcels) } });
  }

  private async fetchChanges() {
    let base = this.state.copy;
    let pages: ParcelPage[] = [];
    let page: ParcelPage | undefined;
    do {
      const cursor = (page ?? base)?.cursor;
      page = await this.api.listParcels({ projectId: this.projectId, query: { cursor } });
      if (this.closed) return;
      if (page.reset) {
        if (page.databaseId === base?.databaseId) this.listener.rolledBack();
        [base, pages] = [null, []];
      }
      pages.push(page);
    } while (page.more);

    const position = { cursor: page.cursor, databaseId: page.databaseId };
    if (base && pages.every(({ parcels, removedIds }) => parcels.length + removedIds.length === 0)) {
      // An idle poll must not make the screens redraw.
      if (this.state.failure) this.setState({ failure: null });
      return;
    }

    const { parcels, positions, changedIds } = withPages(base, pages);
    const copy: ServerCopy = { ...position, parcels, pulledAt: page.serverTime };
    const wasKept = this.state.availableOffline;
    this.setState({ copy: { ...copy, positions }, failure: null });

    // A project that did not fit is tried again at its next full load or launch, not at every poll.
    if (base && !wasKept) return;
    const availableOffline = await this.cache.write(this.projectId, copy, base ? changedIds : undefined);
    if (availableOffline !== wasKept) this.setState({ availableOffline });
  }

  private fail(failure: Failure) {
    if (failure.code !== this.state.failure?.code) this.setState({ failure });
  }

  private setState(change: Partial<MirrorState>) {
    if (this.closed) return;
    // Frozen here, so that the store does not walk thousands of parcels to freeze them.
    this.state = Object.freeze({ ...this.state, ...change });
    this.listener.changed(this.state);
  }
}
