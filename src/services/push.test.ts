import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP = { notification: { request: { content: { data: { notificationId: 'notification-1' } } } } };

test("the handle is the device's own token", async () => {
  expect(await devicePushService.register()).toBe('device-token');
});

test('asking for permission creates the channel on Android only', async () => {
  await devicePushService.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the tap that launched the app is reported and then cleared', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(TAP);
  const listener = jest.fn();

  devicePushService.onOpen(listener);

  expect(listener).toHaveBeenCalledWith('notification-1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  devicePushService.onOpen(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls[0][0](TAP);

  expect(listener).toHaveBeenCalledWith('notification-1');
});
