import { useStore } from 'zustand';

import { useLocalData } from '../../services/sync/LocalDataContext';
import type { SyncStatus } from '../../services/sync/syncEngine';

export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  return useStore(useLocalData().syncEngine.status, (status) => status[field]);
}
