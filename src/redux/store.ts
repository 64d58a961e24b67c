import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { FLUSH, PERSIST, persistReducer } from 'redux-persist';

import { draftsSlice } from './slices/drafts';
import { offlineCacheSlice } from './slices/offlineCache';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';

/** Raise this, and add a redux-persist migration, when the shape of a stored slice changes. */
const STORAGE_VERSION = 1;

/** One storage key per slice, so that typing in a draft does not rewrite the offline cache. */
function persistSlice<State>(slice: { name: string; reducer: Reducer<State> }) {
  // With a timeout, a slow read would be treated as empty storage and then overwritten.
  return persistReducer(
    { key: slice.name, version: STORAGE_VERSION, storage: AsyncStorage, timeout: 0 },
    slice.reducer,
  );
}

export function createAppStore() {
  const reducer = combineReducers({
    session: persistSlice(sessionSlice),
    preferences: persistSlice(preferencesSlice),
    drafts: persistSlice(draftsSlice),
    offlineCache: persistSlice(offlineCacheSlice),
  });
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST] } }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
