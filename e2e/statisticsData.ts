import { randomUUID } from 'node:crypto';

import { buildSession, buildTodo } from '../dev/testing/rows';
import type { FocusSession } from '../mobile/src/domain/sessions/focusSession';
import { TODO_COLORS, type Todo } from '../mobile/src/domain/todos/todo';
import { callApi, type TestUser } from './support';

const SYNC_PAGE_SIZE = 1000;
const DAY_MS = 86_400_000;
const START_HOURS = [7, 8, 9, 9, 10, 14, 15, 16, 19, 20, 20, 21, 21, 22];

/** A completed count-up at `localTime` (`2027-01-11T09:00`) in the tests' zone, Asia/Shanghai. */
export function createSession(
  localTime: string,
  minutes: number,
  overrides: Partial<FocusSession> = {},
): FocusSession {
  const startTime = Date.parse(`${localTime}+08:00`);
  return buildSession({
    id: randomUUID(),
    timingMode: 'countup',
    startedAt: new Date(startTime).toISOString(),
    endedAt: new Date(startTime + minutes * 60_000).toISOString(),
    localDate: localTime.slice(0, 10),
    focusSeconds: minutes * 60,
    pomodorosCompleted: 0,
    ...overrides,
  });
}

export function createTodos(titles: string[]): Todo[] {
  return titles.map((title, index) =>
    buildTodo({ id: randomUUID(), title, color: TODO_COLORS[index % TODO_COLORS.length] }),
  );
}

interface HistoryOptions {
  todos: Todo[];
  sessionCount: number;
  dayCount: number;
  endDate: string;
}

/** Returns a varied history that is the same on every run. Earlier to-dos get more sessions. */
export function createHistory(options: HistoryOptions): FocusSession[] {
  const { todos, sessionCount, dayCount, endDate } = options;
  let state = 20_270_111;
  const pickIndex = (count: number): number => {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  };
  return Array.from({ length: sessionCount }, () => {
    const date = new Date(Date.parse(endDate) - pickIndex(dayCount) * DAY_MS).toISOString();
    const hour = String(START_HOURS[pickIndex(START_HOURS.length)]).padStart(2, '0');
    const localTime = `${date.slice(0, 10)}T${hour}:${10 + pickIndex(50)}`;
    const todo = todos[Math.min(pickIndex(todos.length + 1), pickIndex(todos.length + 1))];
    const source = { todoId: todo?.id ?? null, todoTitle: todo?.title ?? null };
    const variant = pickIndex(12);
    if (variant < 3) return createSession(localTime, 15 + pickIndex(70), source);
    const pomodorosCompleted = variant === 3 ? 0 : 1 + pickIndex(3);
    return createSession(localTime, Math.max(9, 25 * pomodorosCompleted), {
      ...source,
      timingMode: 'pomodoro',
      pomodorosCompleted,
      pomodorosVoid: variant < 5 ? 1 : 0,
      state: variant === 3 ? 'abandoned' : 'completed',
    });
  });
}

export async function uploadRows(
  user: TestUser,
  sessions: FocusSession[],
  todos: Todo[] = [],
): Promise<void> {
  const pages: object[] = [{ todos }];
  for (let start = 0; start < sessions.length; start += SYNC_PAGE_SIZE) {
    pages.push({ sessions: sessions.slice(start, start + SYNC_PAGE_SIZE) });
  }
  for (const page of pages) {
    const { rejected } = await callApi<{ rejected: unknown[] }>('POST', '/sync', {
      as: user,
      body: { cursor: 0, ...page },
    });
    if (rejected.length > 0) throw new Error(`Rows were rejected: ${JSON.stringify(rejected)}`);
  }
}
