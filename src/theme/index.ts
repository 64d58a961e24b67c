import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { isRtl } from '@/i18n';

import { createTextStyles } from './fonts';
import { radius } from './metrics';
import { brand, darkPalette, lightPalette } from './palettes';

export type { TextVariant } from './fonts';
export * from './metrics';
export * from './palettes';

export function createAppTheme(isDark: boolean) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? darkPalette : lightPalette;
  const textStyles = createTextStyles(isRtl());

  return {
    ...base,
    palette,
    textStyles,
    roundness: radius.card / 4,
    fonts: configureFonts({ config: { fontFamily: textStyles.body.fontFamily, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: palette.tones.primary.color,
      primaryContainer: palette.tones.primary.tint,
      error: palette.tones.danger.color,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.divider,
      onSurface: palette.text,
      onSurfaceVariant: palette.mutedText,
      outline: palette.fieldBorder,
      outlineVariant: palette.divider,
      backdrop: brand.backdrop,
    },
  };
}

export type AppTheme = ReturnType<typeof createAppTheme>;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
