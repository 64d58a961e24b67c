import { router } from 'expo-router';

import { Button } from '@/components/Button/Button';
import { QueryList } from '@/components/QueryList/QueryList';
import { ScreenFooter } from '@/components/Screen/ScreenFooter';
import { useAnnouncementsQuery } from '@/hooks/queries/announcements';
import { t } from '@/i18n';

import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementsTab() {
  return (
    <>
      <QueryList
        query={useAnnouncementsQuery()}
        empty={{ icon: 'megaphone', title: t('news.emptyTitle'), message: t('news.editor.emptyMessage') }}
        renderRow={(announcement) => (
          <AnnouncementRow announcement={announcement} onPress={() => router.push(`/staff/news/${announcement.id}`)} />
        )}
      />
      <ScreenFooter>
        <Button icon="add" label={t('news.editor.new')} onPress={() => router.push('/staff/news/new')} />
      </ScreenFooter>
    </>
  );
}
