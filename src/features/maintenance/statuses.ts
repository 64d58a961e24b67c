import type { MaintenanceRequest, MaintenanceStatus } from '@/api/services/maintenance';
import type { StatusChipProps } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import type { Tone } from '@/theme';
import { formatMoney } from '@/utils/text';

/** The statuses of a paid job that is carried out, in order. */
const USUAL_STATUSES: MaintenanceStatus[] = ['submitted', 'assigned', 'quoted', 'approved', 'in_progress', 'completed'];

const STATUS_TONES: Record<MaintenanceStatus, Tone> = {
  submitted: 'primary',
  assigned: 'violet',
  quoted: 'warning',
  approved: 'success',
  in_progress: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  rejected: 'danger',
};

export function isAbandoned(status: MaintenanceStatus): boolean {
  return status === 'cancelled' || status === 'rejected';
}

export function listUpcomingStatuses(status: MaintenanceStatus): MaintenanceStatus[] {
  return isAbandoned(status) ? [] : USUAL_STATUSES.slice(USUAL_STATUSES.indexOf(status) + 1);
}

export function isOpen(status: MaintenanceStatus): boolean {
  return listUpcomingStatuses(status).length > 0;
}

export function canOwnerCancel(status: MaintenanceStatus): boolean {
  return listUpcomingStatuses(status).includes('approved');
}

export function getStatusChip(status: MaintenanceStatus): StatusChipProps {
  return { tone: STATUS_TONES[status], label: t(`maintenance.statuses.${status}`) };
}

export function listStatusOptions() {
  const statuses = Object.keys(STATUS_TONES) as MaintenanceStatus[];
  return statuses.map((status) => ({ value: status, label: t(`maintenance.statuses.${status}`) }));
}

/** Undefined before a quote, and for work that will not be done. */
export function formatDueCost({ status, cost }: MaintenanceRequest): string | undefined {
  if (cost === null || isAbandoned(status)) return undefined;
  return formatMoney(cost);
}

/** The comment on the latest change to `status`. */
export function findComment({ timeline }: MaintenanceRequest, status: MaintenanceStatus): string {
  return timeline.filter((change) => change.status === status).at(-1)?.comment ?? '';
}
