import type { Parcel } from '../api/parcels';
import { fromHundredths, sumAreaM2, toHundredths } from './area';
import { groupParcels, type Groupable, type Grouping, type ParcelGroup } from './groupings';
import { isUnfinished, statuses, type Status } from './transitions';

/** A count of parcels and their area, in hundredths of a m², for each status. */
export type Tally = Record<Status, { count: number; hundredths: number }>;

export interface Progress {
  parcelCount: number;
  totalAreaM2: number;
  /** Total less excluded: what there is to spray. */
  targetAreaM2: number;
  completedAreaM2: number;
  percentCompleted: number;
  byStatus: Record<Status, { count: number; areaM2: number }>;
}

const perStatus = <T>(make: (status: Status) => T): Record<Status, T> => ({
  pending: make('pending'),
  in_progress: make('in_progress'),
  completed: make('completed'),
  interrupted: make('interrupted'),
  excluded: make('excluded'),
});

export const emptyTally = (): Tally => perStatus(() => ({ count: 0, hundredths: 0 }));

function percentOf(completed: number, target: number) {
  if (target === 0) return 0;
  const rounded = Math.round((completed / target) * 1000) / 10;
  return completed < target ? Math.min(rounded, 99.9) : 100;
}

export function progressOfTally(tally: Tally): Progress {
  const total = statuses.reduce((sum, status) => sum + tally[status].hundredths, 0);
  const target = total - tally.excluded.hundredths;
  return {
    parcelCount: statuses.reduce((sum, status) => sum + tally[status].count, 0),
    totalAreaM2: fromHundredths(total),
    targetAreaM2: fromHundredths(target),
    completedAreaM2: fromHundredths(tally.completed.hundredths),
    percentCompleted: percentOf(tally.completed.hundredths, target),
    byStatus: perStatus((status) => ({
      count: tally[status].count,
      areaM2: fromHundredths(tally[status].hundredths),
    })),
  };
}

type Counted = Pick<Parcel, 'status' | 'areaM2'>;

export function progressOf(parcels: Iterable<Counted>): Progress {
  const tally = emptyTally();
  for (const parcel of parcels) {
    const line = tally[parcel.status];
    line.count += 1;
    line.hundredths += toHundredths(parcel.areaM2);
  }
  return progressOfTally(tally);
}

export function leftToDo(progress: Progress | undefined) {
  const lines = progress ? statuses.filter(isUnfinished).map((status) => progress.byStatus[status]) : [];
  return { count: lines.reduce((sum, line) => sum + line.count, 0), areaM2: sumAreaM2(lines) };
}

export type GroupProgress<T> = ParcelGroup<T> & { progress: Progress };

/** The rows of Home and of the result list's totals. They add up to the progress of all the parcels. */
export const progressBy = <T extends Counted & Groupable>(
  by: Grouping,
  parcels: Iterable<T>,
): GroupProgress<T>[] =>
  groupParcels(by, parcels).map((group) => ({ ...group, progress: progressOf(group.parcels) }));
