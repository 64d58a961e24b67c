import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useMaintenanceRequestQuery } from '@/hooks/queries/maintenance';
import { t } from '@/i18n';

import { getStatusChip } from './statuses';

interface RequestFrameProps {
  renderFooter?(request: MaintenanceRequest): ReactNode;
  children(request: MaintenanceRequest): ReactNode;
}

/** Loads the route's request, and shows it under its category and status. */
export function RequestFrame({ renderFooter, children }: RequestFrameProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMaintenanceRequestQuery(id);

  return (
    <RecordLoader title={t('maintenance.title')} query={query}>
      {(request) => (
        <Screen
          title={t(`maintenance.categories.${request.category}`)}
          trailing={<StatusChip {...getStatusChip(request.status)} />}
          footer={renderFooter?.(request)}
          onRefresh={query.refetch}
        >
          {children(request)}
        </Screen>
      )}
    </RecordLoader>
  );
}
