/** Spread after a generated `…InfiniteOptions()` to page through a keyset list. */
export const KEYSET_PAGING = {
  // The generated type repeats a route's path parameters, which the query key already holds.
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor?: string | null }) => page.nextCursor ?? undefined,
};
