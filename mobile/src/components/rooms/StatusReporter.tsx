import { useEffect, useRef } from 'react';

import { isTimerReportStale, type MemberTimer } from '../../domain/rooms/memberTimer';
import { useOwnTimer } from '../../hooks/rooms/useOwnTimer';
import { useServices } from '../../services/ServicesContext';

interface StatusReporterProps {
  roomId: string;
  isCameraOn: boolean;
  isMicrophoneOn: boolean;
}

interface Report extends Omit<StatusReporterProps, 'roomId'> {
  timer: MemberTimer | null;
  sentAt: number;
}

/**
 * Tells the room about the user's devices and timer: once mounted, and whenever the others could
 * not predict them. It is a component, so that the timer's ticks render nothing else.
 */
export function StatusReporter({ roomId, isCameraOn, isMicrophoneOn }: StatusReporterProps): null {
  const { realtimeClient, clock } = useServices();
  const timer = useOwnTimer();
  const lastReportRef = useRef<Report>(null);

  useEffect(() => {
    const now = clock.getMonotonicTime();
    const last = lastReportRef.current;
    const isCurrent =
      last?.isCameraOn === isCameraOn &&
      last.isMicrophoneOn === isMicrophoneOn &&
      !isTimerReportStale(last.timer, (now - last.sentAt) / 1000, timer);
    if (isCurrent) return;
    const status = { isCameraOn, isMicrophoneOn, timer };
    lastReportRef.current = { ...status, sentAt: now };
    realtimeClient.request('room:status', { roomId, status }).catch(() => {
      // The next render sends it again.
      lastReportRef.current = null;
    });
  });
  return null;
}
