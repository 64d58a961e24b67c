import { BottomTabs } from '@/components/TabBar/BottomTabs';
import { t } from '@/i18n';

export function GuardTabs() {
  return (
    <BottomTabs
      tabs={[
        { name: 'scan', label: t('guard.tabs.scan'), icon: 'scan' },
        { name: 'today', label: t('guard.tabs.today'), icon: 'list' },
        { name: 'more', label: t('home.tabs.more'), icon: 'menu' },
      ]}
    />
  );
}
