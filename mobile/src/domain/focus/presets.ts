export const TIMING_MODES = ['countdown', 'countup', 'pomodoro'] as const;
export const STUDY_MODES = ['light', 'top', 'strict'] as const;
export const NOISES = ['none', 'rain', 'cafe', 'forest', 'waves', 'library'] as const;

export type TimingMode = (typeof TIMING_MODES)[number];
export type StudyMode = (typeof STUDY_MODES)[number];
export type Noise = (typeof NOISES)[number];

export const POMODORO_SECONDS = 1500;
export const TARGET_MINUTES_RANGE = { min: 1, max: 240 } as const;
export const POMODORO_TARGET_RANGE = { min: 1, max: 12 } as const;

/** How a session is timed. Each target applies only to its own timing mode. */
export interface TimerPreset {
  timingMode: TimingMode;
  studyMode: StudyMode;
  targetMinutes: number;
  pomodoroTarget: number;
}

export const DEFAULT_PRESET: TimerPreset = {
  timingMode: 'pomodoro',
  studyMode: 'light',
  targetMinutes: 30,
  pomodoroTarget: 2,
};
