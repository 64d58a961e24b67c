import type { Closure, Facility } from '@/api/services/facilities';
import type { IconName } from '@/components/Icon/Icon';
import { t } from '@/i18n';
import type { Tone } from '@/theme';
import { formatClock, formatWeekday } from '@/utils/compoundTime';

export const KIND_APPEARANCES: Record<Facility['kind'], { icon: IconName; tone: Tone }> = {
  pool: { icon: 'water', tone: 'primary' },
  court: { icon: 'tennisball', tone: 'warning' },
  pitch: { icon: 'football', tone: 'success' },
  gym: { icon: 'barbell', tone: 'danger' },
  hall: { icon: 'sparkles', tone: 'violet' },
  garden: { icon: 'leaf', tone: 'success' },
  other: { icon: 'calendar', tone: 'primary' },
};

export function formatSlotTimes({ startsAt, endsAt }: { startsAt: string; endsAt: string }): string {
  return `${formatClock(startsAt)} – ${formatClock(endsAt)}`;
}

export function formatSlotLength(minutes: number): string {
  return minutes % 60 === 0
    ? t('common.time.hours', { count: minutes / 60 })
    : t('common.time.minutes', { count: minutes });
}

export function formatClosureDates({ startDate, endDate }: Closure): string {
  if (startDate === endDate) return formatWeekday(startDate);
  return t('common.time.window', { start: formatWeekday(startDate), end: formatWeekday(endDate) });
}

/** `date` is in DATE_FORMAT, which sorts as text. */
export function isClosedOn({ closures }: Facility, date: string): boolean {
  return closures.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}
