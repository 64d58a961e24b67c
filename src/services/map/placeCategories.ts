import type { IconName } from '@/components/Icon/Icon';
import type { Tone } from '@/theme/palettes';

/** The tiles and the search results draw a category alike. */
export const PLACE_CATEGORIES = {
  gate: { icon: 'shield-checkmark', tone: 'primary' },
  hospital: { icon: 'medkit', tone: 'danger' },
  pharmacy: { icon: 'medical', tone: 'danger' },
  police: { icon: 'shield', tone: 'primary' },
  school: { icon: 'school', tone: 'violet' },
  worship: { icon: 'star', tone: 'success' },
  food: { icon: 'restaurant', tone: 'warning' },
  cafe: { icon: 'cafe', tone: 'warning' },
  shop: { icon: 'cart', tone: 'violet' },
  bank: { icon: 'card', tone: 'neutral' },
  fuel: { icon: 'car', tone: 'neutral' },
  transit: { icon: 'bus', tone: 'primary' },
  water: { icon: 'water', tone: 'primary' },
  sport: { icon: 'football', tone: 'success' },
  park: { icon: 'leaf', tone: 'success' },
  office: { icon: 'business', tone: 'primary' },
  building: { icon: 'home', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type PlaceCategory = keyof typeof PLACE_CATEGORIES;
