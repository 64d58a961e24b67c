import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { MapKitMap } from './map/MapKitMap';
import { TileMap } from './map/TileMap';
import type { CompoundMapProps } from './map/types';

export type CompoundMapComponent = ComponentType<CompoundMapProps>;

// On Android, react-native-maps crashes without a Google Maps key, even for local tiles.
export const DeviceCompoundMap: CompoundMapComponent = Platform.OS === 'ios' ? MapKitMap : TileMap;
