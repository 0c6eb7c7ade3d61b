import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface DatabaseReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseConnection extends DatabaseReader {
  /** Runs one statement with bound parameters. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  /** Not exclusive: every statement on this connection joins the transaction while `task` runs. */
  runTransaction(task: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export interface Database {
  /** Creates the database if it does not exist. */
  open(name: string): Promise<DatabaseConnection>;
  /** The database must exist, and its connections must be closed. */
  delete(name: string): Promise<void>;
}

export function createDatabase(): Database {
  return {
    async open(name) {
      const sqlite = await openDatabaseAsync(name);
      return {
        query: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
        async runStatement(sql, parameters = []) {
          await sqlite.runAsync(sql, parameters);
        },
        runScript: (sql) => sqlite.execAsync(sql),
        runTransaction: (task) => sqlite.withTransactionAsync(task),
        close: () => sqlite.closeAsync(),
      };
    },
    delete: (name) => deleteDatabaseAsync(name),
  };
}
