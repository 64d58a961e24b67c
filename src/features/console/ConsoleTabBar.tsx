import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { CountBadge } from '@/components/CountBadge/CountBadge';
import { Row } from '@/components/Layout/Layout';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { TitleBar } from '@/components/Screen/TitleBar';
import { useQueueCountsQuery } from '@/hooks/queries/queueCounts';
import { isRtl, t } from '@/i18n';
import { brand, COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '@/theme';

/** Each name is also the tab's route file. */
const TAB_NAMES = ['registrations', 'maintenance', 'feedback', 'announcements', 'facilities', 'rentals'] as const;
/** Keeps the origin of scroll offsets at the left edge in both languages. The rows inside reverse themselves. */
const LTR_STYLE = { direction: 'ltr' } as const;

type TabWidths = Partial<Record<string, number>>;

/** The distance from the left edge of the scrolled content to the centre of a tab. */
function getTabCenter(tabName: string, tabWidths: TabWidths): number {
  const namesFromLeft: string[] = isRtl() ? [...TAB_NAMES].reverse() : [...TAB_NAMES];
  const tabOffset = namesFromLeft
    .slice(0, namesFromLeft.indexOf(tabName))
    .reduce<number>((offset, name) => offset + (tabWidths[name] ?? 0), spacing.sm);
  return tabOffset + (tabWidths[tabName] ?? 0) / 2;
}

export function ConsoleTabBar({ state, navigation }: BottomTabBarProps) {
  const counts: Partial<Record<string, number>> = useQueueCountsQuery().data ?? {};
  const activeName = state.routes[state.index]!.name;
  const scrollView = useRef<ScrollView>(null);
  const [tabWidths, setTabWidths] = useState<TabWidths>({});
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const { width } = useWindowDimensions();
  const activeTabOffset = Math.max(0, getTabCenter(activeName, tabWidths) - width / 2);
  const remainingWidth = isRtl() ? scrollOffset : contentWidth - width - scrollOffset;
  const rowDirection = isRtl() && styles.reversed;
  const menuButton = (
    <RoundButton icon="menu" variant="overlay" label={t('staff.menu')} onPress={() => router.push('/staff/menu')} />
  );

  useEffect(() => {
    scrollView.current?.scrollTo({ x: activeTabOffset, animated: false });
  }, [activeTabOffset]);

  function scrollForward() {
    const distance = Math.min(remainingWidth, width - 2 * sizes.touchTarget);
    scrollView.current?.scrollTo({ x: scrollOffset + (isRtl() ? -distance : distance) });
  }

  return (
    <View style={styles.bar}>
      <TitleBar title={t('staff.title')} hasBackButton={false} trailing={menuButton} />
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        style={LTR_STYLE}
        contentContainerStyle={[styles.tabs, rowDirection]}
      >
        {TAB_NAMES.map((name) => (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={name === activeName}
            onLayout={({ nativeEvent: { layout } }) => setTabWidths((widths) => ({ ...widths, [name]: layout.width }))}
            onPress={() => navigation.navigate(name)}
          >
            <Row gap="xs" style={[styles.tab, rowDirection, name === activeName && styles.activeTab]}>
              <AppText
                variant="label"
                color={name === activeName ? brand.white : brand.paleBlue}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {t(`staff.tabs.${name}`)}
              </AppText>
              <CountBadge count={counts[name]} isOnBand />
            </Row>
          </TouchableRipple>
        ))}
      </ScrollView>
      {remainingWidth > spacing.lg && (
        <View style={styles.forwardButton}>
          <RoundButton icon="chevron-forward" variant="navy" label={t('staff.moreTabs')} onPress={scrollForward} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: brand.navy },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  forwardButton: { position: 'absolute', end: 0, bottom: 0, backgroundColor: brand.navy },
  reversed: { flexDirection: 'row-reverse' },
  tab: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderColor: brand.transparent,
  },
  activeTab: { borderColor: brand.yellow },
});
