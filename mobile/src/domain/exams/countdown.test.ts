import fc from 'fast-check';

import { addCalendarDays, toLocalDate } from '../dates/localDate';
import { countDaysLeft } from './countdown';

const GAOKAO = { date: '2027-06-07', endDate: '2027-06-08' };

describe('countDaysLeft', () => {
  it('is 10 at 23:59 on 28 May for an exam on 7 June', () => {
    expect(countDaysLeft(GAOKAO, toLocalDate(new Date(2027, 4, 28, 23, 59)))).toBe(10);
  });

  it('is 9 one minute later, at local midnight', () => {
    expect(countDaysLeft(GAOKAO, toLocalDate(new Date(2027, 4, 29, 0, 0)))).toBe(9);
  });

  it.each(['2027-06-07', '2027-06-08'])('is 0 on exam day %s', (today) => {
    expect(countDaysLeft(GAOKAO, today)).toBe(0);
  });

  it('is null after the end date', () => {
    expect(countDaysLeft(GAOKAO, '2027-06-09')).toBeNull();
  });

  it('is null on the day after a one-day exam', () => {
    expect(countDaysLeft({ date: '2027-06-07', endDate: null }, '2027-06-08')).toBeNull();
  });

  it('counts calendar days across daylight saving changes and leap days', () => {
    const dayCounts = fc.integer({ min: 0, max: 800 });
    const property = fc.property(dayCounts, dayCounts, (todayOffset, daysLeft) => {
      const today = addCalendarDays('2027-01-01', todayOffset);
      const exam = { date: addCalendarDays(today, daysLeft), endDate: null };

      expect(countDaysLeft(exam, today)).toBe(daysLeft);
    });

    fc.assert(property, { seed: 1 });
  });
});
