export const brand = {
  navy: '#0A2A5E',
  blue: '#0065F4',
  yellow: '#FACC15',
  green: '#007A2D',
  red: '#B3261E',
  amber: '#9B4E03',
  white: '#FFFFFF',
  black: '#000000',
  paleBlue: '#D6E8FF',
  /** A surface on top of a brand colour. */
  overlay: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
} as const;

export const skylineColors = {
  ground: '#08214A',
  farBuilding: '#0B3F94',
  nearBuilding: '#0D4BAE',
  darkWindow: '#082E6E',
  paleWindow: '#6EB6FF',
} as const;

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

export interface Palette {
  page: string;
  card: string;
  field: string;
  divider: string;
  text: string;
  mutedText: string;
  fieldBorder: string;
  /** Each tone's `color` meets WCAG AA on its `tint`, on `card` and on `page`. */
  tones: Record<Tone, { color: string; tint: string }>;
}

export const lightPalette: Palette = {
  page: '#F4F6FA',
  card: '#FFFFFF',
  field: '#F0F2F5',
  divider: '#E3E7EE',
  text: '#252525',
  mutedText: '#666666',
  fieldBorder: '#888888',
  tones: {
    primary: { color: '#0065F4', tint: '#EDF8FF' },
    success: { color: '#007A2D', tint: '#E8F9EE' },
    warning: { color: '#9B4E03', tint: '#FFF4E6' },
    danger: { color: '#B3261E', tint: '#FDEDED' },
    violet: { color: '#7A00D6', tint: '#F3E8FF' },
    neutral: { color: '#666666', tint: '#F0F2F5' },
  },
};

export const darkPalette: Palette = {
  page: '#121212',
  card: '#1E1E1E',
  field: '#2A2A2A',
  divider: '#333333',
  text: '#FFFFFF',
  mutedText: '#B0B0B0',
  fieldBorder: '#888888',
  tones: {
    primary: { color: '#6EB6FF', tint: '#0F2C55' },
    success: { color: '#6FD693', tint: '#0F2B18' },
    warning: { color: '#FFB866', tint: '#3B2206' },
    danger: { color: '#F5A6A6', tint: '#3D1212' },
    violet: { color: '#D6A8FF', tint: '#2E0A47' },
    neutral: { color: '#B0B0B0', tint: '#2A2A2A' },
  },
};
