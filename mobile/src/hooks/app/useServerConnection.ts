import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProfileOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { measureClockOffset } from '../../services/api/serverTime';
import { useServices } from '../../services/ServicesContext';
import { setCurrentUser, useAuthStore } from '../../store/authStore';
import { useSocketId } from '../realtime/useSocketId';

/** Keeps the socket open, and the profile and the clock offset current, while signed in. */
export function useServerConnection(): void {
  const { realtimeClient, clock } = useServices();
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.token);
  const socketId = useSocketId();
  const { data: profile } = useQuery(getProfileOptions());
  useQuery({ queryKey: ['clockOffset'], queryFn: () => measureClockOffset(clock) });

  useEffect(() => {
    if (!token) return;
    realtimeClient.connect(token);
    return () => realtimeClient.disconnect();
  }, [realtimeClient, token]);

  useEffect(() => {
    if (profile) setCurrentUser(profile);
  }, [profile]);

  // A new connection shows that the server is back, so failed requests are repeated. A lost one
  // can mean that the token was revoked, which a profile request reveals.
  useEffect(() => {
    const filters = socketId
      ? { predicate: (query: { state: { status: string } }) => query.state.status === 'error' }
      : { queryKey: getProfileOptions().queryKey };
    void queryClient.refetchQueries({ type: 'active', ...filters }, { cancelRefetch: false });
  }, [queryClient, socketId]);
}
