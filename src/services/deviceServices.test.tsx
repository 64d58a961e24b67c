import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, AppState, I18nManager, Platform, Share, type View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { releaseCapture } from 'react-native-view-shot';

import { OverlayHost } from '@/components/Sheet/OverlayHost';
import { createAppTheme } from '@/theme';
import { parseWallTime } from '@/utils/compoundTime';

import { createDeviceConnectivity } from './connectivity';
import { type DateTimePickerProps, DeviceDateTimePicker } from './DateTimePicker';
import { deviceDisplay } from './display';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { deviceLocale } from './locale';
import { deviceScanner } from './scanner';
import { deviceSharing } from './sharing';
import { deviceTokenStorage } from './tokenStorage';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-brightness');
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-secure-store');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/pass.png', releaseCapture: jest.fn() }));

const isIos = Platform.OS === 'ios';

test("reachability is probed at the compound's server", () => {
  createDeviceConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the network state %j is online: %s', (state, expected) => {
  const listener = jest.fn();
  createDeviceConnectivity('').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0][0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the network state is read again on returning to the app', () => {
  createDeviceConnectivity('');

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the system theme removes the override of the native theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceDisplay.setNativeTheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('the token is saved in the keychain of this device only', async () => {
  await deviceTokenStorage.saveToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('restoring the screen undoes brightness and keep-awake', async () => {
  jest.mocked(Brightness.getBrightnessAsync).mockResolvedValue(0.4);
  const restoreScreen = await deviceDisplay.brightenScreen();

  await restoreScreen();

  expect(jest.mocked(Brightness.setBrightnessAsync).mock.calls).toEqual(isIos ? [[1], [0.4]] : [[1]]);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('each signal has its own vibration', async () => {
  await Promise.all((['success', 'warning', 'error'] as const).map(deviceHaptics.playSignal));

  expect(new Set(jest.mocked(Haptics.notificationAsync).mock.calls.flat()).size).toBe(3);
});

test('the dialer gets only digits and a plus', async () => {
  await deviceLinks.openDialer('\u2066+20 100 123-4567\u2069');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+201001234567');
});

test('English also forbids the layout direction of a right-to-left phone', () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  deviceLocale.setLayoutRtl(false);

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('the share sheet gets the image, with its text on iOS', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSharing.shareViewImage({} as View, 'Valid today');

  expect(isIos ? share.mock.calls : jest.mocked(shareAsync).mock.calls).toEqual([
    isIos
      ? [{ url: 'file:///cache/pass.png', message: 'Valid today' }]
      : ['/cache/pass.png', { mimeType: 'image/png', dialogTitle: 'Valid today' }],
  ]);
});

test('a shared image is deleted on request', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSharing.shareViewImage({} as View, 'Valid today');

  deviceSharing.deleteSharedImages();

  expect(jest.mocked(releaseCapture).mock.lastCall?.[0]).toBe('/cache/pass.png');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the camera permission %j is %s', async (response, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await deviceScanner.getPermission()).toBe(expected);
});

test('the camera reports the text of a QR code', () => {
  const onCode = jest.fn();
  render(<deviceScanner.View isTorchOn={false} onCode={onCode} />);

  fireEvent(screen.root, 'barcodeScanned', { data: 'payload' });

  expect(onCode).toHaveBeenCalledWith('payload');
});

describe('the picker', () => {
  const value = parseWallTime('2027-01-10T18:00');

  function renderPicker(props: Pick<DateTimePickerProps, 'mode'>) {
    const onPick = jest.fn();
    const buildTree = () => (
      <PaperProvider theme={createAppTheme(false)}>
        <OverlayHost>
          <DeviceDateTimePicker {...props} title="From" value={value} onPick={onPick} onCancel={jest.fn()} />
        </OverlayHost>
      </PaperProvider>
    );
    render(buildTree());
    return { onPick, rerenderPicker: () => screen.rerender(buildTree()) };
  }

  const getAndroidDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  function chooseDate(date: Date) {
    if (!isIos) return getAndroidDialog().onValueChange({}, date);
    fireEvent(screen.UNSAFE_getByProps({ timeZoneName: 'UTC' }), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  test("returns the compound's clock reading", () => {
    const { onPick } = renderPicker({ mode: 'time' });

    chooseDate(new Date('2027-01-10T20:30:00Z'));

    expect(onPick.mock.calls[0][0].format('HH:mm')).toBe('20:30');
  });

  test('returns the chosen day', () => {
    const { onPick } = renderPicker({ mode: 'date' });

    chooseDate(isIos ? new Date('2027-01-15T18:00:00Z') : new Date(2027, 0, 15, 12));

    expect(onPick.mock.calls[0][0].format('YYYY-MM-DD')).toBe('2027-01-15');
  });

  test("opens Android's dialog once, however often its props change", () => {
    renderPicker({ mode: 'date' }).rerenderPicker();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });
});
