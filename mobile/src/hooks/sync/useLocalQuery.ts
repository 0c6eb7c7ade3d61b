import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { TableName } from '../../services/database/syncedTables';
import type { DatabaseReader } from '../../services/device/database';
import { useLocalData } from '../../services/sync/LocalDataContext';

const LOCAL_QUERY_KEY = 'local';

export interface LocalQueryOptions<Data> {
  /** A name for the query, followed by every value that `read` depends on. */
  key: QueryKey;
  /** The query runs again after each local write or download that changes one of these tables. */
  tables: readonly TableName[];
  read: (reader: DatabaseReader) => Promise<Data>;
  enabled?: boolean;
  /** Keeps the previous key's data on screen while a new key loads. */
  keepsPreviousData?: boolean;
}

/** Reads the signed-in account's database. It works offline. */
export function useLocalQuery<Data>({
  key,
  tables,
  read,
  enabled,
  keepsPreviousData,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { userId, store } = useLocalData();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, userId, tables, ...key],
    queryFn: () => read(store),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}

export async function refreshLocalQueries(
  queryClient: QueryClient,
  changedTables: readonly TableName[],
): Promise<void> {
  const filters = {
    queryKey: [LOCAL_QUERY_KEY],
    predicate: ({ queryKey }: Query) =>
      (queryKey[2] as TableName[]).some((table) => changedTables.includes(table)),
  };
  // Invalidation alone would not restart a first read, which may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
