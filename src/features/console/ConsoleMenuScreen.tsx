import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { ProfileRow, SettingsRows } from '@/features/profile';
import { t } from '@/i18n';

export function ConsoleMenuScreen() {
  return (
    <Screen title={t('staff.menu')}>
      <ProfileRow />
      <RowGroup>
        <ListRow
          icon="person-add"
          tone="success"
          title={t('staff.employee.title')}
          onPress={() => router.push('/staff/people/new')}
        />
      </RowGroup>
      <SettingsRows />
    </Screen>
  );
}
