import { addCalendarDays, parseLocalDate, toLocalDate, type LocalDate } from '../dates/localDate';

export const CHECK_IN_KINDS = ['wake', 'sleep'] as const;

export type CheckInKind = (typeof CHECK_IN_KINDS)[number];

/** A local time of day, as `HH:mm`. */
export type ClockTime = string;

/** Includes `start` and excludes `end`. */
export interface CheckInWindow {
  start: ClockTime;
  end: ClockTime;
}

export type CheckInWindows = Record<`${CheckInKind}${'Start' | 'End'}`, ClockTime>;

export const WINDOW_LIMITS: Record<CheckInKind, CheckInWindow> = {
  wake: { start: '03:00', end: '12:00' },
  sleep: { start: '19:00', end: '03:00' },
};

export const DEFAULT_WINDOWS: CheckInWindows = {
  wakeStart: '05:00',
  wakeEnd: '10:00',
  sleepStart: '21:00',
  sleepEnd: '01:00',
};

const MINUTES_PER_DAY = 24 * 60;
const DATE_ROLLOVER_HOUR = 3;

export function getWindow(windows: CheckInWindows, kind: CheckInKind): CheckInWindow {
  return { start: windows[`${kind}Start`], end: windows[`${kind}End`] };
}

/** Returns the minutes since the check-in date's midnight: a sleep time of 00:30 is 1470. */
export function toDayMinute(kind: CheckInKind, clockTime: ClockTime): number {
  const minute = Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
  const isAfterMidnight = kind === 'sleep' && minute <= DATE_ROLLOVER_HOUR * 60;
  return isAfterMidnight ? minute + MINUTES_PER_DAY : minute;
}

export function toClockTime(dayMinute: number): ClockTime {
  const minute = Math.floor(dayMinute) % MINUTES_PER_DAY;
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the wall time at which the local clock shows `dayMinute` of `localDate`. */
export function toWallTime(localDate: LocalDate, dayMinute: number): number {
  return parseLocalDate(localDate).setHours(0, dayMinute);
}

/** Returns the date that a check-in at `wallTime` belongs to. It changes at 03:00, not at midnight. */
export function getCheckInDate(wallTime: number): LocalDate {
  const localDate = toLocalDate(wallTime);
  const isBeforeRollover = new Date(wallTime).getHours() < DATE_ROLLOVER_HOUR;
  return isBeforeRollover ? addCalendarDays(localDate, -1) : localDate;
}

function getDayMinute(wallTime: number): number {
  const time = new Date(wallTime);
  const minute = time.getHours() * 60 + time.getMinutes();
  return time.getHours() < DATE_ROLLOVER_HOUR ? minute + MINUTES_PER_DAY : minute;
}

export function containsDayMinute(
  kind: CheckInKind,
  window: CheckInWindow,
  dayMinute: number,
): boolean {
  return toDayMinute(kind, window.start) <= dayMinute && dayMinute < toDayMinute(kind, window.end);
}

export function isWindowOpen(
  windows: CheckInWindows,
  kind: CheckInKind,
  wallTime: number,
): boolean {
  return containsDayMinute(kind, getWindow(windows, kind), getDayMinute(wallTime));
}

/** Returns the kind whose window is open at `wallTime`, or else the one that opens next. */
export function getCurrentKind(windows: CheckInWindows, wallTime: number): CheckInKind {
  const dayMinute = getDayMinute(wallTime);
  const isBetweenWindowEnds =
    toDayMinute('wake', windows.wakeEnd) <= dayMinute &&
    dayMinute < toDayMinute('sleep', windows.sleepEnd);
  return isBetweenWindowEnds ? 'sleep' : 'wake';
}

/** Returns the last date on which anyone can have checked in: before 19:00, last night for sleep. */
export function getLatestRankedDate(kind: CheckInKind, wallTime: number): LocalDate {
  const hasOpened = getDayMinute(wallTime) >= toDayMinute(kind, WINDOW_LIMITS[kind].start);
  return addCalendarDays(getCheckInDate(wallTime), hasOpened ? 0 : -1);
}

/** Returns the offset east of UTC in minutes: 480 in Shanghai. */
export function getTzOffsetMin(wallTime: number): number {
  return 0 - new Date(wallTime).getTimezoneOffset();
}
