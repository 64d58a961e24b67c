import { Tabs } from 'expo-router/js-tabs';

import { type Tab, TabBar } from '@/components/TabBar/TabBar';
import { useAnnouncementsQuery } from '@/hooks/queries/announcements';
import { t } from '@/i18n';
import { countUnread } from '@/utils/unread';

export function OwnerTabs() {
  const unreadCount = countUnread(useAnnouncementsQuery().data);
  const tabs: Tab[] = [
    { name: 'services', label: t('home.tabs.services'), icon: 'grid' },
    { name: 'gate', label: t('home.tabs.gate'), icon: 'qr-code' },
    { name: 'news', label: t('news.title'), icon: 'newspaper', count: unreadCount },
    { name: 'more', label: t('home.tabs.more'), icon: 'menu' },
  ];

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="services" />
    </Tabs>
  );
}
