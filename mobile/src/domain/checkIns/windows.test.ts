import fc from 'fast-check';

import {
  CHECK_IN_KINDS,
  DEFAULT_WINDOWS,
  getCheckInDate,
  getCurrentKind,
  getLatestRankedDate,
  isWindowOpen,
  toClockTime,
  toDayMinute,
  toWallTime,
} from './windows';

const parseTime = (localTime: string) => new Date(localTime).getTime();

describe('isWindowOpen', () => {
  it.each([
    ['wake', '04:59:59', false],
    ['wake', '05:00:00', true],
    ['wake', '09:59:59', true],
    ['wake', '10:00:00', false],
    ['sleep', '20:59:59', false],
    ['sleep', '21:00:00', true],
    ['sleep', '00:59:59', true],
    ['sleep', '01:00:00', false],
  ] as const)('default %s window at %s: %s', (kind, time, expected) => {
    expect(isWindowOpen(DEFAULT_WINDOWS, kind, parseTime(`2027-01-11T${time}`))).toBe(expected);
  });

  it('opens exactly one of two windows that meet at 03:00', () => {
    const windows = { ...DEFAULT_WINDOWS, wakeStart: '03:00', sleepEnd: '03:00' };
    const getOpenKinds = (time: string) =>
      CHECK_IN_KINDS.filter((kind) => isWindowOpen(windows, kind, parseTime(time)));

    expect(getOpenKinds('2027-01-11T02:59')).toEqual(['sleep']);
    expect(getOpenKinds('2027-01-11T03:00')).toEqual(['wake']);
  });

  it('is open for exactly the minutes from start to end of any sleep window', () => {
    const minutes = fc.integer({ min: 19 * 60, max: 27 * 60 });
    const property = fc.property(minutes, minutes, minutes, (start, end, minute) => {
      const windows = {
        ...DEFAULT_WINDOWS,
        sleepStart: toClockTime(start),
        sleepEnd: toClockTime(end),
      };

      const isOpen = isWindowOpen(windows, 'sleep', toWallTime('2027-01-10', minute));

      expect(isOpen).toBe(start <= minute && minute < end);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getCheckInDate', () => {
  it.each([
    ['2027-01-10T23:59', '2027-01-10'],
    ['2027-01-11T00:30', '2027-01-10'],
    ['2027-01-11T03:00', '2027-01-11'],
  ])('assigns %s to %s', (time, expected) => {
    expect(getCheckInDate(parseTime(time))).toBe(expected);
  });
});

describe('getCurrentKind', () => {
  it.each([
    ['04:00', 'wake'],
    ['09:59', 'wake'],
    ['10:00', 'sleep'],
    ['00:59', 'sleep'],
    ['01:00', 'wake'],
  ])('at %s is %s', (time, expected) => {
    expect(getCurrentKind(DEFAULT_WINDOWS, parseTime(`2027-01-11T${time}`))).toBe(expected);
  });
});

describe('toDayMinute', () => {
  it('orders a bedtime of 23:00 before 00:30', () => {
    expect(toDayMinute('sleep', '23:00')).toBeLessThan(toDayMinute('sleep', '00:30'));
  });
});

describe('getLatestRankedDate', () => {
  it.each([
    ['wake', '03:00', '2027-01-11'],
    ['sleep', '18:59', '2027-01-10'],
    ['sleep', '19:00', '2027-01-11'],
  ] as const)('for %s at %s is %s', (kind, time, expected) => {
    expect(getLatestRankedDate(kind, parseTime(`2027-01-11T${time}`))).toBe(expected);
  });
});
