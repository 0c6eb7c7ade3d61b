import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

/** Spread into a query's options to keep its data across restarts, for use offline. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

/** Raise this when a persisted reply changes shape: the cache is then fetched anew. */
const CACHE_VERSION = '1';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline requests fail into the retry state at once, instead of pausing unseen.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

export function getQueryCacheKey(userId: string): string {
  return `queryCache:${userId}`;
}

/** Writes are throttled, so one can come due after a sign-out has removed the cache. It is dropped. */
export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
      key: getQueryCacheKey(userId),
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
