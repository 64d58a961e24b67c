import { DATE_TIME_FORMAT, parseWallTime, type WallTime } from '@/utils/compoundTime';

export const WINDOW_PRESETS = ['today', 'tomorrow', 'threeDays'] as const;
export type WindowPreset = (typeof WINDOW_PRESETS)[number];
export const MAX_LEAD_DAYS = 30;

interface PermitWindow {
  validFrom: string;
  validTo: string;
}

const MIN_VISIT_HOURS = 4;
const MORNING_HOUR = 8;

function getBounds(preset: WindowPreset, now: WallTime): [WallTime, WallTime] {
  const start = now.minute(now.minute() - (now.minute() % 15));
  const midnight = now.startOf('day').add(1, 'day');
  switch (preset) {
    case 'today': {
      const earliestEnd = now.startOf('hour').add(MIN_VISIT_HOURS, 'hour');
      return [start, earliestEnd.isAfter(midnight) ? earliestEnd : midnight];
    }
    case 'tomorrow':
      return [midnight.hour(MORNING_HOUR), midnight.add(1, 'day')];
    case 'threeDays':
      return [start, midnight.add(2, 'day')];
  }
}

/** 'today' runs to midnight, or for about four hours if that is later. */
export function getPresetWindow(preset: WindowPreset, now: WallTime): PermitWindow {
  const [start, end] = getBounds(preset, now);
  return { validFrom: start.format(DATE_TIME_FORMAT), validTo: end.format(DATE_TIME_FORMAT) };
}

export function findPreset({ validFrom, validTo }: PermitWindow, now: WallTime): WindowPreset | undefined {
  return WINDOW_PRESETS.find((preset) => {
    const window = getPresetWindow(preset, now);
    return window.validFrom === validFrom && window.validTo === validTo;
  });
}

/** The end moves by as many days as the start. If it is then not after `newStart`, the visit lasts four hours. */
export function getMovedEnd({ validFrom, validTo }: PermitWindow, newStart: string): string {
  const start = parseWallTime(newStart);
  const dayCount = start.startOf('day').diff(parseWallTime(validFrom).startOf('day'), 'day');
  const end = parseWallTime(validTo).add(dayCount, 'day');
  return (end.isAfter(start) ? end : start.add(MIN_VISIT_HOURS, 'hour')).format(DATE_TIME_FORMAT);
}
