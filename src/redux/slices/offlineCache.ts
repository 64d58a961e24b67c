import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { markSignedOut } from './session';

/** The query cache as JSON. A string keeps Immer from freezing, and Redux from walking, the server's data. */
const initialState: { snapshot: string | null } = { snapshot: null };

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    saveSnapshot: (state, action: PayloadAction<string | null>) => {
      state.snapshot = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(markSignedOut, () => initialState),
});

export const { saveSnapshot } = offlineCacheSlice.actions;
