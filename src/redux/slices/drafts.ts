import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { markSignedOut } from './session';

export interface Draft {
  values: object;
  idempotencyKey: string;
}

const initialState: { byId: Record<string, Draft> } = { byId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft: (state, action: PayloadAction<{ id: string; draft: Draft }>) => {
      state.byId[action.payload.id] = action.payload.draft;
    },
    deleteDraft: (state, action: PayloadAction<string>) => {
      delete state.byId[action.payload];
    },
  },
  extraReducers: (builder) => builder.addCase(markSignedOut, () => initialState),
});

export const { saveDraft, deleteDraft } = draftsSlice.actions;
