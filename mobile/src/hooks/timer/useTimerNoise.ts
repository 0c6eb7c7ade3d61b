import { useEffect } from 'react';

import { APP_SWITCH_CONFIRMATION_MS } from '../../domain/timer/timerAlerts';
import { useServices } from '../../services/ServicesContext';
import { useTimerPreferencesStore } from '../../store/timerPreferencesStore';
import { useTimerStore, type TimerStoreState } from '../../store/timerStore';
import { showErrorToast } from '../../store/toastStore';

const PLAYBACK_INPUTS = ['activeTimer', 'isInRoom', 'isNoiseHeld'] as const;

/** Plays the noise during focus phases. Behind a locked screen it lasts until the phase ends. */
export function useTimerNoise(): void {
  const { clock, noisePlayer } = useServices();
  const volume = useTimerPreferencesStore((state) => state.volume);

  useEffect(() => noisePlayer.setVolume(volume), [noisePlayer, volume]);

  useEffect(() => {
    function updatePlayback({ activeTimer: timer, isInRoom, isNoiseHeld }: TimerStoreState): void {
      if (timer?.phase !== 'focus' || timer.isPaused || timer.noise === 'none' || isNoiseHeld) {
        noisePlayer.stop();
      } else if (timer.lifecycleState === 'foreground') {
        noisePlayer.play(timer.noise, { isMixed: isInRoom }).catch(showErrorToast);
      } else if (timer.lifecycleState === 'screenLocked') {
        noisePlayer.stopAfter(timer.phaseEndAt - clock.getWallTime());
      } else {
        noisePlayer.stopAfter(APP_SWITCH_CONFIRMATION_MS);
      }
    }

    const unsubscribe = useTimerStore.subscribe((state, previousState) => {
      if (PLAYBACK_INPUTS.some((key) => state[key] !== previousState[key])) updatePlayback(state);
    });
    return () => {
      unsubscribe();
      noisePlayer.stop();
    };
  }, [clock, noisePlayer]);
}
