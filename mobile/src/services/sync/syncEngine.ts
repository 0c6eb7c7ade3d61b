import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncResponse } from '../api/generated';
import { TABLE_NAMES, type TableName } from '../database/syncedTables';
import type { AccountStorage } from './accountStorage';
import {
  appendPage,
  applySyncReply,
  buildSyncRequest,
  listAllRows,
  listAnsweredIds,
  type FullSyncRequest,
} from './syncExchange';

export type SyncFailure = 'server' | 'storage';

export interface SyncStatus {
  isSyncing: boolean;
  /** False until the database is known to hold a reply from the server. */
  hasHistory: boolean;
  /** True between the pages of a long download, while the local history is incomplete. */
  hasMorePages: boolean;
  /** What stopped the latest run, or null if it succeeded. */
  failure: SyncFailure | null;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /**
   * Uploads and downloads until nothing is left. A call during a run joins it and adds one more
   * exchange. Never rejects: a failure is reported in `status` and retried with backoff.
   */
  sync(): Promise<void>;
  /** Syncs, unless this device has, or its current run is about to get, the server's `cursor`. */
  syncToCursor(cursor: number): Promise<void>;
  /** Enables `sync` and runs it. */
  start(): Promise<void>;
  /** Disables `sync` and cancels the retry. */
  stop(): void;
}

export interface SyncEngineOptions {
  storage: AccountStorage;
  sendRequest: (request: FullSyncRequest, options: { isRetry: boolean }) => Promise<SyncResponse>;
  /** Called when the rows of `tables`, or their upload state, have changed. Resolves once shown. */
  onChange: (tables: readonly TableName[]) => Promise<void> | void;
}

/** Most of a commit's cost is rewriting index pages, which several pages of rows can share. */
const MAX_PAGES_PER_COMMIT = 5;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

class ServerFailure extends Error {}

export function createSyncEngine({
  storage,
  sendRequest,
  onChange,
}: SyncEngineOptions): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    hasHistory: false,
    hasMorePages: false,
    failure: null,
  }));
  let isStarted = false;
  let isExchangeNeeded = false;
  let currentRun: Promise<void> = Promise.resolve();
  let storedCursor: number | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function fetchReply(request: FullSyncRequest): Promise<SyncResponse> {
    try {
      return await sendRequest(request, { isRetry: retryDelayMs > FIRST_RETRY_DELAY_MS });
    } catch (error) {
      throw new ServerFailure('POST /sync failed', { cause: error });
    }
  }

  /** Stops at a page that fails, so that the earlier ones are stored before it is repeated. */
  async function appendFollowingPages(firstReply: SyncResponse): Promise<SyncResponse> {
    let reply = firstReply;
    for (let pageCount = 1; pageCount < MAX_PAGES_PER_COMMIT; pageCount += 1) {
      if (!reply.hasMore || !isStarted) break;
      status.setState({ hasMorePages: true });
      const request = { cursor: reply.cursor, todos: [], sessions: [] };
      const page = await fetchReply(request).catch(() => null);
      if (page?.epoch !== reply.epoch) break;
      reply = appendPage(reply, page);
    }
    return reply;
  }

  /** Uploads one request, stores the reply, and returns whether rows are left in either direction. */
  async function exchangeRows(): Promise<boolean> {
    const { request, isTruncated, isFirstSync } = await storage.runShared(buildSyncRequest);
    if (!isFirstSync) status.setState({ hasHistory: true });
    // After a sign-out, the API client may already hold another account's token.
    if (!isStarted) {
      return false;
    }
    const reply = await appendFollowingPages(await fetchReply(request));
    const outcome = await storage.runExclusive((handles) =>
      applySyncReply(handles, request, reply),
    );
    if (outcome === 'restarted') {
      void onChange(TABLE_NAMES);
      return true;
    }
    storedCursor = reply.cursor;
    const refresh = onChange(
      TABLE_NAMES.filter((table) => request[table].length + reply[table].length > 0),
    );
    // Otherwise screens would show their empty states until their queries have run again.
    if (isFirstSync) await refresh;
    status.setState({ hasHistory: true, hasMorePages: reply.hasMore });
    const unansweredCount = listAllRows(request).length - listAnsweredIds(request, reply).length;
    if (unansweredCount > 0) {
      throw new ServerFailure(`POST /sync left ${unansweredCount} uploaded rows unanswered`);
    }
    return reply.hasMore || isTruncated;
  }

  function scheduleRetry(): void {
    // The jitter spreads out the devices that lost the server at the same moment.
    retryTimer = setTimeout(() => void sync(), retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runExchanges(): Promise<void> {
    clearTimeout(retryTimer);
    status.setState({ isSyncing: true });
    try {
      while (isStarted && isExchangeNeeded) {
        isExchangeNeeded = false;
        const hasMoreRows = await exchangeRows();
        isExchangeNeeded ||= hasMoreRows;
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      status.setState({ isSyncing: false, failure: null });
    } catch (error) {
      const failure = error instanceof ServerFailure ? 'server' : 'storage';
      status.setState({ isSyncing: false, failure });
      if (isStarted) {
        scheduleRetry();
      }
    }
  }

  function sync(): Promise<void> {
    isExchangeNeeded = true;
    if (isStarted && !status.getState().isSyncing) {
      currentRun = runExchanges();
    }
    return currentRun;
  }

  return {
    status,
    sync,
    async syncToCursor(cursor) {
      await currentRun;
      if (cursor !== storedCursor) {
        await sync();
      }
    },
    start() {
      isStarted = true;
      status.setState({ failure: null });
      return sync();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
