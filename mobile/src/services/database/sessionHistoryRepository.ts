import type { LocalDate } from '../../domain/dates/localDate';
import type { DateInterval } from '../../domain/statistics/dateRange';
import type { HistorySession, TreeSession } from '../../domain/statistics/sessionHistory';
import type { DatabaseReader } from '../device/database';
import { SESSIONS_IN_INTERVAL_SQL } from './statisticsRepository';

/** Reads the sessions of the latest `dayCount` dates with any, up to `endDate`, newest first. */
export function readSessionHistory(
  reader: DatabaseReader,
  endDate: LocalDate | null,
  dayCount: number,
): Promise<HistorySession[]> {
  return reader.query(
    `SELECT sessions.*, coalesce(todos.title, todoTitle) AS title
     FROM sessions LEFT JOIN todos ON todos.id = todoId
     WHERE sessions.deletedAt IS NULL AND localDate IN (
       SELECT DISTINCT localDate FROM sessions
       WHERE localDate <= ? AND deletedAt IS NULL ORDER BY localDate DESC LIMIT ?
     )
     ORDER BY localDate DESC, startedAt DESC`,
    [endDate ?? '9999-12-31', dayCount],
  );
}

/** Reads what determines the trees of `interval`, newest first. */
export function readTreeSessions(
  reader: DatabaseReader,
  { start, end }: DateInterval,
): Promise<TreeSession[]> {
  return reader.query(
    `SELECT id, state, focusSeconds, pomodorosCompleted FROM ${SESSIONS_IN_INTERVAL_SQL}
     ORDER BY localDate DESC, startedAt DESC`,
    [start, end],
  );
}
