import { useEffect } from 'react';

import { useTimerStore } from '../../store/timerStore';

/**
 * While the caller is mounted, its screen counts as the timer's screen, and the noise mixes with
 * its audio. `isNoiseHeld` silences the noise, as iOS needs while capture starts.
 */
export function useTimerInRoom({ isNoiseHeld = false } = {}): void {
  useEffect(() => {
    useTimerStore.setState({ isNoiseHeld });
  }, [isNoiseHeld]);

  useEffect(() => {
    useTimerStore.setState({ isInRoom: true });
    return () => useTimerStore.setState({ isInRoom: false, isNoiseHeld: false });
  }, []);
}
