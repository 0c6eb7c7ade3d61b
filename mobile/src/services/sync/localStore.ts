import { computeUpdatedAt, type RowDraft } from '../../domain/sync/syncedRow';
import { mergeRows, readRows, type RowByTable, type TableName } from '../database/syncedTables';
import type { DatabaseReader } from '../device/database';
import type { AccountStorage } from './accountStorage';

export type RowChanges<Table extends TableName> = Partial<
  Omit<RowByTable[Table], 'id' | 'updatedAt'>
>;

/**
 * The signed-in account's to-dos and sessions. A write resolves once it is stored on the device,
 * and rejects if the device's storage fails. It never waits for the network.
 */
export interface LocalStore extends DatabaseReader {
  /** Inserts the row, or replaces the one with the same id, so a retry creates no duplicate. */
  saveRow<Table extends TableName>(table: Table, draft: RowDraft<RowByTable[Table]>): Promise<void>;
  /** Changes the given fields of the stored row, and rejects if there is none. */
  updateRow<Table extends TableName>(
    table: Table,
    id: string,
    changes: RowChanges<Table>,
  ): Promise<void>;
  deleteRow(table: TableName, id: string): Promise<void>;
  /** Undoes `deleteRow`. */
  restoreRow(table: TableName, id: string): Promise<void>;
}

export interface LocalStoreOptions {
  storage: AccountStorage;
  /** The device's time, corrected by its offset from the server's clock. */
  getServerTime: () => number;
  /** Called after each write, even a failed one, which may have reached the outbox. */
  onWrite: (table: TableName) => void;
}

export function createLocalStore({
  storage,
  getServerTime,
  onWrite,
}: LocalStoreOptions): LocalStore {
  async function writeRow<Table extends TableName>(
    table: Table,
    id: string,
    buildRow: (storedRow?: RowByTable[Table]) => Omit<RowByTable[Table], 'updatedAt'>,
  ): Promise<void> {
    try {
      await storage.runExclusive(async ({ connection, outbox }) => {
        const [storedRow] = await readRows(connection, table, [id]);
        const previousVersions = [storedRow, outbox.getRow(table, id)].flatMap((row) =>
          row ? [row.updatedAt] : [],
        );
        const updatedAt = computeUpdatedAt(getServerTime(), previousVersions);
        const row = { ...buildRow(storedRow), updatedAt } as RowByTable[Table];
        await outbox.putRows(table, [row]);
        await mergeRows(connection, table, [row]);
      });
    } finally {
      onWrite(table);
    }
  }

  const updateRow: LocalStore['updateRow'] = (table, id, changes) =>
    writeRow(table, id, (storedRow) => {
      if (!storedRow) {
        throw new Error(`Table ${table} has no row with id ${id}`);
      }
      return { ...storedRow, ...changes };
    });

  return {
    query: (sql, parameters) => storage.query(sql, parameters),
    saveRow: <Table extends TableName>(table: Table, draft: RowDraft<RowByTable[Table]>) =>
      writeRow(
        table,
        draft.id,
        () => ({ ...draft, deletedAt: null }) as Omit<RowByTable[Table], 'updatedAt'>,
      ),
    updateRow,
    deleteRow: (table, id) =>
      updateRow(table, id, { deletedAt: new Date(getServerTime()).toISOString() }),
    restoreRow: (table, id) => updateRow(table, id, { deletedAt: null }),
  };
}
