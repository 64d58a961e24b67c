import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { CountBadge } from '@/components/CountBadge/CountBadge';
import { Row } from '@/components/Layout/Layout';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { TitleBar } from '@/components/Screen/TitleBar';
import { useQueueCountsQuery } from '@/hooks/queries/queueCounts';
import { t } from '@/i18n';
import { brand, sizes, spacing } from '@/theme';

/** Each name is also the tab's route file. */
const TAB_NAMES = ['registrations', 'maintenance', 'feedback', 'announcements', 'facilities', 'rentals'] as const;

function ConsoleTabBar({ state, navigation }: BottomTabBarProps) {
  const counts: Partial<Record<string, number>> = useQueueCountsQuery().data ?? {};
  const activeIndex = TAB_NAMES.findIndex((name) => name === state.routes[state.index]?.name);
  const list = useRef<FlatList>(null);
  const menuButton = (
    <RoundButton icon="menu" variant="overlay" label={t('staff.menu')} onPress={() => router.push('/staff/menu')} />
  );

  function revealTab(index: number) {
    list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function openTab(index: number) {
    revealTab(index);
    navigation.navigate(TAB_NAMES[index]!);
  }

  return (
    <View style={styles.bar}>
      <TitleBar title={t('staff.title')} hasBackButton={false} trailing={menuButton} />
      <FlatList
        ref={list}
        horizontal
        role="tablist"
        data={TAB_NAMES}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
        onContentSizeChange={() => setTimeout(() => revealTab(Math.max(activeIndex, 0)))}
        // Before the tabs are measured there is nothing to reveal; the size change that follows tries again.
        onScrollToIndexFailed={() => undefined}
        renderItem={({ item: name, index }: { item: (typeof TAB_NAMES)[number]; index: number }) => (
          <TouchableRipple role="tab" aria-selected={index === activeIndex} onPress={() => openTab(index)}>
            <Row gap="xs" style={[styles.tab, index === activeIndex && styles.activeTab]}>
              <AppText variant="label" color={index === activeIndex ? brand.white : brand.paleBlue}>
                {t(`staff.tabs.${name}`)}
              </AppText>
              <CountBadge count={counts[name]} isOnBand />
            </Row>
          </TouchableRipple>
        )}
      />
    </View>
  );
}

export function ConsoleTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <ConsoleTabBar {...props} />}
    >
      <Tabs.Screen name="registrations" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: brand.navy },
  tabs: { paddingHorizontal: spacing.sm },
  tab: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderColor: brand.transparent,
  },
  activeTab: { borderColor: brand.yellow },
});
