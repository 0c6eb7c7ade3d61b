import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

/**
 * Runs an admin's change, then refetches every query: exams, check-ins, the feed and the console
 * can all show it. A refusal refetches too, since another admin may have acted first.
 */
export function useAdminMutation<Variables>(
  applyChange: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, unknown, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: applyChange,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
