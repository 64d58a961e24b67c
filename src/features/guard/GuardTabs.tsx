import { Tabs } from 'expo-router/js-tabs';

import { type Tab, TabBar } from '@/components/TabBar/TabBar';
import { t } from '@/i18n';

export function GuardTabs() {
  const tabs: Tab[] = [
    { name: 'scan', label: t('guard.tabs.scan'), icon: 'scan' },
    { name: 'today', label: t('guard.tabs.today'), icon: 'list' },
    { name: 'more', label: t('home.tabs.more'), icon: 'menu' },
  ];

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="scan" />
    </Tabs>
  );
}
