import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import { getPermissionState, type PermissionState } from './permissions';

export interface PushService {
  platform: 'ios' | 'android';
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to this phone's handle. Rejects when the phone cannot get one. */
  register(): Promise<string>;
  /** Invalidates the handle, and clears the pushes that are shown. */
  unregister(): Promise<void>;
  /** A push arrived while the app is open. Returns the function that unsubscribes. */
  onReceive(listener: () => void): () => void;
  /** The user tapped a push, which includes the tap that launched the app. */
  onOpen(listener: (notificationId: string) => void): () => void;
}

/** The server names this channel in each Android push. */
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePushService: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },
  async register() {
    await createAndroidChannel();
    // The device's own token. An Expo push token would need Expo's hosted relay.
    return (await Notifications.getDevicePushTokenAsync()).data as string;
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(() => listener());
    return () => subscription.remove();
  },
  onOpen(listener) {
    function openResponse(response: Notifications.NotificationResponse | null): void {
      const notificationId = response?.notification.request.content.data?.notificationId;
      if (typeof notificationId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(notificationId);
    }

    openResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(openResponse);
    return () => subscription.remove();
  },
};
