import type { SyncedRow } from '../../domain/sync/syncedRow';
import type { SyncRequest, SyncResponse } from '../api/generated';
import {
  mergeRows,
  TABLE_NAMES,
  type RowByTable,
  type RowsByTable,
  type TableName,
} from '../database/syncedTables';
import {
  deleteReuploads,
  queueReuploads,
  readReuploadIds,
  readReuploadRows,
  readSyncPosition,
  writeRejections,
  writeSyncPosition,
  type Rejection,
} from '../database/syncRepository';
import type { StorageHandles } from './accountStorage';

/** The generated request type, with every optional field of the rows present. */
export type FullSyncRequest = Pick<SyncRequest, 'cursor'> & RowsByTable;

const MAX_UPLOAD_ROW_COUNT = 1000;
/** The server accepts 1 MB, and UTF-8 needs at most 3 bytes for a UTF-16 code unit. */
const MAX_UPLOAD_JSON_LENGTH = 330_000;

/**
 * Builds the next request from the outbox and the reupload queue. `isTruncated` is true when the
 * server's limits left pending rows out.
 */
export async function buildSyncRequest({ connection, outbox }: StorageHandles): Promise<{
  request: FullSyncRequest;
  isTruncated: boolean;
  isFirstSync: boolean;
}> {
  let rowCount = 0;
  let jsonLength = 0;
  let isTruncated = false;

  async function takeRows<Table extends TableName>(table: Table): Promise<RowByTable[Table][]> {
    const reuploadRows = await readReuploadRows(connection, table, MAX_UPLOAD_ROW_COUNT + 1);
    const pendingRows = [
      ...outbox.listRows(table),
      ...reuploadRows.filter((row) => !outbox.getRow(table, row.id)),
    ];
    const takenRows: RowByTable[Table][] = [];
    for (const row of pendingRows) {
      rowCount += 1;
      jsonLength += JSON.stringify(row).length;
      if (rowCount > MAX_UPLOAD_ROW_COUNT || jsonLength > MAX_UPLOAD_JSON_LENGTH) {
        isTruncated = true;
        break;
      }
      takenRows.push(row);
    }
    return takenRows;
  }

  const { cursor, epoch } = await readSyncPosition(connection);
  const request = { cursor, todos: await takeRows('todos'), sessions: await takeRows('sessions') };
  return { request, isTruncated, isFirstSync: epoch === null };
}

/** Joins a reply and the page that follows it. */
export function appendPage(reply: SyncResponse, page: SyncResponse): SyncResponse {
  return {
    ...page,
    todos: [...reply.todos, ...page.todos],
    sessions: [...reply.sessions, ...page.sessions],
    rejected: reply.rejected,
  };
}

export function listAllRows({ todos, sessions }: RowsByTable): SyncedRow[] {
  return [...todos, ...sessions];
}

function listRejections(request: FullSyncRequest, reply: SyncResponse): Rejection[] {
  const refusalsById = new Map(reply.rejected.map((refusal) => [refusal.id, refusal]));
  return listAllRows(request).flatMap(({ id, updatedAt }) => {
    const refusal = refusalsById.get(id);
    return refusal ? [{ ...refusal, id, updatedAt }] : [];
  });
}

/** Returns the ids of the uploaded rows that `reply` accepts, supersedes or rejects. */
export function listAnsweredIds(request: FullSyncRequest, reply: SyncResponse): string[] {
  const replyIds = new Set([...listAllRows(reply), ...reply.rejected].map((row) => row.id));
  return listAllRows(request)
    .map((row) => row.id)
    .filter((id) => replyIds.has(id));
}

/**
 * Stores `reply` in one transaction with its cursor, then clears the answered outbox entries. If
 * the server was restored from a backup, it discards the reply and restarts from cursor 0 instead.
 */
export async function applySyncReply(
  { connection, outbox }: StorageHandles,
  request: FullSyncRequest,
  reply: SyncResponse,
): Promise<'applied' | 'restarted'> {
  const { cursor, epoch } = await readSyncPosition(connection);
  if (epoch !== null && epoch !== reply.epoch) {
    await connection.runTransaction(async () => {
      await queueReuploads(connection);
      await writeSyncPosition(connection, { cursor: 0, epoch: reply.epoch });
    });
    return 'restarted';
  }

  if (epoch !== null && reply.cursor === cursor && listAllRows(request).length === 0) {
    return 'applied';
  }

  const answeredIds = new Set(listAnsweredIds(request, reply));
  await connection.runTransaction(async () => {
    for (const table of TABLE_NAMES) {
      await mergeRows(connection, table, reply[table]);
    }
    if (answeredIds.size > 0) {
      await deleteReuploads(connection, [...answeredIds]);
      await writeRejections(connection, listRejections(request, reply));
    }
    await writeSyncPosition(connection, reply);
  });

  for (const table of TABLE_NAMES) {
    // A row that was edited during the request has a later version, which stays queued.
    const settledIds = request[table]
      .filter(({ id }) => answeredIds.has(id))
      .filter(({ id, updatedAt }) => outbox.getRow(table, id)?.updatedAt === updatedAt)
      .map(({ id }) => id);
    await outbox.removeRows(table, settledIds);
  }
  return 'applied';
}

export async function countPendingRows({ connection, outbox }: StorageHandles): Promise<number> {
  const outboxIds = TABLE_NAMES.flatMap((table) => outbox.listRows(table).map((row) => row.id));
  return new Set([...outboxIds, ...(await readReuploadIds(connection))]).size;
}
