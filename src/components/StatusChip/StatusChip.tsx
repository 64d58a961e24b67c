import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { brand, COMPACT_FONT_SCALE_LIMIT, lightPalette, radius, sizes, spacing, type Tone, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { layoutStyles, Row } from '../Layout/Layout';
import { IsInTitleBarContext } from '../Screen/TitleBarContext';

export interface StatusChipProps {
  label: string;
  tone: Tone;
}

/** Fills its parent's width in a Column; put it in a Row to keep it snug. */
export function StatusChip({ label, tone }: StatusChipProps) {
  const { palette } = useAppTheme();
  const isInTitleBar = use(IsInTitleBarContext);
  const { color, tint } = isInTitleBar ? { ...lightPalette.tones[tone], tint: brand.white } : palette.tones[tone];

  return (
    <Row style={[styles.chip, { backgroundColor: tint }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={isInTitleBar ? COMPACT_FONT_SCALE_LIMIT : undefined}
        style={layoutStyles.shrinkable}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    gap: sizes.dot,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
