import type { LocalDate } from '../dates/localDate';
import { DEFAULT_PRESET, type TimerPreset } from '../focus/presets';
import { getTodoPreset, TODO_COLORS, type Todo } from './todo';
import { getCompletedState } from './todoSchedule';

export interface TodoFormValues extends Pick<Todo, 'title' | 'dueDate' | 'color' | 'repeat'> {
  notes: string;
  preset: TimerPreset;
}

export type TodoFields = Omit<Todo, 'id' | 'order' | 'updatedAt' | 'deletedAt'>;

/** Consecutive values of `todoCount` give different colours, which tells chart slices apart. */
export function getNewTodoValues(todoCount: number): TodoFormValues {
  return {
    title: '',
    notes: '',
    dueDate: null,
    color: TODO_COLORS[todoCount % TODO_COLORS.length] ?? TODO_COLORS[0],
    repeat: null,
    preset: DEFAULT_PRESET,
  };
}

export function getTodoValues(todo: Todo): TodoFormValues {
  const { title, notes, dueDate, color, repeat } = todo;
  return { title, notes: notes ?? '', dueDate, color, repeat, preset: getTodoPreset(todo) };
}

/** Converts submitted `values` to the fields of a new to-do, or of `editedTodo`. */
export function buildTodoFields(
  { preset, notes, ...values }: TodoFormValues,
  editedTodo: Todo | undefined,
  today: LocalDate,
): TodoFields {
  const fields: TodoFields = {
    ...values,
    notes: notes === '' ? null : notes,
    timingMode: preset.timingMode,
    studyMode: preset.studyMode,
    targetMinutes: preset.timingMode === 'countdown' ? preset.targetMinutes : null,
    pomodoroTarget: preset.timingMode === 'pomodoro' ? preset.pomodoroTarget : null,
    status: editedTodo?.status ?? 'open',
    completedDate: editedTodo?.completedDate ?? null,
  };
  // A done to-do that starts to repeat is due again on its next occurrence.
  return fields.status === 'done' && fields.repeat !== null
    ? { ...fields, ...getCompletedState(fields, fields.completedDate ?? today) }
    : fields;
}
