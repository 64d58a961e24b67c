import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { Overlay } from '@/components/Sheet/Overlay';
import { brand, COMPACT_FONT_SCALE_LIMIT, radius, sizes, spacing, useAppTheme } from '@/theme';
import { joinDetails } from '@/utils/text';

const APPEARANCES = {
  valid: { color: brand.green, icon: 'checkmark', titleVariant: 'display' },
  denied: { color: brand.red, icon: 'close', titleVariant: 'display' },
  unverified: { color: brand.amber, icon: 'cloud-offline', titleVariant: 'amount' },
} as const;
/** On a shorter screen the icon shrinks, so that the holder stays visible without scrolling. */
const TALL_SCREEN_HEIGHT = 760;

interface VerdictLayoutProps {
  verdict: keyof typeof APPEARANCES;
  title: string;
  /** A fact that the guard must not miss, highlighted below the title. */
  notice?: string;
  subtitle?: string;
  buttons: ReactNode;
  onClose(): void;
}

/** Colour, icon and word together, readable at arm's length, with the buttons under the thumb. */
export function VerdictLayout({
  verdict,
  title,
  notice,
  subtitle,
  buttons,
  onClose,
  children,
}: PropsWithChildren<VerdictLayoutProps>) {
  const { palette } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const iconSize = isTall ? sizes.stateIcon : sizes.dialogIcon;
  const { color, icon, titleVariant } = APPEARANCES[verdict];

  useEffect(() => AccessibilityInfo.announceForAccessibility(joinDetails(title, notice)), [title, notice]);

  return (
    <Overlay label={title} placement="center" onClose={onClose}>
      <View style={[layoutStyles.flexible, { backgroundColor: palette.page }]}>
        <ScrollView bounces={false}>
          <Column
            gap="xs"
            style={[styles.band, { backgroundColor: color, paddingTop: top + (isTall ? spacing.xxxl : spacing.lg) }]}
          >
            <View style={[layoutStyles.centered, styles.circle, { width: iconSize, height: iconSize }]}>
              <Icon name={icon} color={color} size={iconSize * 0.65} />
            </View>
            <AppText
              variant={titleVariant}
              role="heading"
              color={brand.white}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {title}
            </AppText>
            {notice ? (
              <Row gap="sm" style={styles.notice}>
                <Icon name="walk" color={brand.navy} />
                <AppText variant="section" color={brand.navy} style={layoutStyles.shrinkable}>
                  {notice}
                </AppText>
              </Row>
            ) : null}
            {subtitle ? (
              <AppText variant="input" color={brand.white} isCentered>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          <Column style={styles.content}>{children}</Column>
        </ScrollView>
        <Column gap="sm" style={[styles.buttons, { paddingBottom: bottom + spacing.lg }]}>
          {buttons}
        </Column>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl + spacing.md,
    borderBottomStartRadius: radius.banner,
    borderBottomEndRadius: radius.banner,
  },
  circle: { marginBottom: spacing.sm, borderRadius: radius.pill, backgroundColor: brand.white },
  notice: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: brand.yellow,
  },
  content: { marginTop: -spacing.xxl, paddingHorizontal: spacing.lg },
  buttons: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
