/** Positions on the tile view's plane: points at MAX_TILE_ZOOM, measured from the middle of the tile area. */
import { mapData, MAX_VIEW_ZOOM } from './mapData';
import { type Coordinate, MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Point, projectCoordinate, TILE_SIZE } from './projection';

export interface Size {
  width: number;
  height: number;
}

/** The position in the middle of the viewport, and screen points per plane point. */
export interface PlaneCamera extends Point {
  scale: number;
}

/** Columns and rows count from the tile area's north-west corner; the last ones are included. */
export type TileRange = [zoom: number, firstColumn: number, lastColumn: number, firstRow: number, lastRow: number];

export interface Tile extends Point {
  /** The key of the tile's image: zoom-x-y in XYZ numbering. */
  name: string;
  size: number;
}

const { area } = mapData;

export function getScale(zoom: number): number {
  'worklet';
  return 2 ** (zoom - MAX_TILE_ZOOM);
}

const BASE_TILE_SIZE = TILE_SIZE / getScale(MIN_TILE_ZOOM);
export const PLANE_SIZE: Size = { width: area.columnCount * BASE_TILE_SIZE, height: area.rowCount * BASE_TILE_SIZE };
export const BASE_TILE_RANGE: TileRange = [MIN_TILE_ZOOM, 0, area.columnCount - 1, 0, area.rowCount - 1];

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getPlanePosition(coordinate: Coordinate): Point {
  const { x, y } = projectCoordinate(coordinate, MAX_TILE_ZOOM);
  return {
    x: x - area.x * BASE_TILE_SIZE - PLANE_SIZE.width / 2,
    y: y - area.y * BASE_TILE_SIZE - PLANE_SIZE.height / 2,
  };
}

/** Returns the nearest camera at which the tiles fill `viewport`. */
export function constrainCamera(camera: PlaneCamera, viewport: Size): PlaneCamera {
  'worklet';
  const minScale = Math.max(viewport.width / PLANE_SIZE.width, viewport.height / PLANE_SIZE.height);
  const scale = clampValue(camera.scale, minScale, getScale(MAX_VIEW_ZOOM));
  const maxX = (PLANE_SIZE.width - viewport.width / scale) / 2;
  const maxY = (PLANE_SIZE.height - viewport.height / scale) / 2;
  return { x: clampValue(camera.x, -maxX, maxX), y: clampValue(camera.y, -maxY, maxY), scale };
}

/** Scales by `factor`, and keeps the map still under `focus`, a position in the viewport. */
export function zoomCamera(camera: PlaneCamera, factor: number, focus: Point, viewport: Size): PlaneCamera {
  'worklet';
  const { scale } = constrainCamera({ x: 0, y: 0, scale: camera.scale * factor }, viewport);
  const shift = 1 / camera.scale - 1 / scale;
  const x = camera.x + (focus.x - viewport.width / 2) * shift;
  const y = camera.y + (focus.y - viewport.height / 2) * shift;
  return constrainCamera({ x, y, scale }, viewport);
}

export function getVisibleRange(camera: PlaneCamera, viewport: Size): TileRange {
  'worklet';
  const zoom = clampValue(Math.round(MAX_TILE_ZOOM + Math.log2(camera.scale)), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const tileSize = TILE_SIZE / getScale(zoom);
  const getIndex = (position: number, planeLength: number) =>
    clampValue(Math.floor((position + planeLength / 2) / tileSize), 0, planeLength / tileSize - 1);
  const halfWidth = viewport.width / camera.scale / 2;
  const halfHeight = viewport.height / camera.scale / 2;
  return [
    zoom,
    getIndex(camera.x - halfWidth, PLANE_SIZE.width),
    getIndex(camera.x + halfWidth, PLANE_SIZE.width),
    getIndex(camera.y - halfHeight, PLANE_SIZE.height),
    getIndex(camera.y + halfHeight, PLANE_SIZE.height),
  ];
}

/** Each tile's position is its middle. */
export function listTiles([zoom, firstColumn, lastColumn, firstRow, lastRow]: TileRange): Tile[] {
  const size = TILE_SIZE / getScale(zoom);
  const subdivision = BASE_TILE_SIZE / size;
  const tiles: Tile[] = [];
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    for (let row = firstRow; row <= lastRow; row += 1) {
      tiles.push({
        name: `${zoom}-${area.x * subdivision + column}-${area.y * subdivision + row}`,
        size,
        x: (column + 0.5) * size - PLANE_SIZE.width / 2,
        y: (row + 0.5) * size - PLANE_SIZE.height / 2,
      });
    }
  }
  return tiles;
}
