import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import { fontFiles } from '@/theme/fonts';

import { AppProviders } from './AppProviders';
import { startApp, type StartedApp } from './startApp';
import { StartFailure } from './StartFailure';

const routes = require.context('../../app');

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const [app, setApp] = useState<StartedApp>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    void Promise.all([startApp(services), loadAsync({ ...fontFiles, ...Ionicons.font })])
      .then(
        ([startedApp]) => setApp(startedApp),
        () => setHasFailed(true),
      )
      .finally(SplashScreen.hide);
  }, [services]);

  if (hasFailed) return <StartFailure onRetry={services.locale.restartApp} />;
  if (!app) return null;
  return (
    <AppProviders app={app}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
