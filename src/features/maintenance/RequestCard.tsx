import type { ReactNode } from 'react';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { SummaryCard } from '@/components/SummaryCard/SummaryCard';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatAge } from '@/utils/compoundTime';

import { CATEGORY_ICONS } from './categories';
import { formatDueCost, getStatusChip } from './statuses';

interface RequestCardProps {
  request: MaintenanceRequest;
  author?: string;
  action?: ReactNode;
  onPress(): void;
}

export function RequestCard({ request, ...cardProps }: RequestCardProps) {
  const now = useCompoundNow();
  const dueCost = formatDueCost(request);

  return (
    <SummaryCard
      {...cardProps}
      {...CATEGORY_ICONS[request.category]}
      title={t(`maintenance.categories.${request.category}`)}
      details={formatAge(request.createdAt, now)}
      text={request.description}
      photoKey={request.photoKeys[0]}
      chip={<StatusChip {...getStatusChip(request.status)} />}
      remark={request.cost === '0.00' && dueCost ? t('maintenance.detail.free') : dueCost}
    />
  );
}
