import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { refreshLocalQueries } from '../../hooks/sync/useLocalQuery';
import { getServerTime } from '../../services/api/serverTime';
import { useServices } from '../../services/ServicesContext';
import { createLocalData } from '../../services/sync/localData';
import { LocalDataContext } from '../../services/sync/LocalDataContext';
import { sendSyncRequest } from '../../services/sync/sendSyncRequest';

interface LocalDataProviderProps {
  userId: string;
  children: ReactNode;
}

/** Provides the account's database, which opens on first use. `SyncHost` keeps it in sync. */
export function LocalDataProvider({ userId, children }: LocalDataProviderProps): ReactElement {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();

  const localData = useMemo(
    () =>
      createLocalData({
        userId,
        database,
        outboxStorage: AsyncStorage,
        getServerTime: () => getServerTime(clock),
        sendRequest: sendSyncRequest,
        onChange: (tables) => refreshLocalQueries(queryClient, tables),
      }),
    [userId, database, clock, queryClient],
  );

  useEffect(() => {
    localData.storage.reopen();
    return () => void localData.storage.close();
  }, [localData]);

  return <LocalDataContext value={localData}>{children}</LocalDataContext>;
}
