import { shallowEqual } from 'react-redux';
import { readServerClock, selectIsOffline } from '@/store/link';
import { selectParcelView } from '@/store/parcels';
import { selectProjectExit } from '@/store/projects';
import { selectParcelSync, selectTapOutcome } from '@/store/taps';
import { useAction, useAppSelector } from './use-store';

export type { Review } from '@/store/queue-lists';
export type { ParcelSync, TapOutcome } from '@/store/taps';

export const useIsOffline = () => useAppSelector(selectIsOffline);

/** Gives a function that reads the server's time in milliseconds, as well as this phone knows it. */
export const useServerClock = () => useAction(readServerClock);

/** Where this phone's own actions on a parcel stand. */
export const useParcelSync = (projectId: string, parcelId: string | undefined) =>
  useAppSelector((state) => selectParcelSync(state, projectId, parcelId), shallowEqual);

/** Whether an action on this parcel, or without one on any of the project's, has yet to reach the server. */
export const useHasUnsent = (projectId: string, parcelId?: string) =>
  useAppSelector((state) => {
    const unsent = selectParcelView(state, projectId)?.unsent;
    return !!unsent && (parcelId === undefined ? unsent.size > 0 : unsent.has(parcelId));
  });

/** What became of a tap's parcels. It is final once `unsent` is 0. */
export const useTapOutcome = (tapId: string | undefined) =>
  useAppSelector((state) => selectTapOutcome(state, tapId), shallowEqual);

/** How the user came to be without a project. Null while they have it, or when the list tells of its deletion. */
export const useProjectExit = (projectId: string) =>
  useAppSelector((state) => selectProjectExit(state, projectId));
