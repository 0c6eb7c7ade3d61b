import { z } from 'zod';

import { NOISES, POMODORO_SECONDS, STUDY_MODES, TIMING_MODES } from '../focus/presets';

export const POMODORO_MS = POMODORO_SECONDS * 1000;
export const BREAK_MS = 5 * 60_000;
export const COUNTUP_LIMIT_MS = 12 * 60 * 60_000;

export const timerPresetSchema = z.object({
  timingMode: z.enum(TIMING_MODES),
  studyMode: z.enum(STUDY_MODES),
  targetMinutes: z.number(),
  pomodoroTarget: z.number(),
});

/** Timers are persisted, so a change here needs a new record version in `timerStorage`. */
export const timerSchema = z.object({
  id: z.string(),
  preset: timerPresetSchema,
  noise: z.enum(NOISES),
  todoId: z.string().nullable(),
  todoTitle: z.string().nullable(),
  coStudyId: z.string().nullable(),
  /** Epoch milliseconds. */
  startedAt: z.number(),
  localDate: z.string(),
  /** A countdown or count-up is a single focus phase. */
  phase: z.enum(['focus', 'break']),
  /** Time counted in the current phase. */
  phaseMs: z.number(),
  /** Time counted in all focus phases, including void Pomodoros. */
  focusMs: z.number(),
  /** Measured time since the start, including pauses and uncounted background time. */
  elapsedMs: z.number(),
  completedCount: z.number(),
  voidCount: z.number(),
  isPaused: z.boolean(),
  /** What last interrupted the current phase, for the learner's information. */
  interruption: z.enum(['voidedByAppSwitch', 'voidedByUser', 'pausedByAppSwitch']).nullable(),
  /** Null until the timer has ended. Both `cancelled` and `strictExit` abandon the session. */
  outcome: z.enum(['completed', 'cancelled', 'strictExit']).nullable(),
});

export type Timer = z.infer<typeof timerSchema>;

export type TimerSetup = Pick<
  Timer,
  'id' | 'preset' | 'noise' | 'todoId' | 'todoTitle' | 'coStudyId' | 'startedAt' | 'localDate'
>;

export function createTimer(setup: TimerSetup): Timer {
  return {
    ...setup,
    phase: 'focus',
    phaseMs: 0,
    focusMs: 0,
    elapsedMs: 0,
    completedCount: 0,
    voidCount: 0,
    isPaused: false,
    interruption: null,
    outcome: null,
  };
}

export function getPhaseDurationMs({ phase, preset }: Timer): number {
  if (phase === 'break') return BREAK_MS;
  if (preset.timingMode === 'pomodoro') return POMODORO_MS;
  return preset.timingMode === 'countdown' ? preset.targetMinutes * 60_000 : COUNTUP_LIMIT_MS;
}

export function getPhaseRemainingMs(timer: Timer): number {
  return getPhaseDurationMs(timer) - timer.phaseMs;
}

export function isInPomodoro({ phase, preset }: Pick<Timer, 'phase' | 'preset'>): boolean {
  return preset.timingMode === 'pomodoro' && phase === 'focus';
}
