import type { ActiveTimer } from '../timer/activeTimer';

type ReportedTimer = Pick<ActiveTimer, 'status' | 'lifecycleState' | 'startedAt' | 'expectedEndAt'>;

interface PresenceReport {
  isFocusing: boolean;
  elapsedSeconds?: number;
  lockedSeconds?: number | null;
}

interface CoStudyReport {
  status: 'focusing' | 'paused';
  lockedSeconds: number | null;
}

const MAX_REPORTED_SECONDS = 12 * 3600;

function toReportedSeconds(durationMs: number): number {
  return Math.min(Math.max(Math.round(durationMs / 1000), 0), MAX_REPORTED_SECONDS);
}

/** A locked phone loses its socket but keeps studying, so it says how long its status holds. */
function getLockedSeconds(timer: ReportedTimer, wallTime: number): number | null {
  const isRunningLocked = timer.lifecycleState === 'screenLocked' && timer.status !== 'paused';
  return isRunningLocked ? toReportedSeconds(timer.expectedEndAt - wallTime) : null;
}

/** A Pomodoro break is part of the session, so followers still see the learner as focusing. */
export function buildPresenceReport(timer: ReportedTimer | null, wallTime: number): PresenceReport {
  if (!timer || timer.status === 'paused') return { isFocusing: false };
  return {
    isFocusing: true,
    elapsedSeconds: toReportedSeconds(wallTime - timer.startedAt),
    lockedSeconds: getLockedSeconds(timer, wallTime),
  };
}

export function buildCoStudyReport(timer: ReportedTimer, wallTime: number): CoStudyReport {
  return {
    status: timer.status === 'focusing' ? 'focusing' : 'paused',
    lockedSeconds: getLockedSeconds(timer, wallTime),
  };
}
