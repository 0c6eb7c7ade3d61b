import type { LocalDate } from '../dates/localDate';
import {
  DEFAULT_PRESET,
  type StudyMode,
  type TimerPreset,
  type TimingMode,
} from '../focus/presets';
import type { SyncedRow } from '../sync/syncedRow';

export const TODO_COLORS = ['indigo', 'teal', 'amber', 'pink', 'sky'] as const;
export const REPEAT_RULES = ['daily', 'weekdays', 'weekly'] as const;
export const TODO_TITLE_MAX_LENGTH = 60;
export const TODO_NOTES_MAX_LENGTH = 2000;

export type TodoColor = (typeof TODO_COLORS)[number];
export type RepeatRule = (typeof REPEAT_RULES)[number];

export interface Todo extends SyncedRow {
  title: string;
  notes: string | null;
  dueDate: LocalDate | null;
  timingMode: TimingMode;
  /** Set only in countdown mode. */
  targetMinutes: number | null;
  /** Set only in Pomodoro mode. */
  pomodoroTarget: number | null;
  studyMode: StudyMode;
  /** The sort key. Values are spaced, so a move rewrites one row. */
  order: number;
  /** A repeating to-do stays `open`: completing it advances `dueDate`. */
  status: 'open' | 'done';
  color: TodoColor;
  repeat: RepeatRule | null;
  /** The date of the latest completion. */
  completedDate: LocalDate | null;
}

export function getTodoPreset(todo: Todo): TimerPreset {
  return {
    timingMode: todo.timingMode,
    studyMode: todo.studyMode,
    targetMinutes: todo.targetMinutes ?? DEFAULT_PRESET.targetMinutes,
    pomodoroTarget: todo.pomodoroTarget ?? DEFAULT_PRESET.pomodoroTarget,
  };
}

export interface TodoWithProgress extends Todo {
  /** In today's sessions. */
  pomodorosCompleted: number;
  /** In all its sessions, or for a repeating to-do, in today's. */
  creditedSeconds: number;
}
