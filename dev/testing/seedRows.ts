import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  mergeRows,
  TABLE_NAMES,
  type RowsByTable,
} from '../../mobile/src/services/database/syncedTables';
import type { DatabaseReader } from '../../mobile/src/services/device/database';
import { createAccountStorage } from '../../mobile/src/services/sync/accountStorage';
import type { TestApp } from './testApp';
import { buildProfile } from './testServices';

/** Stores `rows` as already synced for the default test user, and returns a reader of them. */
export async function seedRows(
  app: TestApp,
  rows: Partial<RowsByTable> = {},
): Promise<DatabaseReader> {
  const storage = createAccountStorage({
    userId: buildProfile().id,
    database: app.services.database,
    outboxStorage: AsyncStorage,
  });
  await storage.runExclusive(async ({ connection }) => {
    for (const table of TABLE_NAMES) {
      await mergeRows(connection, table, rows[table] ?? []);
    }
  });
  return storage;
}
