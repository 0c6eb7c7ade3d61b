import { createStandInDatabase } from '../../../../dev/standIns/database';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { readCreditedSeconds } from './sessionRepository';
import { readSyncPosition } from './syncRepository';
import { readTodos } from './todoRepository';

/** Rows as the first release stored them. Do not edit these when the schema changes. */
const VERSION_1_ROWS = `
  INSERT INTO todos VALUES ('todo-1', '第3章', NULL, '2027-01-11', 'pomodoro', NULL, 2, 'light',
    1048576, 'open', 'teal', 'daily', NULL, '2027-01-11T08:00:00.000Z', NULL);
  INSERT INTO sessions VALUES ('session-1', 'todo-1', '第3章', 'pomodoro', 'light', 'rain',
    '2027-01-11T09:00:00.000Z', '2027-01-11T09:55:00.000Z', 3000, 2, 0, 'completed', NULL,
    '2027-01-11', NULL, '2027-01-11T09:55:00.000Z', NULL);
  UPDATE syncPosition SET cursor = 2, epoch = 'first';
`;

async function openVersion1() {
  const connection = await createStandInDatabase().open('learner.db');
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  await connection.runScript(VERSION_1_ROWS);
  return connection;
}

it('keeps the rows and the cursor of a populated version 1 database', async () => {
  const connection = await openVersion1();

  await migrateDatabase(connection);

  expect(await readTodos(connection)).toMatchObject([{ title: '第3章', repeat: 'daily' }]);
  expect(await readCreditedSeconds(connection, '2027-01-11')).toBe(3000);
  expect(await readSyncPosition(connection)).toEqual({ cursor: 2, epoch: 'first' });
});

it('runs a new migration exactly once', async () => {
  const connection = await openVersion1();
  const migrations = [...MIGRATIONS, `UPDATE todos SET title = title || '!'`];

  await migrateDatabase(connection, migrations);
  await migrateDatabase(connection, migrations);

  expect(await readTodos(connection)).toMatchObject([{ title: '第3章!' }]);
});

it('rolls back a migration that fails halfway', async () => {
  const connection = await openVersion1();
  const migrations = [...MIGRATIONS, 'DELETE FROM todos; DROP TABLE missing'];

  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('no such table');

  expect(await readTodos(connection)).toHaveLength(1);
  expect(await connection.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});
