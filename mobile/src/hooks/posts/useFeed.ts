import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { PagePostSummary, PostType } from '../../services/api/generated';
import { listPostsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

type FeedQuery = UseInfiniteQueryResult<InfiniteData<PagePostSummary>, unknown>;

export interface FeedFilter {
  categoryId?: string;
  mine?: boolean;
  type?: PostType;
  search?: string;
}

function getStaleTime({ state }: { state: { data?: { pages: unknown[] } } }): number {
  return (state.data?.pages.length ?? 0) > 1 ? Infinity : 0;
}

/**
 * A refetch requests every loaded page in turn. So the feed refetches by itself only while it has
 * one page, and its `refetch` drops the later pages first.
 */
export function useFeed(filter: FeedFilter): FeedQuery {
  const queryClient = useQueryClient();
  const options = listPostsInfiniteOptions({ query: filter });
  const query = useInfiniteQuery({
    ...options,
    ...KEYSET_PAGING,
    staleTime: getStaleTime,
    // A filter that is chosen again starts from its first page.
    gcTime: 0,
  });
  return {
    ...query,
    refetch() {
      queryClient.setQueryData(
        options.queryKey,
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
      return query.refetch();
    },
  };
}
