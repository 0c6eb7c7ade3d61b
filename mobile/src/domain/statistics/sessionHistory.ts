import type { LocalDate } from '../dates/localDate';
import { POMODORO_SECONDS } from '../focus/presets';
import { getCreditedSeconds, type FocusSession } from '../sessions/focusSession';

export interface HistorySession extends FocusSession {
  /** The to-do's current title, or else the recorded one. */
  title: string | null;
}

export type TreeSession = Pick<
  FocusSession,
  'id' | 'state' | 'focusSeconds' | 'pomodorosCompleted'
>;

export interface HistoryDay {
  localDate: LocalDate;
  creditedSeconds: number;
  sessions: HistorySession[];
}

/** `sessions` must be sorted by `localDate`. */
export function groupSessionsByDay(sessions: readonly HistorySession[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const session of sessions) {
    let day = days[days.length - 1];
    if (day?.localDate !== session.localDate) {
      day = { localDate: session.localDate, creditedSeconds: 0, sessions: [] };
      days.push(day);
    }
    day.sessions.push(session);
    day.creditedSeconds += getCreditedSeconds(session);
  }
  return days;
}

export function canShortenSession({ timingMode, state }: FocusSession): boolean {
  return timingMode === 'countup' && state === 'completed';
}

export function getFocusMinutes({ focusSeconds }: FocusSession): number {
  return Math.round(focusSeconds / 60);
}

/** Returns the changes that cut `session` to `minutes`, or none if that would not shorten it. */
export function shortenSession(
  session: FocusSession,
  minutes: number,
): Partial<Pick<FocusSession, 'focusSeconds' | 'endedAt' | 'pomodorosCompleted'>> {
  if (!canShortenSession(session) || minutes >= getFocusMinutes(session)) return {};
  const removedMilliseconds = (session.focusSeconds - minutes * 60) * 1000;
  return {
    focusSeconds: minutes * 60,
    pomodorosCompleted: Math.min(
      session.pomodorosCompleted,
      Math.floor((minutes * 60) / POMODORO_SECONDS),
    ),
    endedAt: new Date(Date.parse(session.endedAt) - removedMilliseconds).toISOString(),
  };
}
