import { Tabs } from 'expo-router/js-tabs';

import { type Tab, TabBar } from '@/components/TabBar/TabBar';
import { t } from '@/i18n';

export function OwnerTabs() {
  const tabs: Tab[] = [
    { name: 'services', label: t('home.tabs.services'), icon: 'grid' },
    { name: 'gate', label: t('home.tabs.gate'), icon: 'qr-code' },
    { name: 'more', label: t('home.tabs.more'), icon: 'menu' },
  ];

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="services" />
    </Tabs>
  );
}
