import { useEffect, useRef } from 'react';

import { buildCoStudyReport } from '../../domain/presence/statusReports';
import { sendStatus } from '../../services/realtime/sendStatus';
import { useServices } from '../../services/ServicesContext';
import { useSocketId } from '../realtime/useSocketId';
import { useActiveTimer } from '../timer/useActiveTimer';
import { useCoStudyMembership } from './useCoStudy';

/** Reports a co-study timer's state on every transition, and again on every new connection. */
export function useCoStudyReporting(): void {
  const { realtimeClient, clock } = useServices();
  const socketId = useSocketId();
  const timer = useActiveTimer();
  const coStudyId = timer?.coStudyId ?? null;
  const reportedCoStudyId = useRef<string | null>(null);

  // Its effect runs first, and the server handles one socket's events in order.
  useCoStudyMembership(coStudyId);

  useEffect(() => {
    if (!socketId) return;
    const previousId = reportedCoStudyId.current;
    reportedCoStudyId.current = coStudyId;
    if (previousId && previousId !== coStudyId) {
      sendStatus(realtimeClient, 'costudy:status', { coStudyId: previousId, status: 'left' });
    }
    if (timer && coStudyId) {
      const report = buildCoStudyReport(timer, clock.getWallTime());
      sendStatus(realtimeClient, 'costudy:status', { coStudyId, ...report });
    }
  }, [realtimeClient, clock, socketId, timer, coStudyId]);
}
