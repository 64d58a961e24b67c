import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { ProfileRow, SettingsRows } from '@/features/profile';
import { t } from '@/i18n';

export function ConsoleMenuScreen() {
  return (
    <Screen title={t('staff.menu')}>
      <ProfileRow />
      <SectionTitle title={t('administration.menu.compound')} />
      <RowGroup>
        <ListRow
          icon="people"
          title={t('administration.people.title')}
          subtitle={t('administration.people.hint')}
          onPress={() => router.push('/staff/people')}
        />
        <ListRow
          icon="business"
          tone="success"
          title={t('administration.units.title')}
          subtitle={t('administration.units.hint')}
          onPress={() => router.push('/staff/units')}
        />
        <ListRow
          icon="cloud-upload"
          tone="violet"
          title={t('administration.import.title')}
          subtitle={t('administration.import.hint')}
          onPress={() => router.push('/staff/units/import')}
        />
      </RowGroup>
      <SectionTitle title={t('administration.menu.gate')} />
      <RowGroup>
        <ListRow
          icon="list"
          title={t('guard.records.title')}
          subtitle={t('guard.records.hint')}
          onPress={() => router.push('/staff/gate-log')}
        />
        <ListRow
          icon="walk"
          tone="warning"
          title={t('guard.inside.title')}
          subtitle={t('guard.inside.hint')}
          onPress={() => router.push('/staff/visitors-inside')}
        />
        <ListRow
          icon="call"
          tone="danger"
          title={t('administration.menu.emergency')}
          onPress={() => router.push('/staff/emergency')}
        />
      </RowGroup>
      <SectionTitle title={t('account.settings.title')} />
      <SettingsRows />
    </Screen>
  );
}
