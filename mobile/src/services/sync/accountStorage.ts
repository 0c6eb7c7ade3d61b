import { Mutex } from 'async-mutex';

import { migrateDatabase } from '../database/migrations';
import { mergeRows, TABLE_NAMES } from '../database/syncedTables';
import type { Database, DatabaseConnection, DatabaseReader } from '../device/database';
import { loadOutbox, type Outbox, type OutboxStorage } from './outbox';

export interface StorageHandles {
  connection: DatabaseConnection;
  outbox: Outbox;
}

/** One account's database and outbox. They open on first use, and again after a failure to open. */
export interface AccountStorage extends DatabaseReader {
  /** Queues `task` behind every other one, because SQLite transactions here are not exclusive. */
  runExclusive<Result>(task: (handles: StorageHandles) => Promise<Result>): Promise<Result>;
  /** Allows use again after `close`. */
  reopen(): void;
  /** Waits for queued tasks. Later reads and writes are rejected. */
  close(): Promise<void>;
  /** Closes, then deletes the database and the outbox. */
  erase(): Promise<void>;
}

export interface AccountStorageOptions {
  userId: string;
  database: Database;
  outboxStorage: OutboxStorage;
}

export function createAccountStorage(options: AccountStorageOptions): AccountStorage {
  const { userId, database, outboxStorage } = options;
  const databaseName = `${userId}.db`;
  const mutex = new Mutex();
  let openHandles: StorageHandles | null = null;
  let isClosed = false;

  async function openStorage(): Promise<StorageHandles> {
    const outbox = await loadOutbox(outboxStorage, userId);
    const connection = await database.open(databaseName);
    try {
      await migrateDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    // Completes the writes that stopped between the outbox and SQLite. If SQLite is still full,
    // the stored rows remain readable, and the server's reply to the upload writes them later.
    await Promise.allSettled(
      TABLE_NAMES.map((table) => mergeRows(connection, table, outbox.listRows(table))),
    );
    return { connection, outbox };
  }

  const runExclusive: AccountStorage['runExclusive'] = async (task) => {
    if (isClosed) {
      throw new Error(`The storage of user ${userId} is closed`);
    }
    return mutex.runExclusive(async () => {
      openHandles ??= await openStorage();
      return task(openHandles);
    });
  };

  async function closeConnection(): Promise<void> {
    const connection = openHandles?.connection;
    openHandles = null;
    await connection?.close();
  }

  return {
    runExclusive,
    query: (sql, parameters) => runExclusive(({ connection }) => connection.query(sql, parameters)),
    reopen() {
      isClosed = false;
    },
    close() {
      isClosed = true;
      return mutex.runExclusive(closeConnection);
    },
    erase() {
      isClosed = true;
      return mutex.runExclusive(async () => {
        // Opening first makes the deletion succeed when the database does not exist yet.
        openHandles ??= await openStorage();
        const { outbox } = openHandles;
        for (const table of TABLE_NAMES) {
          const ids = outbox.listRows(table).map((row) => row.id);
          await outbox.removeRows(table, ids);
        }
        await closeConnection();
        await database.delete(databaseName);
      });
    },
  };
}
