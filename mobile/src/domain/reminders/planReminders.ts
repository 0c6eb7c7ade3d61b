import {
  CHECK_IN_KINDS,
  getCheckInDate,
  getWindow,
  toDayMinute,
  toWallTime,
  type CheckInKind,
  type CheckInWindows,
  type ClockTime,
} from '../checkIns/windows';
import { addCalendarDays, type LocalDate } from '../dates/localDate';
import {
  EXAM_REMINDER_DAY_COUNTS,
  EXAM_REMINDER_MINUTE,
  getCheckInReminderMinute,
  TODO_REMINDER_MINUTE,
  type ReminderSettings,
} from './reminderSettings';

export type Reminder = {
  localDate: LocalDate;
  fireAt: number;
  /** The wall time from which the reminder is no longer of use. */
  expiresAt: number;
} & (
  | { kind: CheckInKind; windowEnd: ClockTime }
  | { kind: 'todo'; titles: string[] }
  | { kind: 'exam'; examName: string; daysLeft: number }
);

export interface DueTodo {
  title: string;
  dueDate: LocalDate;
}

export interface FocusInterval {
  startAt: number;
  endAt: number;
}

export interface ReminderSources {
  settings: ReminderSettings;
  windows: CheckInWindows;
  checkIns: { kind: CheckInKind; localDate: LocalDate }[];
  dueTodos: DueTodo[];
  pinnedExam: { name: string; date: LocalDate } | null;
  /** The session in progress, to its expected end, or else the one that ended last. */
  focusInterval: FocusInterval | null;
}

// iOS keeps 64 pending notifications. These limits use at most 31 and leave the rest to the timer.
const CHECK_IN_DAY_COUNT = 7;
const TODO_DATE_COUNT = 14;

const DELAY_AFTER_FOCUS_MS = 60_000;

function getEndOfDay(localDate: LocalDate): number {
  return toWallTime(addCalendarDays(localDate, 1), 0);
}

function listCheckInReminders(
  { settings, windows, checkIns }: ReminderSources,
  kind: CheckInKind,
  now: number,
): Reminder[] {
  const windowEnd = getWindow(windows, kind).end;
  const checkedInDates = checkIns.filter((row) => row.kind === kind).map((row) => row.localDate);
  return Array.from({ length: CHECK_IN_DAY_COUNT }, (_, index) =>
    addCalendarDays(getCheckInDate(now), index),
  )
    .filter((localDate) => !checkedInDates.includes(localDate))
    .map((localDate) => ({
      kind,
      localDate,
      windowEnd,
      fireAt: toWallTime(localDate, getCheckInReminderMinute(settings, windows, kind)),
      expiresAt: toWallTime(localDate, toDayMinute(kind, windowEnd)),
    }));
}

function listTodoReminders({ dueTodos }: ReminderSources): Reminder[] {
  return [...new Set(dueTodos.map((todo) => todo.dueDate))]
    .sort()
    .slice(0, TODO_DATE_COUNT)
    .map((localDate) => ({
      kind: 'todo',
      localDate,
      titles: dueTodos.filter((todo) => todo.dueDate === localDate).map((todo) => todo.title),
      fireAt: toWallTime(localDate, TODO_REMINDER_MINUTE),
      expiresAt: getEndOfDay(localDate),
    }));
}

function listExamReminders({ pinnedExam }: ReminderSources): Reminder[] {
  if (pinnedExam === null) return [];
  return EXAM_REMINDER_DAY_COUNTS.map((daysLeft) => {
    const localDate = addCalendarDays(pinnedExam.date, -daysLeft);
    return {
      kind: 'exam',
      localDate,
      examName: pinnedExam.name,
      daysLeft,
      fireAt: toWallTime(localDate, EXAM_REMINDER_MINUTE),
      expiresAt: getEndOfDay(localDate),
    };
  });
}

function deferPastFocus(reminder: Reminder, interval: FocusInterval | null): Reminder {
  const isDuringFocus =
    interval !== null && interval.startAt <= reminder.fireAt && reminder.fireAt <= interval.endAt;
  return isDuringFocus ? { ...reminder, fireAt: interval.endAt + DELAY_AFTER_FOCUS_MS } : reminder;
}

/** Returns every reminder that should be pending at the wall time `now`. */
export function planReminders(sources: ReminderSources, now: number): Reminder[] {
  return [
    ...CHECK_IN_KINDS.flatMap((kind) => listCheckInReminders(sources, kind, now)),
    ...listTodoReminders(sources),
    ...listExamReminders(sources),
  ]
    .filter((reminder) => sources.settings.isEnabled[reminder.kind])
    .map((reminder) => deferPastFocus(reminder, sources.focusInterval))
    .filter(({ fireAt, expiresAt }) => now < fireAt && fireAt < expiresAt);
}
