import type { TableName } from '../database/syncedTables';
import {
  createAccountStorage,
  type AccountStorage,
  type AccountStorageOptions,
} from './accountStorage';
import { createLocalStore, type LocalStore, type LocalStoreOptions } from './localStore';
import { createSyncEngine, type SyncEngine, type SyncEngineOptions } from './syncEngine';

export interface LocalData {
  userId: string;
  storage: AccountStorage;
  store: LocalStore;
  syncEngine: SyncEngine;
}

export type LocalDataOptions = AccountStorageOptions &
  Pick<LocalStoreOptions, 'getServerTime'> &
  Pick<SyncEngineOptions, 'sendRequest' | 'onChange'>;

/** Connects one account's storage, store and sync engine. Performs no I/O until first use. */
export function createLocalData(options: LocalDataOptions): LocalData {
  const { userId, getServerTime, sendRequest, onChange } = options;
  const storage = createAccountStorage(options);
  const syncEngine = createSyncEngine({ storage, sendRequest, onChange });
  const store = createLocalStore({
    storage,
    getServerTime,
    onWrite(table: TableName) {
      void onChange([table]);
      void syncEngine.sync();
    },
  });
  return { userId, storage, store, syncEngine };
}
