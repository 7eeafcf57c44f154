import { z } from 'zod';
import type { Language } from '@/i18n/format';
import { storedDocument } from '@/storage/document';
import type { AccountPreferences, MapView } from '@/storage/document-kinds';
import { LANGUAGE_KEY } from '@/storage/keys';
import { refreshThunk, type Account, type AppThunk, type StoreContext } from './context';
import { languageChosen, preferencesChanged } from './slices/preferences';

export type { AccountPreferences, MapView };

const languageKind = { name: 'language', schema: z.enum(['en', 'ko']).nullable() };

const languageDocument = ({ services }: StoreContext) =>
  storedDocument(services.keyValue, LANGUAGE_KEY, languageKind);

export const readLanguage = (): AppThunk => async (dispatch, _getState, context) => {
  const language = await languageDocument(context).readNews();
  if (language !== undefined) dispatch(languageChosen(language));
};

export const chooseLanguage =
  (language: Language | null): AppThunk =>
  async (dispatch, _getState, context) => {
    dispatch(languageChosen(language));
    await languageDocument(context).write(language);
  };

export async function readPreferences(account: Account) {
  const stored = await account.storage.preferences.readNews();
  if (stored) account.dispatch(preferencesChanged(stored));
}

/** Answers whether they will outlast the app's closing. */
export async function changePreferences(account: Account, change: Partial<AccountPreferences>) {
  account.dispatch(preferencesChanged(change));
  return account.storage.preferences.write(account.getState().preferences.account);
}

export const savePreferences = refreshThunk(changePreferences);

export const rememberMapView = refreshThunk((account, projectId: string, view: MapView) =>
  changePreferences(account, {
    mapViews: { ...account.getState().preferences.account.mapViews, [projectId]: view },
  }),
);
