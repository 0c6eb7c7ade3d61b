import { Semaphore } from 'async-mutex';

import { migrateDatabase } from '../database/migrations';
import { mergeRows, TABLE_NAMES } from '../database/syncedTables';
import type { Database, DatabaseConnection, DatabaseReader } from '../device/database';
import { loadOutbox, type Outbox, type OutboxStorage } from './outbox';

export interface StorageHandles {
  connection: DatabaseConnection;
  outbox: Outbox;
}

type StorageTask<Result> = (handles: StorageHandles) => Promise<Result>;

/** One account's database and outbox. They open on first use, and again after a failure to open. */
export interface AccountStorage extends DatabaseReader {
  /** Runs `task`, which must only read, alongside other reads but never during a write. */
  runShared<Result>(task: StorageTask<Result>): Promise<Result>;
  /** Runs `task` alone, because SQLite transactions here are not exclusive. */
  runExclusive<Result>(task: StorageTask<Result>): Promise<Result>;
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

const MAX_CONCURRENT_READS = 16;

/**
 * A downloaded page of rows changes index pages all over the file. Large pages, a cache that holds
 * a long history (16 MB) and in-memory temporary tables keep the number of file operations low.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 32768;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -16384;
  PRAGMA temp_store = MEMORY;
`;

export function createAccountStorage(options: AccountStorageOptions): AccountStorage {
  const { userId, database, outboxStorage } = options;
  const databaseName = `${userId}.db`;
  // A readers-writer lock: a read takes one permit, and a write takes them all.
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);
  let opening: Promise<StorageHandles> | null = null;
  let erasing: Promise<void> | null = null;
  let isClosed = false;

  async function openStorage(): Promise<StorageHandles> {
    const outbox = await loadOutbox(outboxStorage, userId);
    const connection = await database.open(databaseName);
    try {
      await connection.runScript(CONNECTION_PRAGMAS);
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

  function getHandles(): Promise<StorageHandles> {
    opening ??= openStorage().catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  async function runTask<Result>(task: StorageTask<Result>, permitCount: number): Promise<Result> {
    if (isClosed) {
      throw new Error(`The storage of user ${userId} is closed`);
    }
    return semaphore.runExclusive(async () => task(await getHandles()), permitCount);
  }

  async function closeConnection(): Promise<void> {
    const handles = await opening;
    opening = null;
    await handles?.connection.close();
  }

  async function eraseStorage(): Promise<void> {
    // Opening first makes the deletion succeed when the database does not exist yet.
    const { outbox } = await getHandles();
    for (const table of TABLE_NAMES) {
      const ids = outbox.listRows(table).map((row) => row.id);
      await outbox.removeRows(table, ids);
    }
    await closeConnection();
    await database.delete(databaseName);
  }

  function closeWith(task: () => Promise<void>): Promise<void> {
    isClosed = true;
    return semaphore.runExclusive(task, MAX_CONCURRENT_READS);
  }

  return {
    query: (sql, parameters) => runTask(({ connection }) => connection.query(sql, parameters), 1),
    runShared: (task) => runTask(task, 1),
    runExclusive: (task) => runTask(task, MAX_CONCURRENT_READS),
    reopen() {
      isClosed = false;
    },
    close: () => closeWith(closeConnection),
    // A second erasure would create the database again in order to delete it.
    erase: () => (erasing ??= closeWith(eraseStorage)),
  };
}
