import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { Announcement } from '@/api/services/announcements';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, Row } from '@/components/Layout/Layout';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { useAnnouncementQuery, useReadAnnouncementMutation } from '@/hooks/queries/announcements';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';
import { joinDetails } from '@/utils/text';

import { AnnouncementBody } from './AnnouncementBody';
import { TYPE_APPEARANCES } from './AnnouncementRow';

function AnnouncementContent({ announcement }: { announcement: Announcement }) {
  const { id, type, title, body, eventAt, place, pinned, publishedAt, isRead } = announcement;
  const now = useCompoundNow();
  const { mutate: markRead } = useReadAnnouncementMutation();

  useEffect(() => {
    if (!isRead) markRead(id);
  }, [id, isRead, markRead]);

  return (
    <Screen title={t(`news.types.${type}`)}>
      <Card>
        <Row>
          <IconTile {...TYPE_APPEARANCES[type]} />
          <Column gap="xxs" isFlexible>
            <AppText variant="label">{t('staff.title')}</AppText>
            <AppText variant="caption" tone="neutral">
              {joinDetails(pinned && t('news.pinned'), formatDayAndTime(publishedAt, now))}
            </AppText>
          </Column>
        </Row>
        <AppText variant="title" role="heading" isUserText>
          {title}
        </AppText>
        <AnnouncementBody text={body} />
      </Card>
      {eventAt && place && (
        <RowGroup>
          <ListRow icon="time" tone="violet" title={formatDayAndTime(eventAt, now)} subtitle={t('news.eventAt')} />
          <ListRow icon="location" tone="violet" title={place} subtitle={t('news.place')} />
        </RowGroup>
      )}
    </Screen>
  );
}

export function AnnouncementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('news.title')} query={useAnnouncementQuery(id)}>
      {(announcement) => <AnnouncementContent announcement={announcement} />}
    </RecordLoader>
  );
}
