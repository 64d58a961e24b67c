import { createDeviceConnectivity } from './connectivity';
import { DeviceDateTimePicker } from './DateTimePicker';
import { deviceDisplay } from './display';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { deviceLocale } from './locale';
import { deviceScanner } from './scanner';
import { deviceSharing } from './sharing';
import { deviceTokenStorage } from './tokenStorage';
import type { ServerAddresses, Services } from './types';

export function createDeviceServices(server: ServerAddresses): Services {
  return {
    server,
    connectivity: createDeviceConnectivity(server.apiUrl),
    DateTimePicker: DeviceDateTimePicker,
    display: deviceDisplay,
    haptics: deviceHaptics,
    links: deviceLinks,
    locale: deviceLocale,
    scanner: deviceScanner,
    sharing: deviceSharing,
    tokenStorage: deviceTokenStorage,
  };
}
