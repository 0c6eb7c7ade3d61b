import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getTzOffsetMin } from '../../domain/checkIns/windows';
import {
  createPersonalExam,
  deletePersonalExam,
  joinExamGroup,
  leaveExamGroup,
  updatePersonalExam,
  type PersonalExamInput,
} from '../../services/api/generated';
import { invalidateOperations } from '../../services/api/invalidateOperations';
import { useServices } from '../../services/ServicesContext';

export type PersonalExamValues = Omit<PersonalExamInput, 'tzOffsetMin'>;

type ExamMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Stays pending until every query that shows an exam has the change. */
function useExamMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): ExamMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      invalidateOperations(
        queryClient,
        'listExams',
        'getExam',
        'getPinnedExam',
        'listExamGroupMembers',
      ),
  });
}

/** Updates the personal exam `examId`, or creates one if it is undefined. */
export function useSavePersonalExam(examId: string | undefined): ExamMutation<PersonalExamValues> {
  const { clock } = useServices();
  return useExamMutation((values: PersonalExamValues) => {
    const body = { ...values, tzOffsetMin: getTzOffsetMin(clock.getWallTime()) };
    return examId
      ? updatePersonalExam({ path: { exam_id: examId }, body })
      : createPersonalExam({ body });
  });
}

export function useDeletePersonalExam(): ExamMutation<string> {
  return useExamMutation((examId: string) => deletePersonalExam({ path: { exam_id: examId } }));
}

/** Joins the prep group when given true, and leaves it when given false. */
export function useSetGroupMembership(examId: string): ExamMutation<boolean> {
  const options = { path: { exam_id: examId } };
  return useExamMutation((isJoined: boolean) =>
    isJoined ? joinExamGroup(options) : leaveExamGroup(options),
  );
}
