import type { LocalDate } from '../../domain/dates/localDate';
import { POMODORO_SECONDS } from '../../domain/focus/presets';
import type { DatabaseReader } from '../device/database';

/** `getCreditedSeconds` as an SQL expression over a row of `sessions`, for aggregates. */
export const CREDITED_SECONDS_SQL = `iif(state = 'completed', focusSeconds, pomodorosCompleted * ${POMODORO_SECONDS})`;

export async function readCreditedSeconds(
  reader: DatabaseReader,
  localDate: LocalDate,
): Promise<number> {
  const [row] = await reader.query<{ creditedSeconds: number }>(
    `SELECT total(${CREDITED_SECONDS_SQL}) AS creditedSeconds
     FROM sessions WHERE localDate = ? AND deletedAt IS NULL`,
    [localDate],
  );
  return row?.creditedSeconds ?? 0;
}
