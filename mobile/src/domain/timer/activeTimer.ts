import { getPhaseRemainingMs, type Timer } from './timer';
import { listPhaseEnds } from './timerAlerts';
import type { LifecycleState, TrackedTimer } from './trackedTimer';

export type TimerStatus = 'focusing' | 'break' | 'paused';

/** The part of a timer that changes on transitions only, never on a tick. */
export interface ActiveTimer extends Omit<Timer, 'phaseMs' | 'focusMs' | 'elapsedMs' | 'outcome'> {
  /** Also `paused` during a focus phase in another app. */
  status: TimerStatus;
  lifecycleState: LifecycleState;
  /** The wall times at which the phase and the session end if the timer is left running. */
  phaseEndAt: number;
  expectedEndAt: number;
}

function getStatus({ timer, lifecycleState }: TrackedTimer): TimerStatus {
  if (timer.phase === 'break') return 'break';
  return timer.isPaused || lifecycleState === 'appSwitched' ? 'paused' : 'focusing';
}

export function toActiveTimer(tracked: TrackedTimer): ActiveTimer {
  const { timer, lifecycleState, checkpoint } = tracked;
  const { phaseMs, focusMs, elapsedMs, outcome, ...stableFields } = timer;
  return {
    ...stableFields,
    status: getStatus(tracked),
    lifecycleState,
    phaseEndAt: checkpoint.wallTime + getPhaseRemainingMs(timer),
    expectedEndAt: checkpoint.wallTime + (listPhaseEnds(timer).at(-1)?.delayMs ?? 0),
  };
}

/** Tells whether a phase ended between two states of the same timer. */
export function hasPhaseEnded(previous: Timer, next: Timer): boolean {
  return (
    next.outcome !== null ||
    next.phase !== previous.phase ||
    next.completedCount !== previous.completedCount
  );
}
