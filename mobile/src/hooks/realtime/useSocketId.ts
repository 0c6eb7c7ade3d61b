import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Null while disconnected. An effect that depends on it runs again after each reconnection. */
export function useSocketId(): string | null {
  const { realtimeClient } = useServices();
  return useSyncExternalStore(realtimeClient.subscribeToConnection, realtimeClient.getSocketId);
}
