/** Web Mercator, as used by XYZ tiles. */

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A tile's edge on screen, in points. */
export const TILE_SIZE = 256;
/** A tile image has this many pixels per point. */
export const TILE_PIXEL_RATIO = 2;
export const MIN_TILE_ZOOM = 15;
export const MAX_TILE_ZOOM = 17;

const EQUATOR_METERS = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the position in points from the world's north-west corner at `zoom`. */
export function projectCoordinate({ latitude, longitude }: Coordinate, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return { x: (longitude / 360 + 0.5) * worldSize, y: (0.5 - northing / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return { latitude: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE, longitude: (x / worldSize - 0.5) * 360 };
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_METERS * Math.cos(latitude * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}

/** The straight-line distance in meters, for places a few kilometers apart. */
export function measureDistance(from: Coordinate, to: Coordinate): number {
  const start = projectCoordinate(from, 0);
  const end = projectCoordinate(to, 0);
  return Math.hypot(end.x - start.x, end.y - start.y) * getMetersPerPoint(from.latitude, 0);
}
