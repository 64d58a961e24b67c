import { formatClock, formatDay, formatWindow, getWallTime } from './compoundTime';

const NOW = getWallTime(Date.parse('2027-01-10T22:30:00Z'), 120);

test("today is the compound's day", () => {
  expect(formatDay('2027-01-11', NOW)).toBe('Today');
});

test('an instant is shown with the offset that the server sent', () => {
  expect(formatClock('2027-04-30T10:00:00+03:00')).toBe('10:00');
});

test('a window that ends at midnight belongs to its first day', () => {
  expect(formatWindow('2027-01-11T18:00:00+02:00', '2027-01-12T00:00:00+02:00', NOW)).toBe('Today 18:00 – 00:00');
});
