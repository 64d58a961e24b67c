import { parseWallTime } from '@/utils/compoundTime';

import { formatLeaseEnd, formatPermitWindow } from './passTimes';

const NOW = parseWallTime('2027-01-10T18:00');

test.each([
  ['2027-01-10T23:00', 'Today 18:00 – 23:00'],
  ['2027-01-11T00:00', 'Today 18:00 – midnight'],
  ['2027-01-11T03:00', 'Today, 18:00 – Tomorrow, 03:00'],
  ['2027-01-13T00:00', 'Today, 18:00 – Tue 12 Jan, midnight'],
])('a permit until %s reads "%s"', (validTo, expected) => {
  expect(formatPermitWindow('2027-01-10T18:00', validTo, NOW)).toBe(expected);
});

test('a lease keeps its last day when the clocks skip the next midnight', () => {
  expect(formatLeaseEnd('2027-04-30T01:00:00+03:00')).toBe('29 Apr 2027');
});
