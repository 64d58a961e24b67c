import type { CompoundMapComponent } from '@/services/CompoundMap';
import { TileMap } from '@/services/map/TileMap';

/** The browser has no MapKit, so it shows Android's view. */
export const FakeCompoundMap: CompoundMapComponent = TileMap;
