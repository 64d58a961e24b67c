import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { initializeLanguage } from '@/i18n';
import type { Services } from '@/services/types';
import { fontFiles } from '@/theme/fonts';

import { AppProviders } from './AppProviders';
import { startApp, type StartedApp } from './startApp';
import { StartFailure } from './StartFailure';

async function loadApp(services: Services): Promise<StartedApp | 'failed'> {
  const [start, fonts] = await Promise.allSettled([startApp(services), loadAsync({ ...fontFiles, ...Ionicons.font })]);
  if (start.status === 'fulfilled' && fonts.status === 'fulfilled') return start.value;

  // The stored language may be unreadable, but the phone keeps the layout direction that goes with it.
  await initializeLanguage(services.locale.isLayoutRtl() ? 'ar' : 'en');
  return 'failed';
}

/** Loads the stored state and the fonts behind the splash screen, then renders `children` inside the providers. */
export function AppLoader({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [app, setApp] = useState<StartedApp | 'loading' | 'failed'>('loading');

  useEffect(() => {
    void loadApp(services).then(setApp).finally(SplashScreen.hide);
  }, [services]);

  // Android can recreate the activity, and with it this component, inside one JavaScript runtime.
  useEffect(() => (typeof app === 'object' ? app.stopPersisting : undefined), [app]);

  if (app === 'loading') return null;
  if (app === 'failed') return <StartFailure onRetry={services.locale.restartApp} />;
  return <AppProviders app={app}>{children}</AppProviders>;
}
