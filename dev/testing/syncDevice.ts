import type { SyncResponse } from '../../mobile/src/services/api/generated';
import type { RowsByTable } from '../../mobile/src/services/database/syncedTables';
import type { Database } from '../../mobile/src/services/device/database';
import { createLocalData, type LocalData } from '../../mobile/src/services/sync/localData';
import type { OutboxStorage } from '../../mobile/src/services/sync/outbox';
import {
  countPendingRows,
  type FullSyncRequest,
} from '../../mobile/src/services/sync/syncExchange';
import { createStandInDatabase } from '../standIns/database';
import type { StandInSyncServer } from '../standIns/syncServer';

export type NetworkMode = 'online' | 'offline' | 'losingReplies';

/** A simulated phone. Its storage survives `restart`, and it syncs only when `sync` is called. */
export interface SyncDevice {
  localData: LocalData;
  database: Database;
  outboxStorage: OutboxStorage;
  networkMode: NetworkMode;
  time: number;
  requests: FullSyncRequest[];
  /** Runs after the server has handled a request, and before the device has its reply. */
  beforeReply: (request: FullSyncRequest) => Promise<void>;
  sync(): Promise<void>;
  restart(userId?: string): void;
  listRows(): Promise<RowsByTable>;
  countPendingRows(): Promise<number>;
}

function createMemoryStorage(): OutboxStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createSyncDevice(server: StandInSyncServer): SyncDevice {
  const database = createStandInDatabase();
  const outboxStorage = createMemoryStorage();

  async function sendRequest(request: FullSyncRequest): Promise<SyncResponse> {
    if (device.networkMode === 'offline') {
      throw new Error('The device is offline');
    }
    device.requests.push(request);
    const reply = server.handleRequest(request);
    await device.beforeReply(request);
    if (device.networkMode === 'losingReplies') {
      throw new Error('The reply was lost');
    }
    return reply;
  }

  const launchApp = (userId = 'learner'): LocalData =>
    createLocalData({
      userId,
      database,
      outboxStorage,
      sendRequest,
      getServerTime: () => device.time,
      onChange: () => undefined,
    });

  const device: SyncDevice = {
    localData: launchApp(),
    database,
    outboxStorage,
    networkMode: 'online',
    time: Date.parse('2027-01-11T12:00:00Z'),
    requests: [],
    beforeReply: async () => undefined,
    async sync() {
      await device.localData.syncEngine.start();
      device.localData.syncEngine.stop();
    },
    restart(userId) {
      device.localData.syncEngine.stop();
      device.localData = launchApp(userId);
    },
    listRows: async () => ({
      todos: await device.localData.store.query('SELECT * FROM todos ORDER BY id'),
      sessions: await device.localData.store.query('SELECT * FROM sessions ORDER BY id'),
    }),
    countPendingRows: () => device.localData.storage.runShared(countPendingRows),
  };
  return device;
}
