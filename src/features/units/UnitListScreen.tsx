import { router } from 'expo-router';
import { useState } from 'react';

import type { ManagedUnit } from '@/api/services/units';
import { Button } from '@/components/Button/Button';
import { CardRow } from '@/components/ListRow/ListRow';
import { QueryList } from '@/components/QueryList/QueryList';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SearchField } from '@/components/SearchField/SearchField';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useUnitsQuery } from '@/hooks/queries/units';
import { t } from '@/i18n';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

function UnitRow({ unit }: { unit: ManagedUnit }) {
  const ownerNames = unit.owners.map((owner) => isolateName(owner.fullName)).join(t('common.listSeparator'));
  const contactName = unit.contactName && isolateName(unit.contactName);

  return (
    <CardRow
      icon="home"
      tone={ownerNames ? 'success' : 'neutral'}
      title={isolateLtr(unit.label)}
      subtitle={ownerNames || joinDetails(t('administration.units.noOwner'), contactName)}
      chip={unit.tenants.length ? <StatusChip tone="violet" label={t('administration.units.rented')} /> : undefined}
      onPress={() => router.push(`/staff/units/${unit.id}`)}
    />
  );
}

export function UnitListScreen() {
  const [search, setSearch] = useState('');
  const query = useUnitsQuery(search);
  const importAction = { label: t('administration.import.title'), onPress: () => router.push('/staff/units/import') };

  return (
    <ListScreen
      title={t('administration.units.title')}
      trailing={<RoundButton icon="cloud-upload-outline" variant="overlay" {...importAction} />}
      footer={
        <Button icon="add" label={t('administration.units.add')} onPress={() => router.push('/staff/units/new')} />
      }
    >
      <QueryList
        hasOverlap
        query={query}
        header={<SearchField placeholder={t('guard.records.searchUnits')} onSearch={setSearch} />}
        isFiltered={search !== ''}
        empty={{
          icon: 'business',
          title: t('administration.units.emptyTitle'),
          message: t('administration.units.emptyMessage'),
          action: { ...importAction, variant: 'secondary' },
        }}
        renderRow={(unit) => <UnitRow unit={unit} />}
      />
    </ListScreen>
  );
}
