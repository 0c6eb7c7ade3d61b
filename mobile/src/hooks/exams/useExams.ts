import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listExams, type ExamResponse } from '../../services/api/generated';
import { listExamsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';

const PAGE_SIZE = 100;
const STALE_TIME_MS = 60_000;

async function fetchAllExams(signal: AbortSignal): Promise<ExamResponse[]> {
  const exams: ExamResponse[] = [];
  let cursor: string | null = null;
  do {
    const { data }: Awaited<ReturnType<typeof listExams<true>>> = await listExams({
      query: { cursor, limit: PAGE_SIZE },
      signal,
    });
    exams.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor !== null);
  return exams;
}

/** Loads the whole catalogue and the learner's own exams, so that search also works offline. */
export function useExams(): UseQueryResult<ExamResponse[]> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: listExamsQueryKey(),
    queryFn: ({ signal }) => fetchAllExams(signal),
    staleTime: STALE_TIME_MS,
  });
}
