import { useEffect } from 'react';

import { playHaptic } from '../../services/device/haptics';
import { useServices } from '../../services/ServicesContext';
import { setTimerLifecycleState, tickTimer, useTimerStore } from '../../store/timerStore';
import { showErrorToast } from '../../store/toastStore';
import { useActiveTimer } from './useActiveTimer';

/** Keeps a timeout that fires slightly early from showing the same second twice. */
const TICK_MARGIN_MS = 15;

function getNextTickDelayMs(): number {
  const timer = useTimerStore.getState().tracked?.timer;
  return !timer || timer.isPaused ? 1000 : 1000 - (timer.phaseMs % 1000) + TICK_MARGIN_MS;
}

/** Feeds the timer with lifecycle changes and a tick on each of its seconds, and rings phase ends. */
export function useTimerTicks(): void {
  const { appLifecycle, clock, noisePlayer } = useServices();
  const activeTimer = useActiveTimer();

  useEffect(
    () => appLifecycle.subscribe((state) => setTimerLifecycleState(state, clock)),
    [appLifecycle, clock],
  );

  useEffect(() => {
    if (activeTimer?.lifecycleState !== 'foreground') return;
    let timeout = setTimeout(handleTick, getNextTickDelayMs());

    function handleTick(): void {
      if (tickTimer(clock)) {
        playHaptic('success');
        noisePlayer.playChime().catch(showErrorToast);
      }
      timeout = setTimeout(handleTick, getNextTickDelayMs());
    }

    return () => clearTimeout(timeout);
  }, [activeTimer, clock, noisePlayer]);
}
