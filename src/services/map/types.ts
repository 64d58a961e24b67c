import type { Ref } from 'react';

import type { Language } from '@/i18n/resources';

import type { PlaceCategory } from './placeCategories';
import type { Coordinate } from './projection';

export interface Place extends Coordinate {
  id: string;
  names: Record<Language, string>;
  category: PlaceCategory;
}

export interface MapCamera extends Coordinate {
  zoom: number;
}

/** The tiles at MIN_TILE_ZOOM, from the north-west one. The deeper zooms cover the same ground. */
export interface TileArea {
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
}

/** The content of assets/map/map.json. */
export interface MapData {
  /** A hash of the tiles. */
  version: string;
  attribution: Record<Language, string>;
  area: TileArea;
  compound: Coordinate & Pick<Place, 'names'>;
  gate: Place;
  places: Place[];
}

export interface MapMarker extends Coordinate {
  id: string;
  label: string;
  variant: 'gate' | 'selection';
}

export interface CompoundMapHandle {
  moveCamera(camera: MapCamera): void;
  changeZoom(step: number): void;
}

export interface CompoundMapProps {
  handleRef: Ref<CompoundMapHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
}
