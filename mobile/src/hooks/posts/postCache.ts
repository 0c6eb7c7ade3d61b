import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { PostDetail, PostSummary } from '../../services/api/generated';
import { getPostQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

/** Matches the feed under every combination of filters. */
export const FEEDS_QUERY_KEY = [{ _id: 'listPosts' }];

type PostCounters = Partial<Pick<PostDetail, 'likes' | 'isLiked' | 'commentCount' | 'hidden'>>;

export function getPostKey(postId: string): ReturnType<typeof getPostQueryKey> {
  return getPostQueryKey({ path: { post_id: postId } });
}

/** Rewrites the loaded pages of the lists that match `queryKey`, without fetching them again. */
export function updateLoadedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], isLastPage: boolean) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<{ items: Item[] }>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index === data.pages.length - 1),
        })),
      },
  );
}

export function updatePostInFeeds(
  queryClient: QueryClient,
  postId: string,
  counters: PostCounters,
): void {
  updateLoadedPages<PostSummary>(queryClient, FEEDS_QUERY_KEY, (posts) =>
    posts.map((post) => (post.id === postId ? { ...post, ...counters } : post)),
  );
}

export function updatePostCounters(
  queryClient: QueryClient,
  postId: string,
  counters: PostCounters,
): void {
  updatePostInFeeds(queryClient, postId, counters);
  queryClient.setQueryData<PostDetail>(
    getPostKey(postId),
    (post) => post && { ...post, ...counters },
  );
}

export function removePostFromFeeds(queryClient: QueryClient, postId: string): void {
  updateLoadedPages<PostSummary>(queryClient, FEEDS_QUERY_KEY, (posts) =>
    posts.filter((post) => post.id !== postId),
  );
}

export function refreshPost(queryClient: QueryClient, postId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getPostKey(postId) });
}
