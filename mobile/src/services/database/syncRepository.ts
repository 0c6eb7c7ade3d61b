import type { DatabaseConnection, DatabaseReader } from '../device/database';
import type { RowByTable, TableName } from './syncedTables';

export interface SyncPosition {
  /** The server's revision number up to which every row has been stored. */
  cursor: number;
  /** Changes when the server is restored from a backup. Null before the first reply. */
  epoch: string | null;
}

/** The server's refusal of one version of a row. */
export interface Rejection {
  id: string;
  updatedAt: string;
  code: string;
  message: string;
}

export interface RejectedRow extends Rejection {
  tableName: TableName;
  title: string | null;
  /** The date of a session, or null for a to-do. */
  localDate: string | null;
}

export async function readSyncPosition(reader: DatabaseReader): Promise<SyncPosition> {
  const [position] = await reader.query<SyncPosition>('SELECT cursor, epoch FROM syncPosition');
  return position ?? { cursor: 0, epoch: null };
}

export function writeSyncPosition(
  connection: DatabaseConnection,
  { cursor, epoch }: SyncPosition,
): Promise<void> {
  return connection.runStatement('UPDATE syncPosition SET cursor = ?, epoch = ?', [cursor, epoch]);
}

/**
 * Marks every row for upload. The marks are in SQLite rather than the outbox, because an account's
 * whole history can exceed AsyncStorage's 6 MB on Android.
 */
export function queueReuploads(connection: DatabaseConnection): Promise<void> {
  return connection.runStatement(
    'INSERT OR IGNORE INTO reuploads SELECT id FROM todos UNION ALL SELECT id FROM sessions',
  );
}

export function readReuploadRows<Table extends TableName>(
  reader: DatabaseReader,
  table: Table,
  maxRowCount: number,
): Promise<RowByTable[Table][]> {
  // CROSS JOIN makes `reuploads`, which is nearly always empty, the outer loop.
  return reader.query(`SELECT ${table}.* FROM reuploads CROSS JOIN ${table} USING (id) LIMIT ?`, [
    maxRowCount,
  ]);
}

export async function readReuploadIds(reader: DatabaseReader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>('SELECT id FROM reuploads');
  return rows.map((row) => row.id);
}

export function deleteReuploads(
  connection: DatabaseConnection,
  ids: readonly string[],
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM reuploads WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

export function writeRejections(
  connection: DatabaseConnection,
  rejections: readonly Rejection[],
): Promise<void> {
  return connection.runStatement(
    `INSERT OR REPLACE INTO rejections
     SELECT value ->> 'id', value ->> 'updatedAt', value ->> 'code', value ->> 'message'
     FROM json_each(?)`,
    [JSON.stringify(rejections)],
  );
}

/** Returns the rows whose current version was rejected. Editing or deleting one takes it off. */
export function readRejectedRows(reader: DatabaseReader): Promise<RejectedRow[]> {
  return reader.query(
    `SELECT rejections.*, 'todos' AS tableName, title, NULL AS localDate
     FROM rejections CROSS JOIN todos USING (id, updatedAt) WHERE deletedAt IS NULL
     UNION ALL
     SELECT rejections.*, 'sessions', todoTitle, localDate
     FROM rejections CROSS JOIN sessions USING (id, updatedAt) WHERE deletedAt IS NULL`,
  );
}
