import { saveProfile, selectSharesLocation, setLocationSharing } from '@/store/profile';
import { deleteAccount, launch, signIn, signOut } from '@/store/session';
import { useAction, useAppSelector } from './use-store';

/** Each rejects with what went wrong, so call it through `useAttempt`. */
export const useSessionActions = () => ({
  signIn: useAction(signIn),
  signOut: useAction(signOut),
  saveProfile: useAction(saveProfile),
  deleteAccount: useAction(deleteAccount),
});

/** The address whose sign-in the server has ended. */
export const useExpiredEmail = () => useAppSelector((state) => state.session.expiredEmail);

/** Turning it off holds at once, also with no signal. Turning it on needs the server, and may reject. */
export const useLocationSharing = () => ({
  sharesLocation: useAppSelector(selectSharesLocation),
  setSharesLocation: useAction(setLocationSharing),
});

/** `start` reads what the phone has stored, and rejects if it cannot. */
export const useLaunch = () => ({
  isStarting: useAppSelector((state) => state.session.phase === 'starting'),
  start: useAction(launch),
});
