import type { LocalDate } from '../dates/localDate';
import type { TodoColor } from '../todos/todo';
import { countElapsedDays, type DateRange } from './dateRange';

export const CHART_TYPES = ['pie', 'bar', 'line'] as const;

export type ChartType = (typeof CHART_TYPES)[number];

/** Credited seconds by date. Dates without credit may be absent. */
export type DailySeconds = Record<LocalDate, number>;

export interface TodoTotal {
  /** Null for the sessions that had no to-do. */
  todoId: string | null;
  title: string | null;
  color: TodoColor | null;
  seconds: number;
}

export interface RangeStatistics {
  range: DateRange;
  dailySeconds: DailySeconds;
  /** Credited seconds in each of the 24 clock hours, for a range of one day. Otherwise null. */
  hourlySeconds: number[] | null;
  /** From the largest to the smallest. */
  todoTotals: TodoTotal[];
  totalSeconds: number;
  pomodoroCount: number;
}

export function sumSeconds(items: readonly { seconds: number }[]): number {
  return items.reduce((sum, { seconds }) => sum + seconds, 0);
}

/** Returns the index of the first largest value, or -1 if `values` is empty. */
export function findPeakIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

export function getDailyAverageSeconds(statistics: RangeStatistics, today: LocalDate): number {
  return statistics.totalSeconds / countElapsedDays(statistics.range, today);
}

/** Returns the rounded change from the previous period, or null if that period had no credit. */
export function getChangePercent(totalSeconds: number, previousSeconds: number): number | null {
  if (previousSeconds === 0) return null;
  return Math.round((100 * totalSeconds) / previousSeconds) - 100;
}
