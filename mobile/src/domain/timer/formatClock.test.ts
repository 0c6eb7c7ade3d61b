import { formatClock } from './formatClock';

it.each([
  [0, '00:00'],
  [484, '08:04'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [43_200, '12:00:00'],
])('formats %i s as %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});
