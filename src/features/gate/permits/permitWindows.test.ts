import fc from 'fast-check';

import { getWallTime, parseWallTime } from '@/utils/compoundTime';

import { getPresetWindow, WINDOW_PRESETS } from './permitWindows';

const anyNow = fc
  .integer({ min: 1_800_000_000, max: 1_900_000_000 })
  .map((seconds) => getWallTime(seconds * 1000, 120));

test('every preset starts today or later, ends in the future and lasts at most 72 hours', () => {
  fc.assert(
    fc.property(fc.constantFrom(...WINDOW_PRESETS), anyNow, (preset, now) => {
      const window = getPresetWindow(preset, now);
      const [start, end] = [parseWallTime(window.validFrom), parseWallTime(window.validTo)];

      expect(start.isBefore(now, 'day')).toBe(false);
      expect(end.isAfter(now)).toBe(true);
      expect(end.diff(start, 'hour', true)).toBeLessThanOrEqual(72);
    }),
  );
});

test('a late visit today runs past midnight', () => {
  const window = getPresetWindow('today', parseWallTime('2027-01-10T23:20'));

  expect(window).toEqual({ validFrom: '2027-01-10T23:15', validTo: '2027-01-11T03:00' });
});
