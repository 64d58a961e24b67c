import { AppRoot } from '@/root/AppRoot';
import type { PermissionState } from '@/services/permissions';
import type { ServerAddresses, Services } from '@/services/types';
import { View } from 'react-native';

import { FakeCompoundMap } from './browser/FakeCompoundMap';
import { FakeDateTimePicker } from './browser/FakeDateTimePicker';
import {
  fakeConnectivity,
  fakeDisplay,
  fakeHaptics,
  fakeLinks,
  fakeLocale,
  fakeTokenStorage,
} from './browser/fakeDevice';
import { fakeDocuments } from './browser/fakeDocuments';
import { installFakeFontScale } from './browser/fakeFontScale';
import { fakePhotos } from './browser/fakePhotos';
import { fakeScanner } from './browser/fakeScanner';
import { fakeSharing } from './browser/fakeSharing';
import { createFakePushService } from './createFakePushService';
import { getServerAddresses } from './serverAddresses';

// The end-to-end tests run their server on free ports, and set this before the page loads.
const { testServerAddresses } = window as { testServerAddresses?: ServerAddresses };

const server = testServerAddresses ?? getServerAddresses(location.hostname);
const pushPermission = (localStorage.getItem('fakePushPermission') ?? 'granted') as PermissionState;
const fontScale = Number(localStorage.getItem('fakeFontScale') ?? 1);
if (fontScale !== 1) installFakeFontScale(fontScale);

const services: Services = {
  server,
  CompoundMap: FakeCompoundMap,
  connectivity: fakeConnectivity,
  DateTimePicker: FakeDateTimePicker,
  display: fakeDisplay,
  haptics: fakeHaptics,
  links: fakeLinks,
  locale: fakeLocale,
  photos: fakePhotos,
  documents: fakeDocuments,
  push: createFakePushService(server.apiUrl, pushPermission),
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
