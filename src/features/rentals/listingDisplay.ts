import type { Listing } from '@/api/services/listings';
import type { StatusChipProps } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/text';

export const PERIODS = ['month', 'day'] as const;

const STATUS_TONES = { pending: 'warning', live: 'success', paused: 'neutral', rejected: 'danger' } as const;

export function getStatusChip({ status }: Listing): StatusChipProps {
  return { tone: STATUS_TONES[status], label: t(`rentals.statuses.${status}`) };
}

export function getPeriodOptions() {
  return PERIODS.map((value) => ({ value, label: t(`rentals.periods.${value}`) }));
}

/** A whole rent is written without decimals. */
export function formatRent(price: string): string {
  return formatMoney(price).replace('.00', '');
}

export function formatBedrooms(count: number): string {
  return count === 0 ? t('rentals.studio') : t('rentals.bedroomCount', { count });
}
