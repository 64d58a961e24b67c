import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/i18n';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  language: Language;
  /** The phone's language at the last launch. Null before the first. */
  phoneLanguage: Language | null;
  theme: ThemePreference;
  hasAskedForPush: boolean;
}

const initialState: PreferencesState = { language: 'en', phoneLanguage: null, theme: 'system', hasAskedForPush: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    saveLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
    savePhoneLanguage: (state, action: PayloadAction<Language>) => {
      state.phoneLanguage = action.payload;
    },
    markPushAsked: (state) => {
      state.hasAskedForPush = true;
    },
    saveTheme: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
  },
});

export const { markPushAsked, saveLanguage, savePhoneLanguage, saveTheme } = preferencesSlice.actions;
