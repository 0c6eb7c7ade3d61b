import {
  containsDayMinute,
  getWindow,
  toDayMinute,
  type CheckInKind,
  type CheckInWindows,
  type ClockTime,
} from '../checkIns/windows';

export type ReminderKind = CheckInKind | 'todo' | 'exam';

export interface ReminderSettings {
  isEnabled: Record<ReminderKind, boolean>;
  /** Null selects the default, which follows the end of the window. */
  checkInTimes: Record<CheckInKind, ClockTime | null>;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: { wake: true, sleep: true, todo: true, exam: true },
  checkInTimes: { wake: null, sleep: null },
};

export const TODO_REMINDER_MINUTE = 8 * 60;
export const EXAM_REMINDER_MINUTE = 18 * 60;
export const EXAM_REMINDER_DAY_COUNTS = [30, 7, 1];

const DEFAULT_LEAD_MINUTES = 30;

/** Returns the chosen time if it is inside the window, and otherwise 30 minutes before its end. */
export function getCheckInReminderMinute(
  settings: ReminderSettings,
  windows: CheckInWindows,
  kind: CheckInKind,
): number {
  const window = getWindow(windows, kind);
  const chosenTime = settings.checkInTimes[kind];
  if (chosenTime !== null && containsDayMinute(kind, window, toDayMinute(kind, chosenTime))) {
    return toDayMinute(kind, chosenTime);
  }
  return Math.max(
    toDayMinute(kind, window.start),
    toDayMinute(kind, window.end) - DEFAULT_LEAD_MINUTES,
  );
}
