import type { Language } from '@/i18n';
import type { PermissionState } from '@/services/scanner';
import type { Services } from '@/services/types';
import { View } from 'react-native';

import { createFakeDocuments } from './createFakeDocuments';
import { createFakePhotos } from './createFakePhotos';

/** A phone for screen tests. `phone` holds its state; the services' methods are Jest mocks. */
export function createFakeServices() {
  const phone = {
    language: 'en' as Language,
    token: null as string | null,
    isOnline: true,
    cameraPermission: 'granted' as PermissionState,
    pushPermission: 'granted' as PermissionState,
    /** The notification whose tap launched the app. */
    launchNotificationId: null as string | null,
    receivePush: () => {},
    connectivityListener: (_isOnline: boolean) => {},
  };

  const services = {
    server: { apiUrl: 'http://127.0.0.1', socketUrl: 'ws://127.0.0.1/ws' },
    CompoundMap: (props) => <View testID="compound-map" {...props} />,
    connectivity: {
      subscribe(listener) {
        phone.connectivityListener = listener;
        listener(phone.isOnline);
        return () => undefined;
      },
    },
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    display: { brightenScreen: jest.fn(async () => async () => undefined), setNativeTheme: jest.fn() },
    haptics: { playSignal: jest.fn(async () => undefined) },
    links: { openDialer: jest.fn(async () => undefined), openSettings: jest.fn(async () => undefined) },
    locale: {
      getPhoneLanguage: () => phone.language,
      isLayoutRtl: () => phone.language === 'ar',
      setLayoutRtl: jest.fn(),
      restartApp: jest.fn(async () => undefined),
    },
    photos: createFakePhotos(),
    documents: createFakeDocuments(),
    push: {
      platform: 'android',
      getPermission: async () => phone.pushPermission,
      requestPermission: jest.fn(async () => phone.pushPermission),
      register: jest.fn(async () => 'push-handle'),
      unregister: jest.fn(async () => undefined),
      onReceive(listener) {
        phone.receivePush = listener;
        return () => undefined;
      },
      onOpen(listener) {
        if (phone.launchNotificationId) listener(phone.launchNotificationId);
        phone.launchNotificationId = null;
        return () => undefined;
      },
    },
    scanner: {
      getPermission: async () => phone.cameraPermission,
      requestPermission: async () => (phone.cameraPermission = 'granted'),
      View: (props) => <View testID="camera" {...props} />,
    },
    sharing: { shareViewImage: jest.fn(async () => undefined), deleteSharedImages: jest.fn() },
    tokenStorage: {
      readToken: async () => phone.token,
      saveToken: async (token) => void (phone.token = token),
      deleteToken: async () => void (phone.token = null),
    },
  } satisfies Services;

  return { phone, services };
}
