import { TABLE_NAMES } from '../../services/database/syncedTables';
import { useLocalData } from '../../services/sync/LocalDataContext';
import { countPendingRows } from '../../services/sync/syncExchange';
import { useLocalQuery } from './useLocalQuery';

/** Counts the to-dos and sessions whose latest version the server has not answered for. */
export function useUnsyncedChangeCount(): number {
  const { storage } = useLocalData();
  const { data } = useLocalQuery({
    key: ['unsyncedChangeCount'],
    tables: TABLE_NAMES,
    read: () => storage.runShared(countPendingRows),
  });
  return data ?? 0;
}
