import { create } from 'zustand';

import { hasPhaseEnded, toActiveTimer, type ActiveTimer } from '../domain/timer/activeTimer';
import { createTimer, type Timer, type TimerSetup } from '../domain/timer/timer';
import { isDiscarded } from '../domain/timer/timerSession';
import {
  advanceCheckpoint,
  changeLifecycleState,
  restoreSnapshot,
  type ClockReading,
  type LifecycleState,
  type TrackedTimer,
} from '../domain/timer/trackedTimer';
import { applyCommand, type TimerCommand } from '../domain/timer/transitions';
import type { Clock } from '../services/device/clock';
import type { TimerRecord } from '../services/timer/timerStorage';

export interface TimerStoreState {
  /** The running timer. It changes every second, so only a clock should select from it. */
  tracked: TrackedTimer | null;
  /** The same timer, replaced on transitions only. */
  activeTimer: ActiveTimer | null;
  /** The timer that ended last, which the Summary shows. */
  endedTimer: Timer | null;
  /** Ended timers whose sessions are not yet in the database. */
  unsavedTimers: Timer[];
  hasSaveFailed: boolean;
  /** A study room is open, and counts as the timer's screen. */
  isInRoom: boolean;
  isNoiseHeld: boolean;
}

export const useTimerStore = create<TimerStoreState>(() => ({
  tracked: null,
  activeTimer: null,
  endedTimer: null,
  unsavedTimers: [],
  hasSaveFailed: false,
  isInRoom: false,
  isNoiseHeld: false,
}));

function readClock(clock: Clock): ClockReading {
  return {
    wallTime: Math.round(clock.getWallTime()),
    monotonicTime: Math.round(clock.getMonotonicTime()),
  };
}

function commitTransition(tracked: TrackedTimer): void {
  const { timer } = tracked;
  if (!timer.outcome) {
    useTimerStore.setState({ tracked, activeTimer: toActiveTimer(tracked) });
    return;
  }
  useTimerStore.setState(({ unsavedTimers }) => ({
    tracked: null,
    activeTimer: null,
    endedTimer: timer,
    unsavedTimers: isDiscarded(timer) ? unsavedTimers : [...unsavedTimers, timer],
  }));
}

/** Returns false, and changes nothing, if a timer is already running. */
export function startTimer(
  setup: TimerSetup,
  lifecycleState: LifecycleState,
  clock: Clock,
): boolean {
  if (useTimerStore.getState().tracked) return false;
  commitTransition({ timer: createTimer(setup), lifecycleState, checkpoint: readClock(clock) });
  return true;
}

/** Brings a foreground timer up to date, and returns whether a phase ended. */
export function tickTimer(clock: Clock): boolean {
  const { tracked } = useTimerStore.getState();
  if (tracked?.lifecycleState !== 'foreground') return false;
  const advanced = advanceCheckpoint(tracked, readClock(clock));
  const isPhaseEnd = hasPhaseEnded(tracked.timer, advanced.timer);
  if (isPhaseEnd) commitTransition(advanced);
  else useTimerStore.setState({ tracked: advanced });
  return isPhaseEnd;
}

function transitionTimer(clock: Clock, changeTimer: (timer: Timer) => Timer): void {
  const { tracked } = useTimerStore.getState();
  if (!tracked) return;
  const advanced = advanceCheckpoint(tracked, readClock(clock));
  commitTransition({ ...advanced, timer: changeTimer(advanced.timer) });
}

export function sendTimerCommand(command: TimerCommand, clock: Clock): void {
  transitionTimer(clock, (timer) => applyCommand(timer, command));
}

export function updateTimerDetails(
  details: Partial<Pick<Timer, 'noise' | 'todoTitle'>>,
  clock: Clock,
): void {
  transitionTimer(clock, (timer) => ({ ...timer, ...details }));
}

export function setTimerLifecycleState(lifecycleState: LifecycleState, clock: Clock): void {
  const { tracked } = useTimerStore.getState();
  if (tracked) commitTransition(changeLifecycleState(tracked, lifecycleState, readClock(clock)));
}

export function restoreTimerRecord({ snapshot, unsavedTimers }: TimerRecord, clock: Clock): void {
  useTimerStore.setState({ unsavedTimers });
  if (snapshot) commitTransition(restoreSnapshot(snapshot, readClock(clock)));
}

export function markTimerSaved(timerId: string): void {
  useTimerStore.setState(({ unsavedTimers }) => ({
    unsavedTimers: unsavedTimers.filter(({ id }) => id !== timerId),
    hasSaveFailed: false,
  }));
}

export function resetTimerStore(): void {
  useTimerStore.setState(useTimerStore.getInitialState());
}
