import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/i18n/format';
import { storedDocument } from '@/storage/document';
import { KEY_ROOT } from '@/storage/key-value';
import { signedInAccount, type AppThunk, type StoreContext } from './context';

export interface MapView {
  lat: number;
  lng: number;
  zoom: number;
}

export interface AccountPreferences {
  aircraftId: string | null;
  /** The user has been reminded once to give an aircraft ID. */
  aircraftReminded: boolean;
  mapViews: Record<string, MapView>;
  satellite: boolean;
  /** The user has been told who will see their position. */
  locationExplained: boolean;
  /** The user answered "Not now" when asked for their position. */
  locationPutOff: boolean;
  /** The user has closed the hint to add the browser app to the Home Screen. */
  installHintSeen: boolean;
}

export interface PreferencesState {
  /** Null follows the device. It belongs to the phone, so it also holds on the sign-in screen. */
  language: Language | null;
  account: AccountPreferences;
}

const initialState: PreferencesState = {
  language: null,
  account: {
    aircraftId: null,
    aircraftReminded: false,
    mapViews: {},
    satellite: false,
    locationExplained: false,
    locationPutOff: false,
    installHintSeen: false,
  },
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.language = payload;
    },
    accountPreferencesChanged(state, { payload }: PayloadAction<Partial<AccountPreferences>>) {
      Object.assign(state.account, payload);
    },
  },
});

const { languageChosen, accountPreferencesChanged } = preferencesSlice.actions;

const languageDocument = ({ services }: StoreContext) =>
  storedDocument<Language | null>(services.keyValue, `${KEY_ROOT}language`);

const accountDocument = (context: StoreContext) =>
  signedInAccount(context).document<AccountPreferences>('preferences');

export const loadLanguage = (): AppThunk => async (dispatch, _getState, context) => {
  dispatch(languageChosen((await languageDocument(context).read()) ?? null));
};

export const chooseLanguage =
  (language: Language | null): AppThunk =>
  async (dispatch, _getState, context) => {
    dispatch(languageChosen(language));
    await languageDocument(context).write(language);
  };

export const loadAccountPreferences = (): AppThunk => async (dispatch, _getState, context) => {
  dispatch(accountPreferencesChanged((await accountDocument(context).read()) ?? {}));
};

export const savePreferences =
  (change: Partial<AccountPreferences>): AppThunk =>
  async (dispatch, getState, context) => {
    if (!context.account) return;
    dispatch(accountPreferencesChanged(change));
    await accountDocument(context).write(getState().preferences.account);
  };

export const rememberMapView =
  (projectId: string, view: MapView): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      savePreferences({ mapViews: { ...getState().preferences.account.mapViews, [projectId]: view } }),
    );
