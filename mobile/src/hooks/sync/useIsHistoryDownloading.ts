import { useStore } from 'zustand';

import { useLocalData } from '../../services/sync/LocalDataContext';

/** True while a new device is getting its rows, when an empty result does not yet mean none. */
export function useIsHistoryDownloading(): boolean {
  return useStore(
    useLocalData().syncEngine.status,
    ({ isSyncing, failure, hasHistory, hasMorePages }) =>
      isSyncing && failure === null && (!hasHistory || hasMorePages),
  );
}
