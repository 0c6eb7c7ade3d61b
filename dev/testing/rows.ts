import type { FocusSession } from '../../mobile/src/domain/sessions/focusSession';
import type { Todo } from '../../mobile/src/domain/todos/todo';

let rowCount = 0;

function createRowId(): string {
  rowCount += 1;
  return `00000000-0000-4000-8000-${String(rowCount).padStart(12, '0')}`;
}

export function buildTodo(overrides: Partial<Todo> = {}): Todo {
  return {
    id: createRowId(),
    title: 'Chapter 3',
    notes: null,
    dueDate: null,
    timingMode: 'pomodoro',
    targetMinutes: null,
    pomodoroTarget: 2,
    studyMode: 'light',
    order: rowCount * 1024,
    status: 'open',
    color: 'indigo',
    repeat: null,
    completedDate: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

/** One completed Pomodoro on 11 January 2027, unless `overrides` says otherwise. */
export function buildSession(overrides: Partial<FocusSession> = {}): FocusSession {
  return {
    id: createRowId(),
    todoId: null,
    todoTitle: null,
    timingMode: 'pomodoro',
    studyMode: 'light',
    noise: 'none',
    startedAt: '2027-01-11T09:00:00.000Z',
    endedAt: '2027-01-11T09:25:00.000Z',
    focusSeconds: 1500,
    pomodorosCompleted: 1,
    pomodorosVoid: 0,
    state: 'completed',
    coStudyId: null,
    localDate: '2027-01-11',
    note: null,
    updatedAt: '2027-01-11T09:25:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}
