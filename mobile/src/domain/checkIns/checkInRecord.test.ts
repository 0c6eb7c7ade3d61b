import { countCompleteDates, getAverageTime, type CheckInRecord } from './checkInRecord';

const CHECK_INS: CheckInRecord[] = [
  { kind: 'wake', localDate: '2027-01-09', daySecond: 6 * 3600 },
  { kind: 'sleep', localDate: '2027-01-09', daySecond: 23.5 * 3600 },
  { kind: 'sleep', localDate: '2027-01-10', daySecond: 24.5 * 3600 },
];

describe('getAverageTime', () => {
  it('averages bedtimes on both sides of midnight', () => {
    expect(getAverageTime(CHECK_INS, 'sleep')).toBe('00:00');
  });

  it('is null without a check-in of the kind', () => {
    expect(getAverageTime([], 'wake')).toBeNull();
  });
});

describe('countCompleteDates', () => {
  it('counts only dates with both kinds', () => {
    expect(countCompleteDates(CHECK_INS)).toBe(1);
  });
});
