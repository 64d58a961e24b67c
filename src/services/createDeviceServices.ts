import { DeviceCompoundMap } from './CompoundMap';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDateTimePicker } from './DateTimePicker';
import { deviceDisplay } from './display';
import { deviceDocuments } from './documents';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { deviceLocale } from './locale';
import { devicePhotos } from './photos';
import { devicePushService } from './push';
import { deviceScanner } from './scanner';
import { deviceSharing } from './sharing';
import { deviceTokenStorage } from './tokenStorage';
import type { ServerAddresses, Services } from './types';

export function createDeviceServices(server: ServerAddresses): Services {
  return {
    server,
    CompoundMap: DeviceCompoundMap,
    connectivity: createDeviceConnectivity(server.apiUrl),
    DateTimePicker: DeviceDateTimePicker,
    display: deviceDisplay,
    haptics: deviceHaptics,
    links: deviceLinks,
    locale: deviceLocale,
    photos: devicePhotos,
    documents: deviceDocuments,
    push: devicePushService,
    scanner: deviceScanner,
    sharing: deviceSharing,
    tokenStorage: deviceTokenStorage,
  };
}
