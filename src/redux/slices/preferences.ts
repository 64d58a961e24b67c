import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/i18n';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  /** Null until the first launch has read the phone's language. */
  language: Language | null;
  theme: ThemePreference;
  hasAskedForPush: boolean;
}

const initialState: PreferencesState = { language: null, theme: 'system', hasAskedForPush: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    saveLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
    markPushAsked: (state) => {
      state.hasAskedForPush = true;
    },
    saveTheme: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
  },
});

export const { markPushAsked, saveLanguage, saveTheme } = preferencesSlice.actions;
