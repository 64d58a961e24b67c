import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { IconTile } from '@/components/IconTile/IconTile';
import { Column, Row } from '@/components/Layout/Layout';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { QueryFallback } from '@/components/QueryState/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { ToggleSwitch } from '@/components/ToggleSwitch/ToggleSwitch';
import {
  useNotificationSettingsQuery,
  usePushRegistrationQuery,
  useSaveNotificationSettingsMutation,
} from '@/hooks/queries/notifications';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';

import { listKinds, type Topic, TOPICS } from './topics';

function PushBanner() {
  const { links, push } = useServices();
  const { data: permission, isError, refetch } = usePushRegistrationQuery();
  if (!isError && (permission === undefined || permission === 'granted')) return null;

  const actions = {
    failed: { label: t('common.retry'), onPress: refetch },
    askable: { label: t('notifications.allow'), onPress: () => push.requestPermission().then(() => refetch()) },
    blocked: { label: t('common.openSettings'), onPress: links.openSettings },
  };
  const problem = isError ? 'unavailable' : 'denied';
  return (
    <Card>
      <Row>
        <IconTile icon="notifications-off" tone="warning" />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{t(`notifications.${problem}Title`)}</AppText>
          <AppText tone="neutral">{t(`notifications.${problem}Message`)}</AppText>
        </Column>
      </Row>
      <Button isCompact {...actions[isError ? 'failed' : permission === 'askable' ? 'askable' : 'blocked']} />
    </Card>
  );
}

function TopicSwitches() {
  const query = useNotificationSettingsQuery();
  const saving = useSaveNotificationSettingsMutation();
  if (!query.data) return <QueryFallback query={query} />;

  // A switch moves at once, and moves back if the save fails.
  const { mutedKinds } = saving.isPending ? saving.variables : query.data;

  function switchTopic(topic: Topic, isOn: boolean) {
    const otherKinds = mutedKinds.filter((kind) => !listKinds(topic).includes(kind));
    saving.mutate({ mutedKinds: isOn ? otherKinds : [...otherKinds, ...listKinds(topic)] });
  }

  return (
    <RowGroup>
      {(Object.keys(TOPICS) as Topic[]).map((topic) => {
        const label = t(`notifications.topics.${topic}`);
        const isOn = !listKinds(topic).every((kind) => mutedKinds.includes(kind));
        const toggle = <ToggleSwitch label={label} isOn={isOn} onChange={(value) => switchTopic(topic, value)} />;
        return <ListRow key={topic} {...TOPICS[topic]} title={label} trailing={toggle} />;
      })}
    </RowGroup>
  );
}

export function NotificationSettingsScreen() {
  return (
    <Screen title={t('account.profile.notifications')}>
      <PushBanner />
      <TopicSwitches />
      <Note text={t('notifications.settingsNote')} />
    </Screen>
  );
}
