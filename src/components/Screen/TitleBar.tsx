import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountContext } from '@/hooks/useAccount';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { brand, COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '@/theme';
import { goBack } from '@/utils/navigation';

import { AppText } from '../AppText/AppText';
import { Column, layoutStyles, Row } from '../Layout/Layout';
import { RoundButton } from '../RoundButton/RoundButton';

import { OfflineBanner } from './OfflineBanner';
import { IsInTitleBarContext } from './TitleBarContext';

/** Fills the gap that pulling the content down would open on iOS. */
const OVERSCROLL_HEIGHT = 600;

export interface TitleBarProps {
  title: string;
  hasBackButton?: boolean;
  trailing?: ReactNode;
}

function useBandColor(): string {
  return use(AccountContext)?.role === 'staff' ? brand.navy : brand.blue;
}

export function TitleBar({ title, hasBackButton = true, trailing }: TitleBarProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const hasLargeText = useHasLargeText();

  return (
    <Column gap="sm" style={[styles.bar, { paddingTop, backgroundColor: useBandColor() }]}>
      <Row style={hasLargeText && styles.wrappingRow}>
        <Row isFlexible={!hasLargeText} style={styles.heading}>
          {hasBackButton && (
            <RoundButton icon="arrow-back" variant="onBand" label={t('common.back')} onPress={goBack} />
          )}
          <AppText
            variant="title"
            role="heading"
            color={brand.white}
            numberOfLines={hasLargeText ? 3 : 2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={layoutStyles.shrinkable}
          >
            {title}
          </AppText>
        </Row>
        <IsInTitleBarContext value>{trailing}</IsInTitleBarContext>
      </Row>
      <OfflineBanner />
    </Column>
  );
}

/** Continues the title bar behind the first card. It is the first child of the scrolled content. */
export function BandExtension() {
  return <View style={[styles.extension, { backgroundColor: useBandColor() }]} />;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.sm },
  heading: { minHeight: sizes.touchTarget, flexGrow: 1, flexShrink: 1 },
  extension: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    start: -spacing.lg,
    end: -spacing.lg,
    height: OVERSCROLL_HEIGHT + sizes.overlap,
  },
});
