import generatedData from '../../../assets/map/map.json';

import { MAX_TILE_ZOOM } from './projection';
import type { MapData } from './types';

export const mapData = generatedData as MapData;

/** The deepest tiles stay legible when enlarged by one level. */
export const MAX_VIEW_ZOOM = MAX_TILE_ZOOM + 1;
export const CAMERA_MOVE_MS = 350;
