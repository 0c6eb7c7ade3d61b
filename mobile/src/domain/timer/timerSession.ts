import { POMODORO_SECONDS } from '../focus/presets';
import type { FocusSession } from '../sessions/focusSession';
import { POMODORO_MS, type Timer } from './timer';

const MINIMUM_FOCUS_MS = 60_000;

export type TimerSession = Omit<FocusSession, 'updatedAt' | 'deletedAt'>;

/** The minimum applies to time in focus phases, whether or not that time is credited. */
export function isDiscarded(timer: Timer): boolean {
  return timer.focusMs < MINIMUM_FOCUS_MS;
}

function countPomodoros(timer: Timer): number {
  if (timer.preset.timingMode === 'pomodoro') return timer.completedCount;
  if (timer.preset.timingMode === 'countup' || timer.outcome === 'strictExit') return 0;
  return Math.floor(timer.focusMs / POMODORO_MS);
}

/** Returns the session that a timer records once it has an outcome. */
export function toSession(timer: Timer): TimerSession {
  const { timingMode, studyMode } = timer.preset;
  return {
    id: timer.id,
    todoId: timer.todoId,
    todoTitle: timer.todoTitle,
    coStudyId: timer.coStudyId,
    timingMode,
    studyMode,
    noise: timer.noise,
    localDate: timer.localDate,
    startedAt: new Date(timer.startedAt).toISOString(),
    endedAt: new Date(timer.startedAt + timer.elapsedMs).toISOString(),
    focusSeconds:
      timingMode === 'pomodoro'
        ? timer.completedCount * POMODORO_SECONDS
        : Math.floor(timer.focusMs / 1000),
    pomodorosCompleted: countPomodoros(timer),
    pomodorosVoid: timer.voidCount,
    state: timer.outcome === 'completed' ? 'completed' : 'abandoned',
    note: null,
  };
}
