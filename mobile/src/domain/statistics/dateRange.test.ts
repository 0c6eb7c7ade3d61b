import fc from 'fast-check';

import { addCalendarDays } from '../dates/localDate';
import {
  changeRangeKind,
  countElapsedDays,
  getCalendarRange,
  getComparisonInterval,
  getCustomRangeError,
  shiftRange,
  splitInterval,
} from './dateRange';

it.each([
  ['week', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-05-15', '2027-04-01', '2027-06-30'],
  ['year', '2027-05-15', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (kind, date, start, end) => {
  expect(getCalendarRange(kind, date)).toEqual({ kind, start, end });
});

it('returns to any calendar period after going back and forward', () => {
  const kinds = fc.constantFrom('day', 'week', 'month', 'quarter', 'year');
  const property = fc.property(kinds, fc.nat(3000), (kind, offset) => {
    const range = getCalendarRange(kind, addCalendarDays('2023-01-01', offset));

    expect(shiftRange(shiftRange(range, -1), 1)).toEqual(range);
  });
  fc.assert(property, { seed: 1 });
});

it('moves a custom range by its own length', () => {
  const range = { kind: 'custom', start: '2027-01-11', end: '2027-01-20' };

  expect(shiftRange(range, -1)).toMatchObject({ start: '2027-01-01', end: '2027-01-10' });
});

it('stays in the viewed past when the kind of range changes', () => {
  const march = getCalendarRange('month', '2026-03-01');

  expect(changeRangeKind(march, 'quarter', '2027-01-11').start).toBe('2026-01-01');
});

it('goes to today when the current year changes to a day', () => {
  const year = getCalendarRange('year', '2027-01-11');

  expect(changeRangeKind(year, 'day', '2027-01-11').start).toBe('2027-01-11');
});

it('counts only the days up to today of a period in progress', () => {
  expect(countElapsedDays(getCalendarRange('month', '2027-01-11'), '2027-01-11')).toBe(11);
});

it('compares 30 days of March with no more than February', () => {
  expect(getComparisonInterval(getCalendarRange('month', '2027-03-30'), '2027-03-30')).toEqual({
    start: '2027-02-01',
    end: '2027-02-28',
  });
});

it.each([
  ['one day', '2027-01-01', null],
  ['366 days', '2028-01-01', null],
  ['367 days', '2028-01-02', 'tooLong'],
  ['an end before the start', '2026-12-31', 'endsBeforeStart'],
])('judges a custom range of %s', (_description, end, expectedError) => {
  expect(getCustomRangeError({ start: '2027-01-01', end })).toBe(expectedError);
});

it('splits an interval into months, with partial ones at its ends', () => {
  expect(splitInterval({ start: '2027-01-20', end: '2027-03-02' }, 'month')).toEqual([
    { start: '2027-01-20', end: '2027-01-31' },
    { start: '2027-02-01', end: '2027-02-28' },
    { start: '2027-03-01', end: '2027-03-02' },
  ]);
});
