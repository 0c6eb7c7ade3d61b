import type { Timer } from './timer';
import { advanceTimer, applyAppSwitch } from './transitions';

export const LIFECYCLE_STATES = ['foreground', 'appSwitched', 'screenLocked'] as const;

export type LifecycleState = (typeof LIFECYCLE_STATES)[number];

/** Both clocks read at one instant, in whole milliseconds. */
export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/** A timer as of `checkpoint`, and the state that the app has been in since then. */
export interface TrackedTimer {
  timer: Timer;
  lifecycleState: LifecycleState;
  checkpoint: ClockReading;
}

/** What outlives the process. A monotonic reading has no meaning in the next one. */
export interface TimerSnapshot {
  timer: Timer;
  lifecycleState: LifecycleState;
  wallTime: number;
}

function applyBackground(
  { timer, lifecycleState, wallTime }: TimerSnapshot,
  now: ClockReading,
): Timer {
  const intervalMs = now.wallTime - wallTime;
  return lifecycleState === 'screenLocked'
    ? advanceTimer(timer, Math.max(0, intervalMs))
    : applyAppSwitch(timer, intervalMs);
}

export function toSnapshot({ timer, lifecycleState, checkpoint }: TrackedTimer): TimerSnapshot {
  return { timer, lifecycleState, wallTime: checkpoint.wallTime };
}

/**
 * Applies the time since the checkpoint. Foreground time is monotonic, so the device clock cannot
 * change it. The monotonic clock stops while a phone sleeps, so background time is wall time.
 */
export function advanceCheckpoint(tracked: TrackedTimer, now: ClockReading): TrackedTimer {
  const timer =
    tracked.lifecycleState === 'foreground'
      ? advanceTimer(tracked.timer, now.monotonicTime - tracked.checkpoint.monotonicTime)
      : applyBackground(toSnapshot(tracked), now);
  return { ...tracked, timer, checkpoint: now };
}

/** A background interval is judged only when it ends, because its reason can arrive late. */
export function changeLifecycleState(
  tracked: TrackedTimer,
  lifecycleState: LifecycleState,
  now: ClockReading,
): TrackedTimer {
  const isLateLockReport =
    tracked.lifecycleState === 'appSwitched' && lifecycleState === 'screenLocked';
  return { ...(isLateLockReport ? tracked : advanceCheckpoint(tracked, now)), lifecycleState };
}

/** Restores a timer after the process ended, as if it had been in the background since then. */
export function restoreSnapshot(snapshot: TimerSnapshot, now: ClockReading): TrackedTimer {
  return { timer: applyBackground(snapshot, now), lifecycleState: 'foreground', checkpoint: now };
}
