import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type {
  Database,
  DatabaseConnection,
  SqlValue,
} from '../../mobile/src/services/device/database';

function createConnection(sqlite: SqlJsDatabase): DatabaseConnection {
  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      sqlite.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    async runStatement(sql, parameters = []) {
      sqlite.run(sql, parameters);
    },
    async runScript(sql) {
      sqlite.exec(sql);
    },
    async runTransaction(task) {
      try {
        sqlite.exec('BEGIN');
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    // The in-memory database stays allocated, so that a later `open` finds its rows.
    close: async () => undefined,
  };
}

/** SQLite in memory, for Jest. The browser preview and phones run the expo-sqlite adapter. */
export function createStandInDatabase(): Database {
  const databasesByName = new Map<string, SqlJsDatabase>();
  return {
    async open(name) {
      const sqlJs = await initSqlJs();
      const sqlite = databasesByName.get(name) ?? new sqlJs.Database();
      databasesByName.set(name, sqlite);
      return createConnection(sqlite);
    },
    async delete(name) {
      databasesByName.get(name)?.close();
      databasesByName.delete(name);
    },
  };
}
