import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '../../services/api/errors';
import type { ClientEventPayloads, CoStudyDetail } from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { useActiveTimer } from '../timer/useActiveTimer';
import { storeCoStudy } from './useCoStudy';

type CoStudyRequestName = `costudy:${'create' | 'join' | 'preset' | 'start' | 'invite'}`;

/** Sends a request that precedes the learner's timer, and caches the co-study in its reply. */
export function useCoStudyRequest<Name extends CoStudyRequestName>(
  name: Name,
  callbacks: { onSuccess?: (detail: CoStudyDetail) => void; onError: (error: Error) => void },
): UseMutationResult<CoStudyDetail, Error, ClientEventPayloads[Name]> {
  const { realtimeClient } = useServices();
  const queryClient = useQueryClient();
  const timer = useActiveTimer();
  return useMutation({
    mutationFn: async (payload: ClientEventPayloads[Name]): Promise<CoStudyDetail> => {
      if (timer) throw new ApiError('timer_running', `Event ${name} needs an idle timer`);
      return realtimeClient.request(name, payload);
    },
    onSuccess: (detail) => {
      storeCoStudy(queryClient, detail);
      callbacks.onSuccess?.(detail);
    },
    onError: callbacks.onError,
  });
}
