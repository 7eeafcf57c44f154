import type { HistoryEntry, Parcel } from '@pestwork/core';
import { reviewDecisions } from '../ledger/decisions';
import { logActions, type NewEntry } from '../ledger/log';
import type { ProjectWrite } from '../ledger/project-write';
import type { ClaimedStep } from '../ledger/receipts';
import { placeBeside, trailAfter } from '../ledger/trail';
import { saveWork, type WorkStep } from '../ledger/work';
import { claimStorage, recordBytes } from '../limits/quota';
import type { TrailedParcel } from '../parcels/rows';

type Entry = Omit<NewEntry, 'timeAdjusted'> & Partial<Pick<HistoryEntry, 'timeAdjusted'>>;

/** Collects what the owner makes of any number of parcels, and then writes it all at once. */
export class Amendments {
  private readonly work = new Map<string, WorkStep>();
  private readonly entries: NewEntry[] = [];

  /** The parcel as the amendments so far have left it. */
  parcelOf(row: TrailedParcel): Parcel {
    return this.work.get(row.id)?.after ?? row;
  }

  /** Whether work done since a restore stands in the way of a step that it lost. */
  hasGoneElsewhere(row: TrailedParcel, lost: ClaimedStep) {
    return placeBeside(this.trailOf(row), lost) === 'elsewhere';
  }

  /** Gives the step for the receipt. One that a restore `lost` takes the version that it had. */
  amend(row: TrailedParcel, amended: Parcel, entry: Entry, lost?: ClaimedStep): ClaimedStep {
    const [parcel, before] = [this.parcelOf(row), this.trailOf(row)];
    const step = lost ?? {
      fromStatus: parcel.status,
      version: amended.version,
      trail: trailAfter(before, amended),
    };
    this.log({ ...entry, fromStatus: step.fromStatus });
    if (step.version <= parcel.version) return step;

    const after = lost ? { ...amended, version: step.version } : amended;
    this.work.set(row.id, { before, after, trail: step.trail });
    return step;
  }

  log(entry: Entry) {
    this.entries.push({ ...entry, timeAdjusted: entry.timeAdjusted ? 1 : 0 });
  }

  async save(write: ProjectWrite) {
    await claimStorage(write, recordBytes(this.entries.length));
    await saveWork(write, [...this.work.values()]);
    await logActions(write, this.entries);
    await reviewDecisions(
      write,
      this.entries.flatMap(({ parcelId }) => parcelId ?? []),
    );
  }

  private trailOf(row: TrailedParcel) {
    const step = this.work.get(row.id);
    return step ? { version: step.after.version, trail: step.trail } : row;
  }
}
