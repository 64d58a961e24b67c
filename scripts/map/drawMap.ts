import {
  type Coordinate,
  getMetersPerPoint,
  MIN_TILE_ZOOM,
  projectCoordinate,
  TILE_PIXEL_RATIO,
  TILE_SIZE,
} from '@/services/map/projection';
import type { MapData } from '@/services/map/types';

import { hasAnyTag, type MapFeature } from './features';
import { drawLabels } from './labels';
import { AREA_STYLES, type MapTheme, ROAD_STYLES } from './style';

const TREE_RADIUS_METERS = 4.5;

/** Returns an SVG image of the whole tile area at `zoom`. Cutting one image keeps labels whole across tiles. */
export function drawMap(
  features: MapFeature[],
  { area, gate }: Pick<MapData, 'area' | 'gate'>,
  zoom: number,
  theme: MapTheme,
): string {
  const { colors } = theme;
  const baseTileSize = TILE_SIZE * 2 ** (zoom - MIN_TILE_ZOOM);
  const width = area.columnCount * baseTileSize;
  const height = area.rowCount * baseTileSize;
  const metersPerPoint = getMetersPerPoint(gate.latitude, zoom);

  function projectToPixels(coordinate: Coordinate) {
    const { x, y } = projectCoordinate(coordinate, zoom);
    return { x: x - area.x * baseTileSize, y: y - area.y * baseTileSize };
  }

  function drawFeatures(shape: MapFeature['shape'], selectors: string[], attributes: string): string {
    const formatPath = (path: Coordinate[]) =>
      `M${path
        .map(projectToPixels)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}${shape === 'line' ? '' : 'Z'}`;
    const elements = features
      .filter((feature) => feature.shape === shape && hasAnyTag(feature.tags, selectors))
      .map(({ paths }) => `<path d="${paths.map(formatPath).join('')}"/>`);
    return `<g ${attributes}>${elements.join('')}</g>`;
  }

  function drawRoads({ classes, widthMeters }: (typeof ROAD_STYLES)[number], color: string, extraWidth: number) {
    const selectors = classes.flatMap((name) => [`highway=${name}`, `highway=${name}_link`]);
    return drawFeatures(
      'line',
      selectors,
      `stroke="${color}" stroke-width="${widthMeters / metersPerPoint + extraWidth}"`,
    );
  }

  const layers = [
    `<rect width="${width}" height="${height}" fill="${colors.land}"/>`,
    ...AREA_STYLES.map(({ selectors, fill, edge }) =>
      drawFeatures('area', selectors, `fill="${colors[fill]}" stroke="${edge ? colors[edge] : 'none'}"`),
    ),
    drawFeatures(
      'area',
      ['residential=gated'],
      `stroke="${colors.boundary}" stroke-width="1.5" stroke-dasharray="5 4"`,
    ),
    // A point is a path of zero length, which its round cap draws as a disc.
    drawFeatures(
      'point',
      ['natural=tree'],
      `stroke="${colors.tree}" stroke-width="${(2 * TREE_RADIUS_METERS) / metersPerPoint}"`,
    ),
    ...ROAD_STYLES.map((style) => (style.edge ? drawRoads(style, colors[style.edge], 1.5) : '')),
    ...ROAD_STYLES.map((style) => drawRoads(style, colors[style.fill], 0)),
    drawFeatures(
      'area',
      ['building'],
      `fill="${colors.building}" stroke="${colors.buildingEdge}" stroke-width="${0.9 / metersPerPoint}"`,
    ),
    drawLabels(features, gate, { zoom, theme, projectToPixels }),
  ];
  const size = `width="${width * TILE_PIXEL_RATIO}" height="${height * TILE_PIXEL_RATIO}" viewBox="0 0 ${width} ${height}"`;
  const defaults = 'fill="none" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${defaults}>${layers.join('')}</svg>`;
}
