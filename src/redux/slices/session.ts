import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** The token is kept in the keychain alone, and counts only while this is true. */
  isSignedIn: boolean;
  selectedUnitId: string | null;
  /** The handle that the server has for this session. */
  pushHandle: string | null;
}

const initialState: SessionState = { isSignedIn: false, selectedUnitId: null, pushHandle: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    markSignedIn: (state) => {
      state.isSignedIn = true;
    },
    markSignedOut: () => initialState,
    savePushHandle: (state, action: PayloadAction<string>) => {
      state.pushHandle = action.payload;
    },
    selectUnit: (state, action: PayloadAction<string>) => {
      state.selectedUnitId = action.payload;
    },
  },
});

export const { markSignedIn, markSignedOut, savePushHandle, selectUnit } = sessionSlice.actions;
