import type { ReactElement } from 'react';

import type { Noise } from '../../domain/focus/presets';
import { useServices } from '../../services/ServicesContext';
import { useTimerPreferencesStore } from '../../store/timerPreferencesStore';
import { showErrorToast } from '../../store/toastStore';
import { ChipRow } from '../ui';
import { NoiseChips } from './NoiseChips';

const PREVIEW_MS = 5000;

/** Chooses the next session's noise, and plays a few seconds of it. */
export function NoisePicker(): ReactElement {
  const { noisePlayer } = useServices();
  const selectedNoise = useTimerPreferencesStore((state) => state.noise);

  function selectNoise(noise: Noise): void {
    useTimerPreferencesStore.setState({ noise });
    if (noise === 'none') return noisePlayer.stop();
    noisePlayer.play(noise).catch(showErrorToast);
    noisePlayer.stopAfter(PREVIEW_MS);
  }

  return (
    <ChipRow>
      <NoiseChips value={selectedNoise} onChange={selectNoise} />
    </ChipRow>
  );
}
