import type { LocalDate } from '../dates/localDate';
import { CHECK_IN_KINDS, toClockTime, type CheckInKind, type ClockTime } from './windows';

export interface CheckInRecord {
  kind: CheckInKind;
  localDate: LocalDate;
  /** Local seconds since the midnight that starts `localDate`. */
  daySecond: number;
}

export function getCheckInClockTime(checkIn: Pick<CheckInRecord, 'daySecond'>): ClockTime {
  return toClockTime(checkIn.daySecond / 60);
}

/** Averages across midnight: 23:30 and 00:30 give 00:00. Returns null without a check-in. */
export function getAverageTime(checkIns: CheckInRecord[], kind: CheckInKind): ClockTime | null {
  const daySeconds = checkIns.filter((row) => row.kind === kind).map((row) => row.daySecond);
  if (daySeconds.length === 0) return null;
  const totalSeconds = daySeconds.reduce((sum, daySecond) => sum + daySecond, 0);
  return getCheckInClockTime({ daySecond: totalSeconds / daySeconds.length });
}

export function countCompleteDates(checkIns: CheckInRecord[]): number {
  const dates = new Set(checkIns.map((row) => row.localDate));
  return [...dates].filter(
    (date) => checkIns.filter((row) => row.localDate === date).length === CHECK_IN_KINDS.length,
  ).length;
}
