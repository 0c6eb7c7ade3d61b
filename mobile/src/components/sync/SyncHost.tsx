import { useEffect } from 'react';

import { useEraseLocalAccount } from '../../hooks/account/useEraseLocalAccount';
import { useIsOnline } from '../../hooks/network/useIsOnline';
import { useRealtimeEvent } from '../../hooks/realtime/useRealtimeEvent';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import { useServices } from '../../services/ServicesContext';
import { useLocalData } from '../../services/sync/LocalDataContext';

/** Syncs on start, on reconnection, on return to the foreground and on another device's write. */
export function SyncHost(): null {
  const { appLifecycle } = useServices();
  const { syncEngine } = useLocalData();
  const isOnline = useIsOnline();
  const socketId = useSocketId();
  const eraseLocalAccount = useEraseLocalAccount();

  // Events sent while the socket was closed are lost, so each new socket starts with a sync.
  useEffect(() => {
    if (socketId) void syncEngine.sync();
  }, [syncEngine, socketId]);

  useEffect(() => {
    if (!isOnline) return;
    void syncEngine.start();
    return syncEngine.stop;
  }, [syncEngine, isOnline]);

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'foreground') void syncEngine.sync();
      }),
    [appLifecycle, syncEngine],
  );

  useRealtimeEvent('sync:changed', ({ cursor }) => void syncEngine.syncToCursor(cursor));
  useRealtimeEvent('account:deleted', () => void eraseLocalAccount());

  return null;
}
