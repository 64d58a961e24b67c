import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useAnnouncementsQuery } from '@/hooks/queries/announcements';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { countUnread } from '@/utils/unread';

import { NewsRow } from './NewsRow';
import { useUnreadAlerts } from './UnreadAlerts';

const SHOWN_COUNT = 2;

/** Leaves out what UnreadAlerts shows above it. */
export function LatestNews() {
  const announcements = useAnnouncementsQuery().data;
  const alerts = useUnreadAlerts();
  const otherNews = announcements?.filter(({ id }) => !alerts.some((alert) => alert.id === id));
  if (!otherNews?.length) return null;

  const count = countUnread(announcements);
  const label = count > 0 ? t('news.unreadCount', { count }) : t('news.seeAll');
  return (
    <>
      <SectionTitle
        title={t('news.latest')}
        trailing={
          <Button variant="text" isCompact label={label} onPress={() => router.navigate('/news')} style={styles.link} />
        }
      />
      {otherNews.slice(0, SHOWN_COUNT).map((announcement) => (
        <NewsRow key={announcement.id} announcement={announcement} />
      ))}
    </>
  );
}

// The label lines up with the gutter, and the touch target keeps its size.
const styles = StyleSheet.create({ link: { minWidth: 0, marginVertical: -spacing.md, marginHorizontal: -spacing.lg } });
