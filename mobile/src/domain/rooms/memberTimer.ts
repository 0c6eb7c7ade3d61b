/** A member's focus timer, as their app reported it at one moment. */
export interface MemberTimer {
  status: 'focusing' | 'break' | 'paused';
  displaySeconds: number;
  isCountingDown: boolean;
}

const MAX_DRIFT_SECONDS = 2;

/** Returns what the timer shows `ageSeconds` after it was reported. */
export function getDisplaySeconds(timer: MemberTimer, ageSeconds: number): number {
  const elapsedSeconds = timer.status === 'paused' ? 0 : Math.floor(ageSeconds);
  return Math.max(timer.displaySeconds + (timer.isCountingDown ? -1 : 1) * elapsedSeconds, 0);
}

/** Returns whether the other members, who only have `reported`, would show `current` wrongly. */
export function isTimerReportStale(
  reported: MemberTimer | null,
  ageSeconds: number,
  current: MemberTimer | null,
): boolean {
  if (!reported || !current) return reported !== current;
  const driftSeconds = Math.abs(getDisplaySeconds(reported, ageSeconds) - current.displaySeconds);
  return reported.status !== current.status || driftSeconds > MAX_DRIFT_SECONDS;
}
