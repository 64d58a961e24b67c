export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { tile: 12, card: 16, tabBar: 20, sheet: 24, button: 32, banner: 48, pill: 999 } as const;

export const sizes = {
  dot: 6,
  smallIcon: 16,
  buttonIcon: 20,
  badge: 20,
  icon: 22,
  largeIcon: 32,
  touchTarget: 44,
  control: 52,
  tabBar: 64,
  dialogIcon: 64,
  stateIcon: 120,
  /** How far a screen's first card overlaps the title bar. */
  overlap: 24,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(10, 42, 94, 0.06)',
  raised: '0 6px 16px rgba(10, 42, 94, 0.22)',
  bar: '0 -2px 10px rgba(10, 42, 94, 0.08)',
} as const;

/** The text scale at which the text of title bars and tab bars stops growing. Content has no limit. */
export const COMPACT_FONT_SCALE_LIMIT = 1.4;
