import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CoStudyDetail, CoStudyMemberDetail } from '../../services/api/generated';
import {
  getCoStudyOptions,
  getCoStudyQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/invalidateOperations';
import { useServices } from '../../services/ServicesContext';
import { useSocketId } from '../realtime/useSocketId';

/** Replies and events can arrive in any order, so the highest revision wins. */
function keepNewerDetail(cached: unknown, received: unknown): unknown {
  const getRevision = (detail: unknown): number => (detail as CoStudyDetail).revision;
  return cached && getRevision(cached) >= getRevision(received) ? cached : received;
}

export function storeCoStudy(queryClient: QueryClient, detail: CoStudyDetail): void {
  const queryKey = getCoStudyQueryKey({ path: { co_study_id: detail.id } });
  queryClient.setQueryData(queryKey, (cached: unknown) => keepNewerDetail(cached, detail));
}

/** `CoStudyHost` keeps the result current while the learner is a member. */
export function useCoStudy(coStudyId: string): UseQueryResult<CoStudyDetail, unknown> {
  return useQuery({
    ...getCoStudyOptions({ path: { co_study_id: coStudyId } }),
    structuralSharing: keepNewerDetail,
  });
}

export function listActiveMembers(detail: CoStudyDetail): CoStudyMemberDetail[] {
  return detail.members.filter(({ status }) => status !== 'left');
}

export function isActiveMember(detail: CoStudyDetail, userId: string): boolean {
  return listActiveMembers(detail).some(({ user }) => user.id === userId);
}

/** Resumes the membership on every new connection. */
export function useCoStudyMembership(coStudyId: string | null): void {
  const { realtimeClient } = useServices();
  const queryClient = useQueryClient();
  const socketId = useSocketId();
  useEffect(() => {
    if (!socketId || !coStudyId) return;
    realtimeClient
      .request('costudy:join', { coStudyId })
      // A refusal means that the co-study closed or filled meanwhile, which its detail shows.
      .catch(() => invalidateOperations(queryClient, 'getCoStudy'));
  }, [realtimeClient, queryClient, socketId, coStudyId]);
}
