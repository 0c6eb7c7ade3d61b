import { getPhaseDurationMs, getPhaseRemainingMs, POMODORO_MS, type Timer } from './timer';

const HOUR_MS = 60 * 60_000;

export interface TimerDisplay {
  /** Elapsed seconds for a count-up, and otherwise the seconds left in the phase. */
  displaySeconds: number;
  isCountingDown: boolean;
  /** From 0 to 1. A count-up fills the ring once an hour. */
  phaseProgress: number;
  /** From 0 to 1 over the whole session. A count-up's tree is full after one Pomodoro's time. */
  treeGrowth: number;
}

function getTreeGrowth(timer: Timer): number {
  const { timingMode, pomodoroTarget } = timer.preset;
  if (timingMode === 'countup') return Math.min(1, timer.phaseMs / POMODORO_MS);
  const focusProgress = timer.phase === 'focus' ? timer.phaseMs / getPhaseDurationMs(timer) : 0;
  if (timingMode === 'countdown') return focusProgress;
  return (timer.completedCount + focusProgress) / pomodoroTarget;
}

export function getTimerDisplay(timer: Timer): TimerDisplay {
  const isCountup = timer.preset.timingMode === 'countup';
  return {
    displaySeconds: isCountup
      ? Math.floor(timer.phaseMs / 1000)
      : Math.ceil(getPhaseRemainingMs(timer) / 1000),
    isCountingDown: !isCountup,
    phaseProgress: isCountup
      ? (timer.phaseMs % HOUR_MS) / HOUR_MS
      : timer.phaseMs / getPhaseDurationMs(timer),
    treeGrowth: getTreeGrowth(timer),
  };
}
