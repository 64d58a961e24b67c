import { router } from 'expo-router';
import { useState } from 'react';

import type { MaintenanceStatus } from '@/api/services/maintenance';
import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useMaintenanceRequestsQuery } from '@/hooks/queries/maintenance';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { RequestCard } from './RequestCard';
import { listStatusOptions } from './statuses';

const openForm = () => router.push('/maintenance/new');

function RequestList({ unitId }: { unitId: string }) {
  const { units } = useAccount();
  const [status, setStatus] = useState<MaintenanceStatus>();
  const query = useMaintenanceRequestsQuery({ unitId, status });
  const hasNoRequests = status === undefined && query.data?.length === 0;
  const filter = (
    <FilterChips<MaintenanceStatus | undefined>
      accessibilityLabel={t('maintenance.filter')}
      options={[{ value: undefined, label: t('common.all') }, ...listStatusOptions()]}
      value={status}
      onChange={setStatus}
    />
  );

  return (
    <ListScreen
      title={t('maintenance.title')}
      trailing={units.length > 1 && <UnitPill />}
      footer={!hasNoRequests && <Button icon="add" label={t('maintenance.newRequest')} onPress={openForm} />}
    >
      <QueryList
        hasOverlap={hasNoRequests}
        query={query}
        header={!hasNoRequests && filter}
        isFiltered={status !== undefined}
        empty={{
          icon: 'construct',
          title: t('maintenance.emptyTitle'),
          message: t('maintenance.emptyMessage'),
          action: { icon: 'add', label: t('maintenance.newRequest'), onPress: openForm },
        }}
        renderRow={(request) => (
          <RequestCard request={request} onPress={() => router.push(`/maintenance/${request.id}`)} />
        )}
      />
    </ListScreen>
  );
}

export function RequestListScreen() {
  return <UnitRequired title={t('maintenance.title')}>{(unit) => <RequestList unitId={unit.id} />}</UnitRequired>;
}
