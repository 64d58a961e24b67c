/** A pass's validTo is exclusive, so an end at 00:00 is shown as part of the day before. */
import { t } from '@/i18n';
import {
  DATE_FORMAT,
  formatAbsoluteTime,
  formatClock,
  formatDate,
  formatDay,
  formatDayAndTime,
  formatWeekday,
  formatWindow,
  parseWallTime,
  type WallTime,
} from '@/utils/compoundTime';

export function isMidnight(value: string): boolean {
  return formatClock(value) === '00:00';
}

function getPreviousDay(value: string): string {
  return parseWallTime(value).subtract(1, 'day').format(DATE_FORMAT);
}

function formatMidnight(day: string): string {
  return t('common.time.dayAndTime', { day, time: t('gate.midnight') });
}

/** For text that is read on another day, such as a shared permit. */
export function formatAbsolutePermitEnd(validTo: string): string {
  return isMidnight(validTo) ? formatMidnight(formatWeekday(getPreviousDay(validTo))) : formatAbsoluteTime(validTo);
}

export function formatPermitEnd(validTo: string, now: WallTime): string {
  return isMidnight(validTo) ? formatMidnight(formatDay(getPreviousDay(validTo), now)) : formatDayAndTime(validTo, now);
}

export function formatPermitWindow(validFrom: string, validTo: string, now: WallTime): string {
  if (!isMidnight(validTo)) return formatWindow(validFrom, validTo, now);
  if (validFrom.startsWith(getPreviousDay(validTo))) {
    const day = formatDay(validFrom, now);
    return t('common.time.sameDayWindow', { day, start: formatClock(validFrom), end: t('gate.midnight') });
  }
  return t('common.time.window', { start: formatDayAndTime(validFrom, now), end: formatPermitEnd(validTo, now) });
}

/** A tenant pass ends when the day after the lease starts. */
export function formatLeaseEnd(validTo: string): string {
  return formatDate(getPreviousDay(validTo));
}

export function formatLeaseWindow(validFrom: string, validTo: string): string {
  return t('common.time.window', { start: formatDate(validFrom), end: formatLeaseEnd(validTo) });
}
