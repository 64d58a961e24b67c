import {
  type Coordinate,
  getMetersPerPoint,
  measureDistance,
  MIN_TILE_ZOOM,
  projectCoordinate,
  TILE_SIZE,
} from '@/services/map/projection';
import type { MapData, Place, TileArea } from '@/services/map/types';

import { getBounds, getCategory, getCenter, getNames, type MapFeature } from './features';

const SURROUNDINGS_METERS = 600;
/** Each becomes 42 images: three zoom levels in two themes. */
const MAX_BASE_TILE_COUNT = 16;
const DEFAULT_GATE_NAMES = { en: 'Main gate', ar: 'البوابة الرئيسية' };

function computeTileArea(boundary: MapFeature): TileArea {
  const { northWest, southEast } = getBounds(boundary);
  const margin = SURROUNDINGS_METERS / getMetersPerPoint(northWest.latitude, MIN_TILE_ZOOM);
  const start = projectCoordinate(northWest, MIN_TILE_ZOOM);
  const end = projectCoordinate(southEast, MIN_TILE_ZOOM);
  const x = Math.floor((start.x - margin) / TILE_SIZE);
  const y = Math.floor((start.y - margin) / TILE_SIZE);
  const columnCount = Math.ceil((end.x + margin) / TILE_SIZE) - x;
  const rowCount = Math.ceil((end.y + margin) / TILE_SIZE) - y;
  if (columnCount * rowCount > MAX_BASE_TILE_COUNT) {
    throw new Error(
      `The boundary needs ${columnCount * rowCount} tiles at zoom ${MIN_TILE_ZOOM}; the limit is ${MAX_BASE_TILE_COUNT}.`,
    );
  }
  return { x, y, columnCount, rowCount };
}

function isInArea(coordinate: Coordinate, area: TileArea): boolean {
  const { x, y } = projectCoordinate(coordinate, MIN_TILE_ZOOM);
  const column = x / TILE_SIZE - area.x;
  const row = y / TILE_SIZE - area.y;
  return column >= 0 && column < area.columnCount && row >= 0 && row < area.rowCount;
}

/** Finds the compound, its main gate and the places around it, nearest to the gate first. */
export function describeCompound(features: MapFeature[]): Omit<MapData, 'version' | 'attribution'> {
  const [boundary, ...otherBoundaries] = features.filter(
    ({ shape, tags }) => shape === 'area' && tags.residential === 'gated',
  );
  const names = boundary && getNames(boundary.tags);
  if (!boundary || !names || otherBoundaries.length > 0) {
    throw new Error('The file must have exactly one polygon with residential=gated, and it must have a name.');
  }
  const gateFeature = features.find((feature) => getCategory(feature) === 'gate' && feature.tags.entrance === 'main');
  if (!gateFeature) throw new Error('The file must have a point with barrier=gate and entrance=main.');

  const area = computeTileArea(boundary);
  const gate: Place = {
    id: 'gate',
    names: getNames(gateFeature.tags) ?? DEFAULT_GATE_NAMES,
    category: 'gate',
    ...getCenter(gateFeature),
  };
  const places = features
    .flatMap((feature, index): Place[] => {
      const placeNames = getNames(feature.tags);
      const category = getCategory(feature);
      if (feature === gateFeature) return [gate];
      return placeNames && category ? [{ id: String(index), names: placeNames, category, ...getCenter(feature) }] : [];
    })
    .filter((place) => isInArea(place, area))
    .sort((first, second) => measureDistance(gate, first) - measureDistance(gate, second));
  return { area, compound: { names, ...getCenter(boundary) }, gate, places };
}
