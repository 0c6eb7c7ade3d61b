/** Spread after a generated `…InfiniteOptions()` to page through a keyset list. */
export const KEYSET_PAGING = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor?: string | null }) => page.nextCursor ?? undefined,
};
