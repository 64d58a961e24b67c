import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createAppTheme } from '@/theme';

import { tileImages } from '../../../assets/map/tileImages';
import { DeviceCompoundMap } from '../CompoundMap';

import { mapData } from './mapData';
import { constrainCamera, getVisibleRange, listTiles, zoomCamera } from './tileGeometry';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', UrlTile: 'UrlTile' }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/tile.png' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}/`, create: jest.fn() })),
  File: jest.fn(() => ({ exists: false, copy: jest.fn() })),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const VIEWPORT = { width: 390, height: 760 };
const positions = fc.integer({ min: -5000, max: 5000 });
const cameras = fc.record({ x: positions, y: positions, scale: fc.double({ min: 0.01, max: 10, noNaN: true }) });

test('MapKit mounts on iOS alone, and its content is replaced by files on the phone', async () => {
  jest.useFakeTimers();
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
      <PaperProvider theme={createAppTheme(false)}>
        <DeviceCompoundMap
          handleRef={null}
          initialCamera={{ ...mapData.compound, zoom: 16 }}
          markers={[{ ...mapData.gate, label: 'Main gate', variant: 'gate' }]}
        />
      </PaperProvider>
    </QueryClientProvider>,
  );
  // MapKit waits for its tile files, and the tile view chooses its tiles in the first animation frame.
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByLabelText('Main gate')).toBeOnTheScreen();
  const urlTemplate = `file:///cache/map-${mapData.version}-light/{z}-{x}-{y}.png`;
  expect(screen.UNSAFE_queryAllByType('UrlTile').map(({ props }) => props)).toMatchObject(
    Platform.OS === 'ios' ? [{ urlTemplate, shouldReplaceMapContent: true }] : [],
  );
});

test('bundled tiles fill the viewport from any camera', () => {
  fc.assert(
    fc.property(cameras, (requestedCamera) => {
      const camera = constrainCamera(requestedCamera, VIEWPORT);
      const tiles = listTiles(getVisibleRange(camera, VIEWPORT));
      const isCovered = (direction: number) => {
        const x = camera.x + (direction * (VIEWPORT.width / 2 - 0.01)) / camera.scale;
        const y = camera.y + (direction * (VIEWPORT.height / 2 - 0.01)) / camera.scale;
        return tiles.some((tile) => Math.max(Math.abs(tile.x - x), Math.abs(tile.y - y)) <= tile.size / 2);
      };
      const isBundled = tiles.every(({ name }) => name in tileImages.light && name in tileImages.dark);
      return isBundled && isCovered(-1) && isCovered(1);
    }),
  );
});

test('a pinch keeps the map still under the fingers', () => {
  const focus = { x: VIEWPORT.width / 2 + 100, y: VIEWPORT.height / 2 };

  expect(zoomCamera({ x: 0, y: 0, scale: 0.5 }, 2, focus, VIEWPORT)).toEqual({ x: 100, y: 0, scale: 1 });
});
