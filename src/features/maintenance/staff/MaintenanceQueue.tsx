import { router } from 'expo-router';
import { useState } from 'react';

import type { MaintenanceRequest, MaintenanceStatus } from '@/api/services/maintenance';
import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { QueryList } from '@/components/QueryList/QueryList';
import { SearchField } from '@/components/SearchField/SearchField';
import { useMaintenanceRequestsQuery } from '@/hooks/queries/maintenance';
import { t } from '@/i18n';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { RequestCard } from '../RequestCard';
import { listStatusOptions } from '../statuses';

import { StaffActionDialog } from './StaffActionDialog';
import { NEXT_ACTIONS, type StaffAction } from './staffActions';

function QueueCard({ request, onAction }: { request: MaintenanceRequest; onAction(action: StaffAction): void }) {
  const action = NEXT_ACTIONS[request.status];
  const ownerName = request.ownerName ?? t('maintenance.staff.formerOwner');

  return (
    <RequestCard
      request={request}
      author={joinDetails(isolateLtr(request.unitLabel), isolateName(ownerName))}
      action={
        action && <Button isCompact label={t(`maintenance.staff.${action}.label`)} onPress={() => onAction(action)} />
      }
      onPress={() => router.push(`/staff/maintenance/${request.id}`)}
    />
  );
}

export function MaintenanceQueue() {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<MaintenanceStatus | 'open'>('open');
  const [dialog, setDialog] = useState<{ request: MaintenanceRequest; action: StaffAction }>();
  const header = (
    <>
      <SearchField placeholder={t('maintenance.staff.search')} onSearch={setSearch} />
      <FilterChips<MaintenanceStatus | 'open'>
        accessibilityLabel={t('maintenance.filter')}
        options={[{ value: 'open', label: t('maintenance.staff.open') }, ...listStatusOptions()]}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <>
      <QueryList
        query={useMaintenanceRequestsQuery({ status, search })}
        header={header}
        isFiltered={search !== '' || status !== 'open'}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('maintenance.staff.emptyTitle'),
          message: t('maintenance.staff.emptyMessage'),
        }}
        renderRow={(request) => <QueueCard request={request} onAction={(action) => setDialog({ request, action })} />}
      />
      {dialog && <StaffActionDialog {...dialog} onClose={() => setDialog(undefined)} />}
    </>
  );
}
