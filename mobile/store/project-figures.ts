import { areaCompletedOn, progressBy, type Grouping } from '@pestwork/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ParcelView } from '@/services/sync/parcel-view';

export type { ParcelView };

export const groupsOfView = weakMapMemoize((view: ParcelView, by: Grouping) => progressBy(by, view.parcels));

export const sharesOfView = weakMapMemoize(
  (view: ParcelView) => new Map(groupsOfView(view, 'pilot').map(({ key, progress }) => [key, progress])),
);

export const dayAreaOfView = weakMapMemoize((view: ParcelView, day: string) =>
  areaCompletedOn(day, view.parcels),
);
