import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/services/types';

import { AppLoader } from './AppLoader';

const routes = require.context('../../app');

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppLoader services={services}>
      <ExpoRoot context={routes} />
    </AppLoader>
  );
}
