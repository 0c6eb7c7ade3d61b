import type { SyncedRow } from '../../mobile/src/domain/sync/syncedRow';
import type { SyncResponse } from '../../mobile/src/services/api/generated';
import type { RowsByTable, TableName } from '../../mobile/src/services/database/syncedTables';
import type { FullSyncRequest } from '../../mobile/src/services/sync/syncExchange';

interface StoredRow {
  table: TableName;
  row: SyncedRow;
  revision: number;
}

export interface StandInSyncServer {
  handleRequest(request: FullSyncRequest): SyncResponse;
  /** Returns every stored row, ordered by id. */
  listRows(): RowsByTable;
  /** Returns a function that restores the present rows under a new epoch. */
  createBackup(): () => void;
  /** Uploads of these ids are rejected. */
  invalidIds: Set<string>;
}

function splitByTable(storedRows: StoredRow[]): RowsByTable {
  const selectRows = (table: TableName): SyncedRow[] =>
    storedRows.filter((stored) => stored.table === table).map((stored) => stored.row);
  return { todos: selectRows('todos'), sessions: selectRows('sessions') } as RowsByTable;
}

/** One account's side of `POST /sync`, in memory, for Jest. */
export function createStandInSyncServer(pageSize = 1000): StandInSyncServer {
  const invalidIds = new Set<string>();
  let storedById = new Map<string, StoredRow>();
  let revision = 0;
  let epoch = 1;

  function storeRow(table: TableName, row: SyncedRow): StoredRow {
    const existing = storedById.get(row.id);
    if (existing && existing.row.updatedAt >= row.updatedAt) {
      return existing;
    }
    revision += 1;
    const stored = { table, row, revision };
    // Deleting first keeps the map in revision order.
    storedById.delete(row.id);
    storedById.set(row.id, stored);
    return stored;
  }

  return {
    invalidIds,
    handleRequest({ cursor, todos, sessions }) {
      const isValid = (row: SyncedRow): boolean => !invalidIds.has(row.id);
      const echoedRows = [
        ...todos.filter(isValid).map((row) => storeRow('todos', row)),
        ...sessions.filter(isValid).map((row) => storeRow('sessions', row)),
      ];
      const changedRows = [...storedById.values()].filter((stored) => stored.revision > cursor);
      const page = changedRows.slice(0, pageSize);
      return {
        ...splitByTable([...new Set([...echoedRows, ...page])]),
        cursor: page.at(-1)?.revision ?? revision,
        epoch: String(epoch),
        hasMore: changedRows.length > page.length,
        rejected: [...todos, ...sessions]
          .filter((row) => !isValid(row))
          .map(({ id }) => ({ id, code: 'invalid_row', message: 'This row is not valid' })),
      };
    },
    listRows: () =>
      splitByTable([...storedById.values()].sort((a, b) => a.row.id.localeCompare(b.row.id))),
    createBackup() {
      const backup = { storedById: new Map(storedById), revision };
      return () => {
        storedById = new Map(backup.storedById);
        revision = backup.revision;
        epoch += 1;
      };
    },
  };
}
