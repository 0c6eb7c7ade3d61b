import type { LocalDate } from '../../domain/dates/localDate';
import type { Todo, TodoWithProgress } from '../../domain/todos/todo';
import type { DatabaseReader } from '../device/database';
import { CREDITED_SECONDS_SQL } from './sessionRepository';

export interface TodaySummary {
  /** The first to-dos of the Today group. */
  todos: TodoWithProgress[];
  /** The number of to-dos completed today. */
  doneCount: number;
}

const SELECT_TODOS = 'SELECT * FROM todos WHERE deletedAt IS NULL';

/** The `today` case of `getTodoGroup`, where ?1 is today's date. */
const IS_IN_TODAY_GROUP = `status = 'open' AND completedDate IS NOT ?1 AND ifnull(dueDate, '') <= ?1`;

/** Adds the progress columns to the rows of `selectTodos`, where ?1 is today's date. */
function buildProgressQuery(selectTodos: string): string {
  const todoSessions = 'sessions WHERE todoId = todo.id AND deletedAt IS NULL';
  return `
    SELECT *,
      (SELECT total(pomodorosCompleted) FROM ${todoSessions} AND localDate = ?1) AS pomodorosCompleted,
      (SELECT total(${CREDITED_SECONDS_SQL}) FROM ${todoSessions}
        AND (todo.repeat IS NULL OR localDate = ?1)) AS creditedSeconds
    FROM (${selectTodos}) AS todo ORDER BY "order", id`;
}

export function readTodos(reader: DatabaseReader): Promise<Todo[]> {
  return reader.query(`${SELECT_TODOS} ORDER BY "order", id`);
}

export async function readTodo(reader: DatabaseReader, id: string): Promise<Todo | null> {
  const [todo] = await reader.query<Todo>(`${SELECT_TODOS} AND id = ?`, [id]);
  return todo ?? null;
}

export function readTodosWithProgress(
  reader: DatabaseReader,
  today: LocalDate,
): Promise<TodoWithProgress[]> {
  return reader.query(buildProgressQuery(SELECT_TODOS), [today]);
}

export async function readTodaySummary(
  reader: DatabaseReader,
  today: LocalDate,
  maxTodoCount: number,
): Promise<TodaySummary> {
  const [todos, [counts]] = await Promise.all([
    reader.query<TodoWithProgress>(
      buildProgressQuery(`${SELECT_TODOS} AND ${IS_IN_TODAY_GROUP} ORDER BY "order", id LIMIT ?2`),
      [today, maxTodoCount],
    ),
    reader.query<{ doneCount: number }>(
      'SELECT count(*) AS doneCount FROM todos WHERE completedDate = ? AND deletedAt IS NULL',
      [today],
    ),
  ]);
  return { todos, doneCount: counts?.doneCount ?? 0 };
}

/** Tombstones count too, so that Undo does not restore a to-do with the same `order`. */
export async function readMaxOrder(reader: DatabaseReader): Promise<number> {
  const [row] = await reader.query<{ maxOrder: number | null }>(
    'SELECT max("order") AS maxOrder FROM todos',
  );
  return row?.maxOrder ?? 0;
}
