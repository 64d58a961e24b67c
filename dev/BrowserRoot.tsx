import { AppRoot } from '@/root/AppRoot';
import type { ServerAddresses, Services } from '@/services/types';
import { View } from 'react-native';

import { FakeDateTimePicker } from './browser/FakeDateTimePicker';
import {
  fakeConnectivity,
  fakeDisplay,
  fakeHaptics,
  fakeLinks,
  fakeLocale,
  fakeTokenStorage,
} from './browser/fakeDevice';
import { fakeScanner } from './browser/fakeScanner';
import { fakeSharing } from './browser/fakeSharing';
import { getServerAddresses } from './serverAddresses';

// The end-to-end tests run their server on free ports, and set this before the page loads.
const { testServerAddresses } = window as { testServerAddresses?: ServerAddresses };

const services: Services = {
  server: testServerAddresses ?? getServerAddresses(location.hostname),
  connectivity: fakeConnectivity,
  DateTimePicker: FakeDateTimePicker,
  display: fakeDisplay,
  haptics: fakeHaptics,
  links: fakeLinks,
  locale: fakeLocale,
  scanner: fakeScanner,
  sharing: fakeSharing,
  tokenStorage: fakeTokenStorage,
};

// react-native-web takes the layout direction from a View's `dir`.
const direction = { dir: fakeLocale.isLayoutRtl() ? 'rtl' : 'ltr' };

export function BrowserRoot() {
  return (
    <View {...direction} style={{ flex: 1 }}>
      <AppRoot services={services} />
    </View>
  );
}
