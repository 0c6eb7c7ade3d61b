import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { useTimerStore } from '../../store/timerStore';

/** Returns the session in progress. The caller renders again on transitions, not on ticks. */
export function useActiveTimer(): ActiveTimer | null {
  return useTimerStore((state) => state.activeTimer);
}
