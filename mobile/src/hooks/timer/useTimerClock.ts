import { useShallow } from 'zustand/react/shallow';

import { getTimerDisplay, type TimerDisplay } from '../../domain/timer/timerDisplay';
import { useTimerStore } from '../../store/timerStore';

/** The caller renders again every second, so it should be a leaf component. */
export function useTimerClock(): TimerDisplay | null {
  return useTimerStore(useShallow(({ tracked }) => tracked && getTimerDisplay(tracked.timer)));
}
