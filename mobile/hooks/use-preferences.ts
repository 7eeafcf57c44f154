import { useCallback } from 'react';
import {
  chooseLanguage,
  rememberMapView,
  savePreferences,
  type AccountPreferences,
} from '@/store/preferences';
import { useAction, useAppSelector, useAppStore } from './use-store';

/** One of the account's choices on this phone, and its setter. */
export function usePreference<Name extends keyof AccountPreferences>(name: Name) {
  const save = useAction(savePreferences);
  return [
    useAppSelector((state) => state.preferences.account[name]),
    useCallback((value: AccountPreferences[Name]) => save({ [name]: value }), [save, name]),
  ] as const;
}

/** Null follows the device. */
export const useLanguage = () =>
  [useAppSelector((state) => state.preferences.language), useAction(chooseLanguage)] as const;

/** Where the project's map was left. Moving the map renders nothing again. */
export function useMapViewMemory(projectId: string) {
  const store = useAppStore();
  const remember = useAction(rememberMapView);
  return {
    read: () => store.getState().preferences.account.mapViews[projectId],
    remember: remember.bind(null, projectId),
  };
}
