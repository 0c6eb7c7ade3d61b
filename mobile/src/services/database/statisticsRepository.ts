import type { LocalDate } from '../../domain/dates/localDate';
import type { DateInterval, DateRange } from '../../domain/statistics/dateRange';
import { sumSecondsByHour } from '../../domain/statistics/hourlySeconds';
import {
  sumSeconds,
  type DailySeconds,
  type RangeStatistics,
  type TodoTotal,
} from '../../domain/statistics/rangeStatistics';
import type { DatabaseReader } from '../device/database';
import { CREDITED_SECONDS_SQL } from './sessionRepository';

/** Takes two parameters, the first and the last date. */
export const SESSIONS_IN_INTERVAL_SQL =
  'sessions WHERE localDate BETWEEN ? AND ? AND deletedAt IS NULL';

interface DayTotal {
  localDate: LocalDate;
  seconds: number;
  pomodoroCount: number;
}

function readDayTotals(reader: DatabaseReader, { start, end }: DateInterval): Promise<DayTotal[]> {
  return reader.query(
    `SELECT localDate, sum(${CREDITED_SECONDS_SQL}) AS seconds,
            sum(pomodorosCompleted) AS pomodoroCount
     FROM ${SESSIONS_IN_INTERVAL_SQL} GROUP BY localDate`,
    [start, end],
  );
}

function toDailySeconds(dayTotals: DayTotal[]): DailySeconds {
  return Object.fromEntries(dayTotals.map(({ localDate, seconds }) => [localDate, seconds]));
}

/** A to-do appears under its current title, even if it was deleted, or else under the recorded one. */
function readTodoTotals(
  reader: DatabaseReader,
  { start, end }: DateInterval,
): Promise<TodoTotal[]> {
  return reader.query(
    // The unary plus keeps SQLite on the date index, instead of scanning all dates by to-do.
    `SELECT todoId, todos.color, seconds, coalesce(
       todos.title,
       (SELECT todoTitle FROM sessions WHERE sessions.todoId = totals.todoId LIMIT 1)
     ) AS title
     FROM (
       SELECT todoId, sum(${CREDITED_SECONDS_SQL}) AS seconds
       FROM ${SESSIONS_IN_INTERVAL_SQL} GROUP BY +todoId
     ) AS totals LEFT JOIN todos ON todos.id = todoId
     WHERE seconds > 0 ORDER BY seconds DESC, todoId`,
    [start, end],
  );
}

export async function readDailySeconds(
  reader: DatabaseReader,
  interval: DateInterval,
): Promise<DailySeconds> {
  return toDailySeconds(await readDayTotals(reader, interval));
}

export async function readHourlySeconds(
  reader: DatabaseReader,
  { start, end }: DateInterval,
): Promise<number[]> {
  // One JSON value crosses from SQLite to JavaScript much faster than thousands of rows.
  const [row] = await reader.query<{ spans: string }>(
    `SELECT json_group_array(json_array(startedAt, endedAt, ${CREDITED_SECONDS_SQL})) AS spans
     FROM ${SESSIONS_IN_INTERVAL_SQL}`,
    [start, end],
  );
  const spans = JSON.parse(row?.spans ?? '[]') as [string, string, number][];
  return sumSecondsByHour(
    spans.map(([startedAt, endedAt, creditedSeconds]) => ({
      startTime: Date.parse(startedAt),
      endTime: Date.parse(endedAt),
      creditedSeconds,
    })),
  );
}

export async function readTotalSeconds(
  reader: DatabaseReader,
  interval: DateInterval,
): Promise<number> {
  return sumSeconds(await readDayTotals(reader, interval));
}

export async function readRangeStatistics(
  reader: DatabaseReader,
  range: DateRange,
): Promise<RangeStatistics> {
  const [dayTotals, todoTotals, hourlySeconds] = await Promise.all([
    readDayTotals(reader, range),
    readTodoTotals(reader, range),
    range.start === range.end ? readHourlySeconds(reader, range) : null,
  ]);
  return {
    range,
    dailySeconds: toDailySeconds(dayTotals),
    hourlySeconds,
    todoTotals,
    totalSeconds: sumSeconds(dayTotals),
    pomodoroCount: dayTotals.reduce((sum, { pomodoroCount }) => sum + pomodoroCount, 0),
  };
}
