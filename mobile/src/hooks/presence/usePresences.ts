import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PresenceList, UserPresence } from '../../services/api/generated';
import { listFolloweePresencesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { updateLiveQuery } from '../../services/api/updateLiveQuery';
import { useRealtimeEvent } from '../realtime/useRealtimeEvent';
import { useSocketId } from '../realtime/useSocketId';

/** The followees who are focusing or in a room. `usePresenceUpdates` keeps them current. */
export function usePresences(): UseQueryResult<PresenceList, unknown> {
  return useQuery({ ...listFolloweePresencesOptions(), staleTime: Infinity });
}

/** Undefined unless the user is a followee who is studying now. */
export function usePresence(userId: string): UserPresence | undefined {
  return usePresences().data?.items.find(({ user }) => user.id === userId);
}

function applyPresence({ items }: PresenceList, presence: UserPresence): PresenceList {
  const others = items.filter(({ user }) => user.id !== presence.user.id);
  const nextItems = presence.status === 'idle' ? others : [...others, presence];
  const getStartTime = ({ since }: UserPresence): number => Date.parse(since ?? '');
  return { items: nextItems.sort((first, second) => getStartTime(first) - getStartTime(second)) };
}

export function usePresenceUpdates(): void {
  const queryClient = useQueryClient();
  const socketId = useSocketId();

  useRealtimeEvent('presence:update', (presence) => {
    const { queryKey } = listFolloweePresencesOptions();
    void updateLiveQuery<PresenceList>(queryClient, queryKey, (list) =>
      applyPresence(list, presence),
    );
  });

  // Events sent while there was no connection are lost.
  useEffect(() => {
    if (socketId) void queryClient.invalidateQueries(listFolloweePresencesOptions());
  }, [queryClient, socketId]);
}
