import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { useAnnouncementsQuery } from '@/hooks/queries/announcements';
import { t } from '@/i18n';

import { NewsRow } from './NewsRow';

export function NewsScreen() {
  return (
    <ListScreen title={t('news.title')} hasBackButton={false}>
      <QueryList
        hasOverlap
        query={useAnnouncementsQuery()}
        empty={{ icon: 'newspaper', title: t('news.emptyTitle'), message: t('news.emptyMessage') }}
        renderRow={(announcement) => <NewsRow announcement={announcement} />}
      />
    </ListScreen>
  );
}
