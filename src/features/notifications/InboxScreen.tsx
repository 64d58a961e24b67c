import { router } from 'expo-router';

import type { InboxEntry } from '@/api/services/notifications';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, Row } from '@/components/Layout/Layout';
import { QueryList } from '@/components/QueryList/QueryList';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { ListScreen } from '@/components/Screen/ListScreen';
import { UnreadDot } from '@/components/UnreadDot/UnreadDot';
import {
  useNotificationsQuery,
  useReadAllNotificationsMutation,
  useReadNotificationMutation,
} from '@/hooks/queries/notifications';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';
import { countUnread } from '@/utils/unread';

import { getRecordPath, getTopic, TOPICS } from './topics';

function InboxRow({ entry, onPress }: { entry: InboxEntry; onPress(): void }) {
  const now = useCompoundNow();

  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile {...TOPICS[getTopic(entry)]} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{entry.title}</AppText>
          <AppText>{entry.body}</AppText>
          <AppText variant="caption" tone="neutral">
            {formatDayAndTime(entry.createdAt, now)}
          </AppText>
        </Column>
        {!entry.isRead && <UnreadDot />}
      </Row>
    </Card>
  );
}

export function InboxScreen() {
  const query = useNotificationsQuery();
  const readOne = useReadNotificationMutation();
  const readAll = useReadAllNotificationsMutation();

  function openEntry(entry: InboxEntry) {
    const path = getRecordPath(entry);
    // InboxReadMarker marks an entry whose record opens.
    if (path) router.push(path);
    else if (!entry.isRead) readOne.mutate(entry.id);
  }

  const settingsButton = (
    <RoundButton
      icon="settings"
      variant="overlay"
      label={t('account.profile.notifications')}
      onPress={() => router.push('/notification-settings')}
    />
  );
  const readAllButton = countUnread(query.data) > 0 && (
    <Button
      variant="secondary"
      isCompact
      icon="checkmark-done"
      label={t('notifications.readAll')}
      onPress={readAll.mutate}
    />
  );
  return (
    <ListScreen title={t('notifications.title')} trailing={settingsButton} footer={readAllButton}>
      <QueryList
        hasOverlap
        query={query}
        empty={{
          icon: 'notifications',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
        renderRow={(entry) => <InboxRow entry={entry} onPress={() => openEntry(entry)} />}
      />
    </ListScreen>
  );
}
