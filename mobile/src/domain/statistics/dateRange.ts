import {
  endOfISOWeek,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  eachDayOfInterval,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
  startOfYear,
} from 'date-fns';

import {
  addCalendarDays,
  countCalendarDays,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../dates/localDate';

export const RANGE_KINDS = ['day', 'week', 'month', 'quarter', 'year', 'custom'] as const;
export const MAX_CUSTOM_RANGE_DAYS = 366;

export type RangeKind = (typeof RANGE_KINDS)[number];
export type CalendarRangeKind = Exclude<RangeKind, 'custom'>;

/** Includes both `start` and `end`. */
export interface DateInterval {
  start: LocalDate;
  end: LocalDate;
}

export interface DateRange extends DateInterval {
  kind: RangeKind;
}

const BOUNDARY_FUNCTIONS = {
  week: [startOfISOWeek, endOfISOWeek],
  month: [startOfMonth, endOfMonth],
  quarter: [startOfQuarter, endOfQuarter],
  year: [startOfYear, endOfYear],
} as const;

/** Returns the calendar period that contains `localDate`. Weeks start on Monday. */
export function getCalendarRange(kind: CalendarRangeKind, localDate: LocalDate): DateRange {
  if (kind === 'day') return { kind, start: localDate, end: localDate };
  const [getStart, getEnd] = BOUNDARY_FUNCTIONS[kind];
  const date = parseLocalDate(localDate);
  return { kind, start: toLocalDate(getStart(date)), end: toLocalDate(getEnd(date)) };
}

export function countDays({ start, end }: DateInterval): number {
  return countCalendarDays(start, end) + 1;
}

export function listDates({ start, end }: DateInterval): LocalDate[] {
  const interval = { start: parseLocalDate(start), end: parseLocalDate(end) };
  return eachDayOfInterval(interval).map(toLocalDate);
}

export function containsDate({ start, end }: DateInterval, localDate: LocalDate): boolean {
  return start <= localDate && localDate <= end;
}

/** Returns the adjacent period. A custom range moves by its own length. */
export function shiftRange(range: DateRange, direction: -1 | 1): DateRange {
  if (range.kind !== 'custom') {
    const boundary = direction === 1 ? range.end : range.start;
    return getCalendarRange(range.kind, addCalendarDays(boundary, direction));
  }
  const offset = direction * countDays(range);
  return {
    kind: 'custom',
    start: addCalendarDays(range.start, offset),
    end: addCalendarDays(range.end, offset),
  };
}

/** Returns the period of `kind` at the end of `range`, or at `today` if that is earlier. */
export function changeRangeKind(
  range: DateRange,
  kind: CalendarRangeKind,
  today: LocalDate,
): DateRange {
  return getCalendarRange(kind, range.end < today ? range.end : today);
}

export function isInProgress(range: DateInterval, today: LocalDate): boolean {
  return range.start <= today && today < range.end;
}

/** Counts the days of `range`, without those after `today` while it is in progress. */
export function countElapsedDays(range: DateInterval, today: LocalDate): number {
  return countDays(isInProgress(range, today) ? { start: range.start, end: today } : range);
}

/**
 * Returns the previous period, cut to the same number of days while `range` is in progress.
 * Otherwise every Monday would show a drop against the whole week before.
 */
export function getComparisonInterval(range: DateRange, today: LocalDate): DateInterval {
  const { start, end } = shiftRange(range, -1);
  if (!isInProgress(range, today)) return { start, end };
  const elapsedEnd = addCalendarDays(start, countElapsedDays(range, today) - 1);
  return { start, end: elapsedEnd < end ? elapsedEnd : end };
}

export function getCustomRangeError(interval: DateInterval): 'endsBeforeStart' | 'tooLong' | null {
  if (interval.end < interval.start) return 'endsBeforeStart';
  return countDays(interval) > MAX_CUSTOM_RANGE_DAYS ? 'tooLong' : null;
}

/** Splits `interval` at the boundaries of weeks or months. The outer parts may be partial. */
export function splitInterval(interval: DateInterval, kind: 'week' | 'month'): DateInterval[] {
  const parts: DateInterval[] = [];
  let start = interval.start;
  while (start <= interval.end) {
    const periodEnd = getCalendarRange(kind, start).end;
    parts.push({ start, end: periodEnd < interval.end ? periodEnd : interval.end });
    start = addCalendarDays(periodEnd, 1);
  }
  return parts;
}
