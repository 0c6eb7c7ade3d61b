import { useLocalData } from '../../services/sync/LocalDataContext';
import type { LocalStore } from '../../services/sync/localStore';

export function useLocalStore(): LocalStore {
  return useLocalData().store;
}
