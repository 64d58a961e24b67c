import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { type Persistor, persistStore } from 'redux-persist';

import { configureClient, setSessionToken } from '@/api/client';
import { ACCOUNT_KEY } from '@/hooks/queries/account';
import type { Runtime } from '@/hooks/useRuntime';
import { initializeLanguage, type Language, t } from '@/i18n';
import { saveLanguage, savePhoneLanguage } from '@/redux/slices/preferences';
import { markSignedIn, markSignedOut } from '@/redux/slices/session';
import { type AppStore, createAppStore } from '@/redux/store';
import type { Services } from '@/services/types';
import { showErrorToast } from '@/utils/toasts';

import { createQueryClient } from './createQueryClient';
import { persistQueries } from './queryPersistence';

export interface StartedApp extends Runtime {
  store: AppStore;
  queryClient: QueryClient;
  stopPersisting(): void;
}

function restoreStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

function watchDevice({ connectivity }: Services): void {
  onlineManager.setEventListener(connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

/** Loads what the phone has stored. It awaits no request, so the first screen draws offline too. */
export async function startApp(services: Services): Promise<StartedApp> {
  const { locale, tokenStorage } = services;
  const store = createAppStore();
  const queryClient = createQueryClient();
  const [persistor, storedToken] = await Promise.all([restoreStore(store), tokenStorage.readToken()]);

  async function storeLanguage(language: Language): Promise<void> {
    store.dispatch(saveLanguage(language));
    await persistor.flush();
    locale.setLayoutRtl(language === 'ar');
  }

  async function endSession(): Promise<void> {
    setSessionToken(null);
    store.dispatch(markSignedOut());
    queryClient.clear();
    services.sharing.deleteSharedImages();
    await Promise.allSettled([
      persistor.flush(),
      tokenStorage.deleteToken(),
      // iOS caches images by URI, whatever the token.
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      services.photos.deleteAllPhotos(),
      // Without a connection the server has not been told, so the handle itself must stop working.
      services.push.unregister(),
      services.documents.deleteAllDocuments(),
    ]);
  }

  // The later choice wins, whether it was made in the app or in the phone's settings.
  const phoneLanguage = locale.getPhoneLanguage();
  if (phoneLanguage !== store.getState().preferences.phoneLanguage) {
    store.dispatch(savePhoneLanguage(phoneLanguage));
    await storeLanguage(phoneLanguage);
    if (locale.isLayoutRtl() !== (phoneLanguage === 'ar')) await locale.restartApp();
  }
  const { preferences, session } = store.getState();
  await initializeLanguage(preferences.language);

  setSessionToken(storedToken);
  // The iOS keychain survives a reinstall, and the store does not: a token without its session is stale.
  if (session.isSignedIn !== (storedToken !== null)) await endSession();

  configureClient(services.server.apiUrl, ({ code }) => {
    if (code === 'unauthenticated') {
      showErrorToast(t('errors.unauthenticated'));
      void endSession();
    } else if (code === 'pending' || code === 'unit_not_owned') {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    }
  });
  watchDevice(services);

  return {
    services,
    store,
    queryClient,
    stopPersisting: await persistQueries(queryClient, store),
    endSession,
    async startSession(token, account) {
      await tokenStorage.saveToken(token);
      setSessionToken(token);
      // A response to the previous account can have arrived after its sign-out.
      queryClient.removeQueries();
      queryClient.setQueryDefaults(ACCOUNT_KEY, { meta: { persistence: 'essential' } });
      queryClient.setQueryData(ACCOUNT_KEY, account);
      store.dispatch(markSignedIn());
    },
    async changeLanguage(newLanguage) {
      await storeLanguage(newLanguage);
      await locale.restartApp();
    },
  };
}
