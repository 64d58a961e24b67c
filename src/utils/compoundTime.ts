/**
 * Times are shown as the compound's clocks read them, whatever the phone's zone or zone data.
 * A WallTime is a UTC-mode dayjs value whose fields are that clock reading.
 */
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { t } from '@/i18n';

dayjs.extend(utc);

export type WallTime = Dayjs;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';
const OFFSET_INDEX = 'YYYY-MM-DDTHH:mm:ss'.length;

/** `value` is a date, a date and time, or an instant that the server wrote with the compound's offset. */
export function parseWallTime(value: string): WallTime {
  return dayjs.utc(value.slice(0, OFFSET_INDEX));
}

export function getWallTime(epochMs: number, utcOffsetMinutes: number): WallTime {
  return dayjs.utc(epochMs).add(utcOffsetMinutes, 'minute');
}

export function formatClock(value: string): string {
  return parseWallTime(value).format('HH:mm');
}

export function formatDate(value: string): string {
  return parseWallTime(value).format('D MMM YYYY');
}

export function formatWeekday(value: string): string {
  return parseWallTime(value).format(t('common.time.weekdayFormat'));
}

/** For text that is read on another day, such as a shared pass. */
export function formatAbsoluteTime(value: string): string {
  return t('common.time.dayAndTime', { day: formatWeekday(value), time: formatClock(value) });
}

export function formatDay(value: string, now: WallTime): string {
  const time = parseWallTime(value);
  switch (time.startOf('day').diff(now.startOf('day'), 'day')) {
    case -1:
      return t('common.time.yesterday');
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.tomorrow');
    default:
      return time.isSame(now, 'year') ? formatWeekday(value) : formatDate(value);
  }
}

export function formatDayAndTime(value: string, now: WallTime): string {
  return t('common.time.dayAndTime', { day: formatDay(value, now), time: formatClock(value) });
}

/** Windows are half-open, so one that ends at midnight still belongs to its first day. */
export function formatWindow(start: string, end: string, now: WallTime): string {
  if (parseWallTime(end).subtract(1, 'second').isSame(parseWallTime(start), 'day')) {
    const day = formatDay(start, now);
    return t('common.time.sameDayWindow', { day, start: formatClock(start), end: formatClock(end) });
  }
  return t('common.time.window', { start: formatDayAndTime(start, now), end: formatDayAndTime(end, now) });
}

export function formatAge(value: string, now: WallTime): string {
  const time = parseWallTime(value);
  if (now.diff(time, 'day') >= 14) return formatDate(value);
  if (now.diff(time, 'day') >= 1) return t('common.time.daysAgo', { count: now.diff(time, 'day') });
  if (now.diff(time, 'hour') >= 1) return t('common.time.hoursAgo', { count: now.diff(time, 'hour') });
  if (now.diff(time, 'minute') >= 1) return t('common.time.minutesAgo', { count: now.diff(time, 'minute') });
  return t('common.time.justNow');
}

export function formatWait(seconds: number): string {
  if (seconds <= 90) return t('common.time.seconds', { count: seconds });
  if (seconds <= 90 * 60) return t('common.time.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.time.hours', { count: Math.ceil(seconds / 3600) });
}
