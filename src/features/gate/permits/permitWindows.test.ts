import fc from 'fast-check';

import { getWallTime, parseWallTime } from '@/utils/compoundTime';

import { findPreset, getMovedEnd, getPresetWindow, WINDOW_PRESETS } from './permitWindows';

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

test.each([
  ['a later day', '2027-01-14T18:00', '2027-01-14T22:00'],
  ['an earlier day', '2027-01-10T18:00', '2027-01-10T22:00'],
  ['a time before the end', '2027-01-11T20:00', '2027-01-11T22:00'],
  ['a time after the end', '2027-01-11T23:00', '2027-01-12T03:00'],
])('a start that moves to %s (%s) ends at %s', (_, newStart, expectedEnd) => {
  expect(getMovedEnd({ validFrom: '2027-01-11T18:00', validTo: '2027-01-11T22:00' }, newStart)).toBe(expectedEnd);
});

test('a window that shares only its end with a preset matches none', () => {
  const window = { validFrom: '2027-01-10T20:00', validTo: '2027-01-11T00:00' };

  expect(findPreset(window, parseWallTime('2027-01-10T18:00'))).toBeUndefined();
});
