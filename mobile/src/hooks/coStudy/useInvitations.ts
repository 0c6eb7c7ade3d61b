import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PendingInvitation, PendingInvitationList } from '../../services/api/generated';
import { listCoStudyInvitationsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { updateLiveQuery } from '../../services/api/updateLiveQuery';
import { useRealtimeEvent } from '../realtime/useRealtimeEvent';
import { useSocketId } from '../realtime/useSocketId';

/** The pending invitations, newest first. `useInvitationUpdates` keeps them current. */
export function useInvitations(): PendingInvitation[] {
  return useQuery({ ...listCoStudyInvitationsOptions(), staleTime: Infinity }).data?.items ?? [];
}

export function useInvitationUpdates(): void {
  const queryClient = useQueryClient();
  const socketId = useSocketId();

  function replaceInvitation(coStudyId: string, replacements: PendingInvitation[]): void {
    const { queryKey } = listCoStudyInvitationsOptions();
    void updateLiveQuery<PendingInvitationList>(queryClient, queryKey, ({ items }) => ({
      items: [...replacements, ...items.filter((item) => item.coStudyId !== coStudyId)],
    }));
  }

  useRealtimeEvent('costudy:invite', (invitation) =>
    replaceInvitation(invitation.coStudyId, [invitation]),
  );
  useRealtimeEvent('costudy:withdraw', ({ coStudyId }) => replaceInvitation(coStudyId, []));

  // Events sent while there was no connection are lost.
  useEffect(() => {
    if (socketId) void queryClient.invalidateQueries(listCoStudyInvitationsOptions());
  }, [queryClient, socketId]);
}
