import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ExamResponse, PageExamGroupMemberResponse } from '../../services/api/generated';
import {
  getExamOptions,
  listExamGroupMembersInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { useExams } from './useExams';

/** Shows the calendar's copy of the exam while it loads. */
export function useExam(examId: string): UseQueryResult<ExamResponse> {
  const listedExam = useExams().data?.find((exam) => exam.id === examId);
  return useQuery({
    ...getExamOptions({ path: { exam_id: examId } }),
    placeholderData: listedExam,
  });
}

export function useExamGroupMembers(
  examId: string,
): UseInfiniteQueryResult<InfiniteData<PageExamGroupMemberResponse>, unknown> {
  return useInfiniteQuery({
    ...listExamGroupMembersInfiniteOptions({ path: { exam_id: examId } }),
    ...KEYSET_PAGING,
  });
}
