/* eslint-disable @typescript-eslint/no-require-imports */
import { initializeLanguage } from '@/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// As in the app, the icon font has loaded before the first screen.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true, loadAsync: jest.fn() }));
// Jest has no layout, so the list gets a phone-sized viewport and rows of a fixed height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 800 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

fc.configureGlobal({ seed: 1 });

beforeEach(async () => {
  await initializeLanguage('en');
  await AsyncStorage.clear();
});
