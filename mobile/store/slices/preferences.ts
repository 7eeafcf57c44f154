import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/i18n/format';
import { preferencesKind, type AccountPreferences } from '@/storage/document-kinds';

interface PreferencesState {
  /** Null follows the device. It belongs to the phone, so it also holds on the sign-in screen. */
  language: Language | null;
  account: AccountPreferences;
}

const initialState: PreferencesState = { language: null, account: preferencesKind.schema.parse({}) };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.language = payload;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<AccountPreferences>>) {
      Object.assign(state.account, payload);
    },
  },
});

export const { languageChosen, preferencesChanged } = preferencesSlice.actions;
