import { getPhaseRemainingMs, isInPomodoro, type Timer } from './timer';

/** The longest time in another app that top-student mode still counts. */
export const APP_SWITCH_GRACE_MS = 10_000;

function addUncountedTime(timer: Timer, durationMs: number): Timer {
  return { ...timer, elapsedMs: timer.elapsedMs + durationMs };
}

function addCountedTime(timer: Timer, durationMs: number): Timer {
  return {
    ...timer,
    elapsedMs: timer.elapsedMs + durationMs,
    phaseMs: timer.phaseMs + durationMs,
    focusMs: timer.focusMs + (timer.phase === 'focus' ? durationMs : 0),
  };
}

function startPhase(timer: Timer, phase: Timer['phase']): Timer {
  return { ...timer, phase, phaseMs: 0, interruption: null };
}

function completePhase(timer: Timer): Timer {
  if (timer.phase === 'break') return startPhase(timer, 'focus');
  if (timer.preset.timingMode !== 'pomodoro') return { ...timer, outcome: 'completed' };
  const completedCount = timer.completedCount + 1;
  if (completedCount === timer.preset.pomodoroTarget) {
    return { ...timer, completedCount, outcome: 'completed' };
  }
  return startPhase({ ...timer, completedCount }, 'break');
}

function restartPomodoro(timer: Timer, interruption: Timer['interruption']): Timer {
  return { ...timer, phaseMs: 0, voidCount: timer.voidCount + 1, isPaused: false, interruption };
}

function abandonTimer(timer: Timer, outcome: 'cancelled' | 'strictExit'): Timer {
  return { ...timer, outcome, voidCount: timer.voidCount + (isInPomodoro(timer) ? 1 : 0) };
}

/** Applies time spent in the foreground or with the screen locked, across any phase boundaries. */
export function advanceTimer(timer: Timer, durationMs: number): Timer {
  if (timer.outcome) return timer;
  if (timer.isPaused) return addUncountedTime(timer, durationMs);
  const remainingMs = getPhaseRemainingMs(timer);
  if (durationMs < remainingMs) return addCountedTime(timer, durationMs);
  return advanceTimer(completePhase(addCountedTime(timer, remainingMs)), durationMs - remainingMs);
}

/**
 * Applies a finished interval in another app. `intervalMs` is a wall-clock difference: a negative
 * value means that the clock was set back, and counts as longer than the grace period.
 */
export function applyAppSwitch(timer: Timer, intervalMs: number): Timer {
  if (timer.outcome) return timer;
  if (timer.preset.studyMode === 'strict') return abandonTimer(timer, 'strictExit');

  const durationMs = Math.max(0, intervalMs);
  if (timer.phase === 'break') {
    const breakMs = Math.min(durationMs, getPhaseRemainingMs(timer));
    return addUncountedTime(advanceTimer(timer, breakMs), durationMs - breakMs);
  }

  const uncounted = addUncountedTime(timer, durationMs);
  if (timer.isPaused || timer.preset.studyMode === 'light') return uncounted;
  if (intervalMs >= 0 && intervalMs <= APP_SWITCH_GRACE_MS) return advanceTimer(timer, intervalMs);
  if (isInPomodoro(timer)) return restartPomodoro(uncounted, 'voidedByAppSwitch');
  return { ...uncounted, isPaused: true, interruption: 'pausedByAppSwitch' };
}

export type TimerCommand = 'pause' | 'resume' | 'skipBreak' | 'voidPomodoro' | 'end';

/** Applies a learner's command. One that the current state does not allow changes nothing. */
export function applyCommand(timer: Timer, command: TimerCommand): Timer {
  if (timer.outcome) return timer;
  switch (command) {
    case 'pause':
      return timer.preset.studyMode === 'light' && timer.phase === 'focus'
        ? { ...timer, isPaused: true, interruption: null }
        : timer;
    case 'resume':
      return timer.isPaused ? { ...timer, isPaused: false, interruption: null } : timer;
    case 'skipBreak':
      return timer.phase === 'break' ? startPhase(timer, 'focus') : timer;
    case 'voidPomodoro':
      return isInPomodoro(timer) ? restartPomodoro(timer, 'voidedByUser') : timer;
    case 'end':
      return timer.preset.timingMode === 'countup'
        ? { ...timer, outcome: 'completed' }
        : abandonTimer(timer, 'cancelled');
  }
}
