import type { Announcement } from '@/api/services/announcements';
import { useAnnouncementsQuery } from '@/hooks/queries/announcements';
import { useCompoundNow } from '@/hooks/useClock';
import { parseWallTime } from '@/utils/compoundTime';

import { NewsRow } from './NewsRow';

const MAX_ROW_COUNT = 2;
/** Every past alert is unread for a new owner, and an old one is no longer urgent. */
const MAX_AGE_DAYS = 7;

/** Newest first, whether pinned or not. */
export function useUnreadAlerts(): Announcement[] {
  const cutoff = useCompoundNow().subtract(MAX_AGE_DAYS, 'day');
  const announcements = useAnnouncementsQuery().data ?? [];

  return announcements
    .filter(
      ({ type, isRead, publishedAt }) => type === 'alert' && !isRead && parseWallTime(publishedAt).isAfter(cutoff),
    )
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt))
    .slice(0, MAX_ROW_COUNT);
}

export function UnreadAlerts() {
  return useUnreadAlerts().map((alert) => <NewsRow key={alert.id} announcement={alert} />);
}
