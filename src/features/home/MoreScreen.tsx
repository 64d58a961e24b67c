import { router } from 'expo-router';

import { CardRow, ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { ProfileRow, SettingsRows } from '@/features/profile';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';

export function MoreScreen() {
  const { role, units } = useAccount();

  return (
    <Screen title={t('home.tabs.more')} hasBackButton={false}>
      <ProfileRow />
      {role === 'owner' && (
        <RowGroup>
          <ListRow
            icon="home"
            tone="success"
            title={t('account.units.title')}
            subtitle={units.map((unit) => isolateLtr(unit.label)).join(t('common.listSeparator'))}
            onPress={() => router.push('/units')}
          />
          <ListRow
            icon="key"
            tone="warning"
            title={t('gate.tenants.tab')}
            subtitle={t('home.tenantsHint')}
            onPress={() => router.push('/tenants')}
          />
        </RowGroup>
      )}
      {role === 'guard' && (
        <CardRow
          icon="call"
          tone="danger"
          title={t('home.tiles.emergency')}
          onPress={() => router.push('/emergency')}
        />
      )}
      <SettingsRows />
    </Screen>
  );
}
