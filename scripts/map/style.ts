import { darkPalette, lightPalette } from '@/theme/palettes';

const LIGHT_COLORS = {
  land: '#F3EFE6',
  residential: '#ECEAE6',
  commercial: '#F7EBDA',
  compound: '#E4F0D9',
  boundary: '#0065F4',
  green: '#C3E3B2',
  pitch: '#9CD3A2',
  tree: '#93C98A',
  water: '#A3D5F5',
  waterEdge: '#7FC0EC',
  building: '#F3E6D0',
  buildingEdge: '#C4B293',
  road: '#FFFFFF',
  roadEdge: '#D6D2C9',
  mainRoad: '#FFE9A3',
  mainRoadEdge: '#E8C766',
  footway: '#FBF4E4',
  text: '#4A4A4A',
  halo: '#FFFFFF',
};
const DARK_COLORS: typeof LIGHT_COLORS = {
  land: '#1B2028',
  residential: '#20262F',
  commercial: '#2A282B',
  compound: '#1C2E2B',
  boundary: '#6EB6FF',
  green: '#1F4434',
  pitch: '#2A5C42',
  tree: '#2C6146',
  water: '#174672',
  waterEdge: '#225A8E',
  building: '#343D4B',
  buildingEdge: '#4C5868',
  road: '#465163',
  roadEdge: '#171B22',
  mainRoad: '#756744',
  mainRoadEdge: '#171B22',
  footway: '#46594F',
  text: '#DCE1E8',
  halo: '#14181E',
};

export const THEMES = {
  light: { colors: LIGHT_COLORS, tones: lightPalette.tones },
  dark: { colors: DARK_COLORS, tones: darkPalette.tones },
};

export type MapTheme = (typeof THEMES)['light'];

type ColorName = keyof typeof LIGHT_COLORS;

/** Drawn in this order, below the roads. */
export const AREA_STYLES: { selectors: string[]; fill: ColorName; edge?: ColorName }[] = [
  { selectors: ['landuse=residential'], fill: 'residential' },
  { selectors: ['landuse=commercial', 'landuse=retail', 'amenity'], fill: 'commercial' },
  { selectors: ['residential=gated'], fill: 'compound' },
  { selectors: ['leisure', 'landuse=grass', 'landuse=forest', 'natural=wood'], fill: 'green' },
  { selectors: ['leisure=pitch'], fill: 'pitch', edge: 'footway' },
  { selectors: ['natural=water', 'leisure=swimming_pool'], fill: 'water', edge: 'waterEdge' },
];

/** Drawn in this order. */
export const ROAD_STYLES: { classes: string[]; widthMeters: number; fill: ColorName; edge?: ColorName }[] = [
  { classes: ['footway', 'path', 'pedestrian', 'cycleway'], widthMeters: 3, fill: 'footway' },
  { classes: ['service', 'living_street'], widthMeters: 6, fill: 'road', edge: 'roadEdge' },
  { classes: ['residential', 'unclassified'], widthMeters: 11, fill: 'road', edge: 'roadEdge' },
  { classes: ['tertiary', 'secondary'], widthMeters: 19, fill: 'road', edge: 'roadEdge' },
  { classes: ['primary', 'trunk', 'motorway'], widthMeters: 28, fill: 'mainRoad', edge: 'mainRoadEdge' },
];
