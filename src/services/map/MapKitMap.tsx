import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@/components/EmptyState/EmptyState';
import { layoutStyles } from '@/components/Layout/Layout';
import { t } from '@/i18n';
import { useAppTheme } from '@/theme';

import { tileImages } from '../../../assets/map/tileImages';

import { CAMERA_MOVE_MS, mapData, MAX_VIEW_ZOOM } from './mapData';
import { MapPin } from './MapPin';
import {
  type Coordinate,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  projectCoordinate,
  TILE_PIXEL_RATIO,
  TILE_SIZE,
  unprojectPoint,
} from './projection';
import type { CompoundMapProps, MapCamera } from './types';

/** MapKit reads tiles from a URL template, so the bundled ones are copied to files named by their numbers. */
async function copyTilesToDisk(theme: keyof typeof tileImages): Promise<string> {
  const directory = new Directory(Paths.cache, `map-${mapData.version}-${theme}`);
  directory.create({ idempotent: true });
  await Promise.all(
    Object.entries(tileImages[theme]).map(async ([name, image]) => {
      const file = new File(directory, `${name}.png`);
      if (file.exists) return;
      const { localUri } = await Asset.fromModule(image).downloadAsync();
      await new File(localUri!).copy(file);
    }),
  );
  return `${directory.uri.replace(/\/$/, '')}/{z}-{x}-{y}.png`;
}

const getLongitudeSpan = (zoom: number, width: number) => (360 * width) / (TILE_SIZE * 2 ** zoom);

/** MapKit widens the region to the view's shape, so its longitude span alone sets the zoom. */
function buildRegion({ latitude, longitude, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = getLongitudeSpan(Math.min(Math.max(zoom, MIN_TILE_ZOOM), MAX_VIEW_ZOOM), width);
  return { latitude, longitude, longitudeDelta, latitudeDelta: longitudeDelta / 2 };
}

/** Returns the nearest coordinate that has tiles, or undefined if `coordinate` has them. */
function findNearestCovered(coordinate: Coordinate): Coordinate | undefined {
  const { area } = mapData;
  const point = projectCoordinate(coordinate, MIN_TILE_ZOOM);
  const x = Math.min(Math.max(point.x, area.x * TILE_SIZE), (area.x + area.columnCount) * TILE_SIZE);
  const y = Math.min(Math.max(point.y, area.y * TILE_SIZE), (area.y + area.rowCount) * TILE_SIZE);
  return Math.hypot(x - point.x, y - point.y) > 1 ? unprojectPoint({ x, y }, MIN_TILE_ZOOM) : undefined;
}

export function MapKitMap({ handleRef, initialCamera, markers }: CompoundMapProps) {
  const theme = useAppTheme().dark ? 'dark' : 'light';
  const { width } = useWindowDimensions();
  const mapView = useRef<MapView>(null);
  const camera = useRef(initialCamera);
  const tiles = useQuery({
    queryKey: ['map-tiles', theme],
    queryFn: () => copyTilesToDisk(theme),
    networkMode: 'always',
  });

  function moveCamera(target: MapCamera) {
    mapView.current?.animateToRegion(buildRegion(target, width), CAMERA_MOVE_MS);
  }

  function trackRegion({ latitude, longitude, longitudeDelta }: Region) {
    const zoom = Math.log2(getLongitudeSpan(0, width) / longitudeDelta);
    camera.current = { latitude, longitude, zoom };
    const coveredCoordinate = findNearestCovered(camera.current);
    if (coveredCoordinate) moveCamera({ ...coveredCoordinate, zoom });
  }

  useImperativeHandle(handleRef, () => ({
    moveCamera,
    changeZoom: (step) => moveCamera({ ...camera.current, zoom: camera.current.zoom + step }),
  }));

  if (!tiles.data) {
    return (
      <View style={[layoutStyles.flexible, layoutStyles.centered]}>
        {tiles.isError ? (
          <EmptyState
            icon="map"
            tone="danger"
            title={t('common.loadFailed')}
            message={t('map.copyFailed')}
            action={{ label: t('common.retry'), onPress: tiles.refetch }}
          />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} />
        )}
      </View>
    );
  }
  return (
    <MapView
      ref={mapView}
      initialRegion={buildRegion(initialCamera, width)}
      minZoomLevel={MIN_TILE_ZOOM}
      maxZoomLevel={MAX_VIEW_ZOOM}
      pitchEnabled={false}
      rotateEnabled={false}
      onRegionChangeComplete={trackRegion}
      style={StyleSheet.absoluteFill}
    >
      <UrlTile
        urlTemplate={tiles.data}
        shouldReplaceMapContent
        tileSize={TILE_SIZE * TILE_PIXEL_RATIO}
        maximumNativeZ={MAX_TILE_ZOOM}
      />
      {markers.map((marker) => (
        <Marker key={marker.id} coordinate={{ latitude: marker.latitude, longitude: marker.longitude }}>
          <MapPin marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
