import type { DatabaseConnection } from '../device/database';

/**
 * Entry N upgrades a database from schema version N to N + 1. Append only: released entries have
 * already run on users' phones. Column names equal the row types' field names.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE todos (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    notes TEXT,
    dueDate TEXT,
    timingMode TEXT NOT NULL,
    targetMinutes INTEGER,
    pomodoroTarget INTEGER,
    studyMode TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    status TEXT NOT NULL,
    color TEXT NOT NULL,
    repeat TEXT,
    completedDate TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    todoId TEXT,
    todoTitle TEXT,
    timingMode TEXT NOT NULL,
    studyMode TEXT NOT NULL,
    noise TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    focusSeconds INTEGER NOT NULL,
    pomodorosCompleted INTEGER NOT NULL,
    pomodorosVoid INTEGER NOT NULL,
    state TEXT NOT NULL,
    coStudyId TEXT,
    localDate TEXT NOT NULL,
    note TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
  -- Both indexes cover the sums that use them, so those never read the table.
  CREATE INDEX sessionsByDate ON sessions
    (localDate, startedAt, endedAt, deletedAt, todoId, state, focusSeconds, pomodorosCompleted);
  CREATE INDEX sessionsByTodo
    ON sessions (todoId, deletedAt, localDate, state, focusSeconds, pomodorosCompleted);

  CREATE TABLE syncPosition (cursor INTEGER NOT NULL, epoch TEXT);
  INSERT INTO syncPosition VALUES (0, NULL);
  CREATE TABLE reuploads (id TEXT PRIMARY KEY);
  CREATE TABLE rejections (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    code TEXT NOT NULL,
    message TEXT NOT NULL
  );
  `,
];

/** Applies each migration that has not run yet, in one transaction with its version number. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [pragma] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = pragma?.user_version ?? 0;
  for (const [index, script] of migrations.entries()) {
    if (index >= schemaVersion) {
      await connection.runTransaction(() =>
        connection.runScript(`${script}; PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
