import type { NoisePlayer } from '../../mobile/src/services/device/noisePlayer';
import type { DevControls } from '../devControls';

/** Logs calls and plays nothing. For Jest: the real adapter also runs in a browser. */
export function createStandInNoisePlayer(controls: DevControls): NoisePlayer {
  return {
    play(noise) {
      controls.recordCall('noisePlayer.play', noise);
      return Promise.resolve();
    },
    setVolume: (volume) => controls.recordCall('noisePlayer.setVolume', volume),
    stop: () => controls.recordCall('noisePlayer.stop'),
    stopAfter: (delayMs) => controls.recordCall('noisePlayer.stopAfter', delayMs),
    playChime() {
      controls.recordCall('noisePlayer.playChime');
      return Promise.resolve();
    },
  };
}
