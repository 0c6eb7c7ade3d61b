import type { FocusSession } from '../../domain/sessions/focusSession';
import type { Todo } from '../../domain/todos/todo';
import type { DatabaseConnection, DatabaseReader } from '../device/database';

export interface RowByTable {
  todos: Todo;
  sessions: FocusSession;
}

export type TableName = keyof RowByTable;
export type RowsByTable = { [Table in TableName]: RowByTable[Table][] };

export const TABLE_NAMES: readonly TableName[] = ['todos', 'sessions'];

const COLUMNS: { [Table in TableName]: (keyof RowByTable[Table] & string)[] } = {
  todos: [
    'id',
    'title',
    'notes',
    'dueDate',
    'timingMode',
    'targetMinutes',
    'pomodoroTarget',
    'studyMode',
    'order',
    'status',
    'color',
    'repeat',
    'completedDate',
    'updatedAt',
    'deletedAt',
  ],
  sessions: [
    'id',
    'todoId',
    'todoTitle',
    'timingMode',
    'studyMode',
    'noise',
    'startedAt',
    'endedAt',
    'focusSeconds',
    'pomodorosCompleted',
    'pomodorosVoid',
    'state',
    'coStudyId',
    'localDate',
    'note',
    'updatedAt',
    'deletedAt',
  ],
};

/**
 * Inserts or overwrites `rows` in one statement. A stored row with a later `updatedAt` is kept; on
 * a tie the incoming row wins, because the server's reply settles ties.
 */
export async function mergeRows<Table extends TableName>(
  connection: DatabaseConnection,
  table: Table,
  rows: readonly RowByTable[Table][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns: (keyof RowByTable[Table] & string)[] = COLUMNS[table];
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  // Materialising parses each row's JSON once, instead of once per column. SQLite needs
  // `WHERE true` to parse an upsert that follows a SELECT.
  await connection.runStatement(
    `WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join(', ')})
     SELECT ${columns.map((_, index) => `fields ->> ${index}`).join(', ')} FROM incoming WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}
     WHERE excluded.updatedAt >= ${table}.updatedAt`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Returns the stored rows among `ids`, tombstones included, in no particular order. */
export function readRows<Table extends TableName>(
  reader: DatabaseReader,
  table: Table,
  ids: readonly string[],
): Promise<RowByTable[Table][]> {
  return reader.query(`SELECT * FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
