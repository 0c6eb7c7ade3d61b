import type { LocalDate } from '../dates/localDate';
import { POMODORO_SECONDS, type Noise, type StudyMode, type TimingMode } from '../focus/presets';
import type { SyncedRow } from '../sync/syncedRow';

export const SESSION_NOTE_MAX_LENGTH = 2000;

/** A finished session. The running one lives in the timer store. */
export interface FocusSession extends SyncedRow {
  todoId: string | null;
  /** The to-do's title when the session was recorded. */
  todoTitle: string | null;
  timingMode: TimingMode;
  studyMode: StudyMode;
  noise: Noise;
  startedAt: string;
  endedAt: string;
  focusSeconds: number;
  /** Completed Pomodoros, or the whole 25-minute blocks of a cancelled countdown. */
  pomodorosCompleted: number;
  pomodorosVoid: number;
  state: 'completed' | 'abandoned';
  coStudyId: string | null;
  /** The device's date at `startedAt`. The whole session counts on this date. */
  localDate: LocalDate;
  note: string | null;
}

/** Returns the time that counts in statistics. An abandoned session credits whole Pomodoros only. */
export function getCreditedSeconds(
  session: Pick<FocusSession, 'state' | 'focusSeconds' | 'pomodorosCompleted'>,
): number {
  return session.state === 'completed'
    ? session.focusSeconds
    : session.pomodorosCompleted * POMODORO_SECONDS;
}
