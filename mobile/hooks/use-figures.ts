import { koreanDay, type Grouping } from '@pestwork/core';
import { progressOfView } from '@/store/parcels';
import { dayAreaOfView, groupsOfView, sharesOfView, type ParcelView } from '@/store/project-figures';
import { useServerClock } from './use-sync';

export type { ParcelView };

// Each figure is counted once for a view, however many screens ask.

export const useProgress = (view: ParcelView) => progressOfView(view);

export const useGroups = (view: ParcelView, by: Grouping) => groupsOfView(view, by);

/** Progress by the id of whom the parcels count for; `null` holds the unassigned rest. */
export const useShares = (view: ParcelView) => sharesOfView(view);

export const useAreaCompletedOn = (view: ParcelView, day: string) => dayAreaOfView(view, day);

/** The Korean day by the server's clock. */
export const useToday = () => koreanDay(useServerClock()());
