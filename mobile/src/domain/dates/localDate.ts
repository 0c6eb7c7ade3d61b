import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

export function toLocalDate(time: Date | number): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addCalendarDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns `end - start` in calendar days, which is negative when `end` is earlier. */
export function countCalendarDays(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}
