import type { ReactNode } from 'react';

import type { Announcement } from '@/api/services/announcements';
import { CardRow } from '@/components/ListRow/ListRow';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatAge, formatDayAndTime } from '@/utils/compoundTime';
import { isolateName, joinDetails } from '@/utils/text';

export const TYPE_APPEARANCES = {
  news: { icon: 'newspaper', tone: 'primary' },
  event: { icon: 'calendar', tone: 'violet' },
  alert: { icon: 'megaphone', tone: 'danger' },
} as const;

interface AnnouncementRowProps {
  announcement: Announcement;
  trailing?: ReactNode;
  onPress(): void;
}

export function AnnouncementRow({ announcement, ...rowProps }: AnnouncementRowProps) {
  const now = useCompoundNow();
  const { type, title, pinned, eventAt, place, publishedAt } = announcement;
  const subtitle = joinDetails(
    pinned && t('news.pinned'),
    eventAt ? formatDayAndTime(eventAt, now) : formatAge(publishedAt, now),
    place && isolateName(place),
  );

  return <CardRow {...TYPE_APPEARANCES[type]} {...rowProps} title={title} subtitle={subtitle} />;
}
