import { getISODay } from 'date-fns';

import { parseLocalDate, type LocalDate } from '../dates/localDate';
import { listDates, type DateInterval } from './dateRange';
import type { DailySeconds } from './rangeStatistics';

export interface HeatmapCell {
  localDate: LocalDate;
  /** The week, counted from the one that contains the first date. */
  column: number;
  /** The weekday, with Monday as 0. */
  row: number;
  /** 0 for no credit, then one more for each of `LEVEL_MIN_SECONDS` that is reached. */
  level: number;
}

/** Fixed, so that a shade means the same in every year. */
export const LEVEL_MIN_SECONDS = [1, 3600, 2 * 3600, 4 * 3600] as const;

export function createHeatmapCells(year: DateInterval, dailySeconds: DailySeconds): HeatmapCell[] {
  const firstRow = getISODay(parseLocalDate(year.start)) - 1;
  return listDates(year).map((localDate, index) => ({
    localDate,
    column: Math.floor((firstRow + index) / 7),
    row: (firstRow + index) % 7,
    level: LEVEL_MIN_SECONDS.filter((minimum) => (dailySeconds[localDate] ?? 0) >= minimum).length,
  }));
}

export function countLongestStreak(cells: readonly HeatmapCell[]): number {
  let longestStreak = 0;
  let streak = 0;
  for (const { level } of cells) {
    streak = level > 0 ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
