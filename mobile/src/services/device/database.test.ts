import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './database';

const mockSqlite = {
  getAllAsync: jest.fn(async () => [{ title: 'Chapter 3' }]),
  runAsync: jest.fn(),
  withTransactionAsync: jest.fn((task) => task()),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => mockSqlite),
  deleteDatabaseAsync: jest.fn(),
}));

it('queries the named database with bound parameters', async () => {
  const connection = await createDatabase().open('learner.db');

  const rows = await connection.query('SELECT title FROM todos WHERE id = ?', ['1']);

  expect(openDatabaseAsync).toHaveBeenCalledWith('learner.db');
  expect(mockSqlite.getAllAsync).toHaveBeenCalledWith('SELECT title FROM todos WHERE id = ?', [
    '1',
  ]);
  expect(rows).toEqual([{ title: 'Chapter 3' }]);
});

it('rejects a transaction whose statement fails', async () => {
  const connection = await createDatabase().open('learner.db');
  mockSqlite.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  const transaction = connection.runTransaction(() => connection.runStatement('DELETE FROM todos'));

  await expect(transaction).rejects.toThrow('database or disk is full');
});

it('deletes the named database', async () => {
  await createDatabase().delete('learner.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('learner.db');
});
