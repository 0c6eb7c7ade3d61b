import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { RowByTable, TableName } from '../database/syncedTables';

export type OutboxStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** The latest local version of each row that the server has not answered for. */
export interface Outbox {
  listRows<Table extends TableName>(table: Table): RowByTable[Table][];
  getRow<Table extends TableName>(table: Table, id: string): RowByTable[Table] | undefined;
  putRows<Table extends TableName>(table: Table, rows: readonly RowByTable[Table][]): Promise<void>;
  removeRows(table: TableName, ids: readonly string[]): Promise<void>;
}

const KEY_PREFIX = 'outbox/v1';

/** Loads the entries of one account. Reads come from memory, and writes go to `storage` first. */
export async function loadOutbox(storage: OutboxStorage, userId: string): Promise<Outbox> {
  const buildKey = (table: TableName, id: string): string =>
    `${KEY_PREFIX}/${userId}/${table}/${id}`;

  const allKeys = await storage.getAllKeys();
  async function loadRows<Table extends TableName>(
    table: Table,
  ): Promise<Map<string, RowByTable[Table]>> {
    const keys = allKeys.filter((key) => key.startsWith(buildKey(table, '')));
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    const rows = pairs.flatMap(([, json]) => (json ? [JSON.parse(json) as RowByTable[Table]] : []));
    return new Map(rows.map((row) => [row.id, row]));
  }

  const rowsById: { [Table in TableName]: Map<string, RowByTable[Table]> } = {
    todos: await loadRows('todos'),
    sessions: await loadRows('sessions'),
  };

  return {
    listRows: (table) => [...rowsById[table].values()],
    getRow: (table, id) => rowsById[table].get(id),
    async putRows(table, rows) {
      if (rows.length > 0) {
        await storage.multiSet(rows.map((row) => [buildKey(table, row.id), JSON.stringify(row)]));
        rows.forEach((row) => rowsById[table].set(row.id, row));
      }
    },
    async removeRows(table, ids) {
      if (ids.length > 0) {
        await storage.multiRemove(ids.map((id) => buildKey(table, id)));
        ids.forEach((id) => rowsById[table].delete(id));
      }
    },
  };
}
