import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Applies a socket event to a cached reply. */
export async function updateLiveQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): Promise<void> {
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  // A reply in flight may have been read before the event, so it is requested again.
  if (isFetching) await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  if (isFetching) await queryClient.invalidateQueries({ queryKey });
}
