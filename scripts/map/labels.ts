/** Lays out the labels of one zoom level. A label that would overlap a more important one is left out. */
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { PLACE_CATEGORIES, type PlaceCategory } from '@/services/map/placeCategories';
import { type Coordinate, MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Point } from '@/services/map/projection';

import { getCategory, getCenter, getNames, type MapFeature } from './features';
import type { MapTheme } from './style';

interface Label extends Point {
  width: number;
  height: number;
  svg: string;
}

export interface LabelContext {
  zoom: number;
  theme: MapTheme;
  projectToPixels(coordinate: Coordinate): Point;
}

const FONT_SIZE = 10.5;
const LINE_HEIGHT = 13;
const CHARACTER_WIDTH = 0.56 * FONT_SIZE;
const ICON_RADIUS = 9;
/** The space that the app's gate marker covers. */
const GATE_MARKER_SIZE = { width: 110, height: 50, offsetY: -18 };

function drawText(text: string, { x, y }: Point, color: string, halo: string, size = FONT_SIZE): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const attributes = `x="${x}" y="${y + size / 3}" font-family="Inter, Cairo" font-weight="600" font-size="${size}" text-anchor="middle"`;
  return (
    `<text ${attributes} fill="${halo}" stroke="${halo}" stroke-width="2.5" stroke-linejoin="round">${escapedText}</text>` +
    `<text ${attributes} fill="${color}">${escapedText}</text>`
  );
}

function listNames(feature: MapFeature): string[] {
  return [...new Set(Object.values(getNames(feature.tags) ?? {}))];
}

/** An icon, with `names` on the lines below it. */
function createIconLabel({ x, y }: Point, category: PlaceCategory, names: string[], theme: MapTheme): Label {
  const { icon, tone } = PLACE_CATEGORIES[category];
  const { color } = theme.tones[tone];
  const { halo } = theme.colors;
  const textHeight = names.length * LINE_HEIGHT;
  const svg = [
    `<circle cx="${x}" cy="${y}" r="${ICON_RADIUS}" fill="${color}" stroke="${halo}" stroke-width="1.5"/>`,
    `<text x="${x}" y="${y + 4.2}" font-family="Ionicons" font-size="11" text-anchor="middle" fill="${halo}">&#${glyphs[icon]};</text>`,
    ...names.map((name, index) => drawText(name, { x, y: y + ICON_RADIUS + (index + 0.6) * LINE_HEIGHT }, color, halo)),
  ].join('');
  const width = Math.max(2 * ICON_RADIUS, ...names.map((name) => name.length * CHARACTER_WIDTH));
  return { x, y: y + textHeight / 2, width, height: 2 * ICON_RADIUS + textHeight + 2, svg };
}

/** One candidate on the middle of each segment that is long enough, longest first. */
function createRoadLabels(feature: MapFeature, { projectToPixels, theme: { colors } }: LabelContext): Label[] {
  const text = listNames(feature).join(' · ');
  const textWidth = text.length * CHARACTER_WIDTH;
  return feature.paths
    .map((path) => path.map(projectToPixels))
    .flatMap((points) => points.slice(1).map((end, index) => ({ start: points[index]!, end })))
    .map(({ start, end }) => ({ start, end, length: Math.hypot(end.x - start.x, end.y - start.y) }))
    .filter(({ length }) => length > textWidth)
    .sort((first, second) => second.length - first.length)
    .map(({ start, end }) => {
      const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      const rotation = `rotate(${(angle * 180) / Math.PI} ${middle.x} ${middle.y})`;
      return {
        ...middle,
        width: Math.cos(angle) * textWidth + LINE_HEIGHT,
        height: Math.abs(Math.sin(angle)) * textWidth + LINE_HEIGHT,
        svg: `<g transform="${rotation}">${drawText(text, middle, colors.text, colors.halo)}</g>`,
      };
    });
}

/** The alternatives for one feature, best first. */
function listCandidates(feature: MapFeature, context: LabelContext): Label[] {
  const names = listNames(feature);
  if (names.length === 0) return [];
  if (feature.shape === 'line') return feature.tags.highway ? createRoadLabels(feature, context) : [];

  const { zoom, theme, projectToPixels } = context;
  const center = projectToPixels(getCenter(feature));
  const category = getCategory(feature);
  if (category === 'building') {
    const text = feature.tags.ref ?? names[0]!;
    const svg = drawText(text, center, theme.colors.text, theme.colors.building);
    return zoom === MAX_TILE_ZOOM ? [{ ...center, width: text.length * CHARACTER_WIDTH, height: FONT_SIZE, svg }] : [];
  }
  if (!category) return [];
  const iconAlone = createIconLabel(center, category, [], theme);
  return zoom === MIN_TILE_ZOOM ? [iconAlone] : [createIconLabel(center, category, names, theme), iconAlone];
}

function isOverlapping(first: Label, second: Label): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getLabelRank(feature: MapFeature): number {
  if (feature.shape === 'line') return 2;
  return getCategory(feature) === 'building' ? 0 : 1;
}

export function drawLabels(features: MapFeature[], gate: Coordinate, context: LabelContext): string {
  const { x, y } = context.projectToPixels(gate);
  const labels: Label[] = [{ ...GATE_MARKER_SIZE, x, y: y + GATE_MARKER_SIZE.offsetY, svg: '' }];
  for (const feature of [...features].sort((first, second) => getLabelRank(first) - getLabelRank(second))) {
    const label = listCandidates(feature, context).find((candidate) =>
      labels.every((placed) => !isOverlapping(candidate, placed)),
    );
    if (label) labels.push(label);
  }
  return labels.map(({ svg }) => svg).join('');
}
