/** Reads GeoJSON whose properties are OpenStreetMap tags. */
import * as z from 'zod/mini';

import type { PlaceCategory } from '@/services/map/placeCategories';
import type { Coordinate } from '@/services/map/projection';
import type { MapData, Place } from '@/services/map/types';

export type Tags = Record<string, string | undefined>;

export interface MapFeature {
  tags: Tags;
  shape: 'point' | 'line' | 'area';
  /** The rings of an area, the parts of a line, or one list with the point. */
  paths: Coordinate[][];
}

/** In order: the first category with a matching tag wins. */
const CATEGORY_TAGS: Record<PlaceCategory, string[]> = {
  gate: ['barrier=gate', 'barrier=lift_gate'],
  hospital: ['amenity=hospital', 'amenity=clinic', 'amenity=doctors', 'amenity=dentist'],
  pharmacy: ['amenity=pharmacy'],
  police: ['amenity=police', 'amenity=fire_station'],
  school: ['amenity=school', 'amenity=kindergarten', 'amenity=university'],
  worship: ['amenity=place_of_worship'],
  food: ['amenity=restaurant', 'amenity=fast_food'],
  cafe: ['amenity=cafe'],
  shop: ['shop'],
  bank: ['amenity=bank', 'amenity=atm'],
  fuel: ['amenity=fuel'],
  transit: ['highway=bus_stop', 'amenity=bus_station'],
  water: ['leisure=water_park', 'leisure=swimming_pool', 'natural=water'],
  sport: ['leisure=pitch', 'leisure=sports_centre', 'leisure=fitness_centre', 'leisure=golf_course'],
  park: ['leisure=park', 'leisure=garden', 'leisure=playground'],
  office: ['office', 'amenity'],
  building: ['building'],
};

const OPEN_STREET_MAP_ATTRIBUTION = { en: '© OpenStreetMap contributors', ar: '© مساهمو OpenStreetMap' };

const position = z.pipe(
  z.tuple([z.number().check(z.gte(-180), z.lte(180)), z.number().check(z.gte(-85), z.lte(85))], z.number()),
  z.transform(([longitude, latitude]): Coordinate => ({ latitude, longitude })),
);
const path = z.array(position).check(z.minLength(2));
const paths = z.array(path).check(z.minLength(1));
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('LineString'), coordinates: path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: paths }),
  z.object({ type: z.literal('Polygon'), coordinates: paths }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(paths).check(z.minLength(1)) }),
]);
const collectionSchema = z.object({
  attribution: z.optional(z.string()),
  'attribution:ar': z.optional(z.string()),
  features: z.array(
    z.object({ properties: z.nullable(z.record(z.string(), z.coerce.string())), geometry: geometrySchema }),
  ),
});

function readGeometry(geometry: z.infer<typeof geometrySchema>): Omit<MapFeature, 'tags'> {
  switch (geometry.type) {
    case 'Point':
      return { shape: 'point', paths: [[geometry.coordinates]] };
    case 'LineString':
      return { shape: 'line', paths: [geometry.coordinates] };
    case 'MultiLineString':
      return { shape: 'line', paths: geometry.coordinates };
    case 'Polygon':
      return { shape: 'area', paths: geometry.coordinates };
    case 'MultiPolygon':
      return { shape: 'area', paths: geometry.coordinates.flat() };
  }
}

export function parseFeatures(geoJson: string): { attribution: MapData['attribution']; features: MapFeature[] } {
  const { data, error } = collectionSchema.safeParse(JSON.parse(geoJson));
  if (error) throw new Error(`The file is not a supported GeoJSON FeatureCollection:\n${z.prettifyError(error)}`);
  const features = data.features.map(({ properties, geometry }) => ({
    tags: properties ?? {},
    ...readGeometry(geometry),
  }));
  const attribution =
    data.attribution === undefined
      ? OPEN_STREET_MAP_ATTRIBUTION
      : { en: data.attribution, ar: data['attribution:ar'] ?? data.attribution };
  return { attribution, features };
}

/** A selector is `key`, which matches any value, or `key=value`. */
export function hasAnyTag(tags: Tags, selectors: string[]): boolean {
  return selectors.some((selector) => {
    const [key, value] = selector.split('=') as [string, string?];
    return value === undefined ? key in tags : tags[key] === value;
  });
}

export function getBounds({ paths }: MapFeature): { northWest: Coordinate; southEast: Coordinate } {
  const latitudes = paths.flat().map(({ latitude }) => latitude);
  const longitudes = paths.flat().map(({ longitude }) => longitude);
  return {
    northWest: { latitude: Math.max(...latitudes), longitude: Math.min(...longitudes) },
    southEast: { latitude: Math.min(...latitudes), longitude: Math.max(...longitudes) },
  };
}

export function getCenter(feature: MapFeature): Coordinate {
  const { northWest, southEast } = getBounds(feature);
  const getMiddle = (axis: keyof Coordinate) => Number(((northWest[axis] + southEast[axis]) / 2).toFixed(6));
  return { latitude: getMiddle('latitude'), longitude: getMiddle('longitude') };
}

export function getNames(tags: Tags): Place['names'] | undefined {
  const name = tags.name ?? tags['name:en'] ?? tags['name:ar'] ?? tags.ref;
  return name ? { en: tags['name:en'] ?? name, ar: tags['name:ar'] ?? name } : undefined;
}

export function getCategory({ tags, shape }: MapFeature): PlaceCategory | undefined {
  const categories = Object.keys(CATEGORY_TAGS) as PlaceCategory[];
  return shape === 'line' ? undefined : categories.find((category) => hasAnyTag(tags, CATEGORY_TAGS[category]));
}
