import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { CountBadge } from '@/components/CountBadge/CountBadge';
import { Row } from '@/components/Layout/Layout';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { TitleBar } from '@/components/Screen/TitleBar';
import { useQueueCountsQuery } from '@/hooks/queries/queueCounts';
import { t } from '@/i18n';
import { brand, sizes, spacing } from '@/theme';

function ConsoleTabBar({ state, navigation }: BottomTabBarProps) {
  const counts = useQueueCountsQuery().data;
  const activeName = state.routes[state.index]?.name;
  const tabs = [
    { name: 'registrations', count: counts?.registrations },
    { name: 'maintenance', count: undefined },
    { name: 'feedback', count: undefined },
    { name: 'announcements', count: undefined },
    { name: 'facilities', count: undefined },
    { name: 'rentals', count: undefined },
  ] as const;
  const menuButton = (
    <RoundButton icon="menu" variant="overlay" label={t('staff.menu')} onPress={() => router.push('/staff/menu')} />
  );

  return (
    <View style={styles.bar}>
      <TitleBar title={t('staff.title')} hasBackButton={false} trailing={menuButton} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist" gap="xs" style={styles.tabs}>
          {tabs.map(({ name, count }) => {
            const isActive = name === activeName;
            return (
              <TouchableRipple key={name} role="tab" aria-selected={isActive} onPress={() => navigation.navigate(name)}>
                <Row gap="xs" style={[styles.tab, isActive && styles.activeTab]}>
                  <AppText variant="label" color={isActive ? brand.white : brand.paleBlue}>
                    {t(`staff.tabs.${name}`)}
                  </AppText>
                  <CountBadge count={count} isOnBand />
                </Row>
              </TouchableRipple>
            );
          })}
        </Row>
      </ScrollView>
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
