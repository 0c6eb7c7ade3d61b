import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ListReportedTargetsResponse } from '../../services/api/generated';
import { listReportedTargetsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

export function useReportQueue(): UseInfiniteQueryResult<
  InfiniteData<ListReportedTargetsResponse>,
  unknown
> {
  return useInfiniteQuery({
    ...listReportedTargetsInfiniteOptions(),
    ...KEYSET_PAGING,
    staleTime: 0,
  });
}
