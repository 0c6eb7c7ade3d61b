import { useEffect, useRef } from 'react';

import { buildPresenceReport } from '../../domain/presence/statusReports';
import { sendStatus } from '../../services/realtime/sendStatus';
import { useServices } from '../../services/ServicesContext';
import { useSocketId } from '../realtime/useSocketId';
import { useActiveTimer } from '../timer/useActiveTimer';

/** Reports the timer's state on every transition, and again on every new connection. */
export function usePresenceReporting(): void {
  const { realtimeClient, clock } = useServices();
  const socketId = useSocketId();
  const timer = useActiveTimer();
  // An idle device stays silent, so that it does not clear the status of the user's other device.
  const mayAppearFocusing = useRef(false);

  useEffect(() => {
    if (!socketId || (!timer && !mayAppearFocusing.current)) return;
    mayAppearFocusing.current = timer !== null;
    sendStatus(realtimeClient, 'presence:update', buildPresenceReport(timer, clock.getWallTime()));
  }, [realtimeClient, clock, socketId, timer]);
}
