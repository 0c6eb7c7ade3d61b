import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ExamResponse } from '../../services/api/generated';
import { getPinnedExamOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/invalidateOperations';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { playHaptic } from '../../services/device/haptics';
import { showErrorToast } from '../../store/toastStore';
import { useUpdateProfile } from '../profile/useUpdateProfile';
import { useRequestNotificationPermission } from '../reminders/useNotificationPermission';

/** The data is null when no exam is pinned. It stays available offline. */
export function usePinnedExam(): UseQueryResult<ExamResponse | null> {
  return useQuery({ ...getPinnedExamOptions(), ...PERSISTED_QUERY, select: ({ exam }) => exam });
}

/** Pins the exam with the given id, or removes the pin when given null. */
export function usePinExam(): UseMutationResult<unknown, unknown, string | null> {
  const queryClient = useQueryClient();
  const updateProfile = useUpdateProfile();
  const requestPermission = useRequestNotificationPermission();
  return useMutation({
    mutationFn: (pinnedExamId) => updateProfile.mutateAsync({ pinnedExamId }),
    onSuccess: async (_, pinnedExamId) => {
      playHaptic('selection');
      await invalidateOperations(queryClient, 'getPinnedExam');
      if (pinnedExamId !== null) requestPermission('exam');
    },
    onError: showErrorToast,
  });
}
