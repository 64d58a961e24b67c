import { BottomTabs } from '@/components/TabBar/BottomTabs';
import { useAnnouncementsQuery } from '@/hooks/queries/announcements';
import { t } from '@/i18n';
import { countUnread } from '@/utils/unread';

export function OwnerTabs() {
  const unreadCount = countUnread(useAnnouncementsQuery().data);

  return (
    <BottomTabs
      tabs={[
        { name: 'services', label: t('home.tabs.services'), icon: 'grid' },
        { name: 'gate', label: t('home.tabs.gate'), icon: 'qr-code' },
        { name: 'news', label: t('news.title'), icon: 'newspaper', count: unreadCount },
        { name: 'more', label: t('home.tabs.more'), icon: 'menu' },
      ]}
    />
  );
}
