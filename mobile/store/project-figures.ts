import {
  completedByDay,
  isUnfinished,
  progressBy,
  statuses,
  sumAreaM2,
  type Grouping,
  type Progress,
} from '@pestwork/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ParcelView } from '@/services/sync/parcel-view';

export type { ParcelView };

/** Like `progressOfView`, each of these is counted once for a view. */
export const groupsOfView = weakMapMemoize((view: ParcelView, by: Grouping) => progressBy(by, view.parcels));

export const sharesOfView = weakMapMemoize(
  (view: ParcelView) => new Map(groupsOfView(view, 'pilot').map(({ key, progress }) => [key, progress])),
);

export const daysOfView = weakMapMemoize((view: ParcelView) => completedByDay(view.parcels).reverse());

/** The latest first. */
export const interruptedOfView = weakMapMemoize((view: ParcelView) =>
  view.parcels
    .filter(({ status }) => status === 'interrupted')
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
);

export function leftToDo(progress: Progress | undefined) {
  const lines = progress ? statuses.filter(isUnfinished).map((status) => progress.byStatus[status]) : [];
  return { count: lines.reduce((sum, line) => sum + line.count, 0), areaM2: sumAreaM2(lines) };
}

export const unfinishedIdsOf = (view: ParcelView, assigneeId: string | null) =>
  view.parcels
    .filter((parcel) => parcel.assigneeId === assigneeId && isUnfinished(parcel.status))
    .map(({ id }) => id);
