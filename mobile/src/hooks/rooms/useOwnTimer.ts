import type { MemberTimer } from '../../domain/rooms/memberTimer';
import { useActiveTimer } from '../timer/useActiveTimer';
import { useTimerClock } from '../timer/useTimerClock';

/** The user's focus timer as other members see it. It renders again every second. */
export function useOwnTimer(): MemberTimer | null {
  const timer = useActiveTimer();
  const clock = useTimerClock();
  if (!timer || !clock) return null;
  return {
    status: timer.status,
    displaySeconds: clock.displaySeconds,
    isCountingDown: clock.isCountingDown,
  };
}
