import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { t } from 'i18next';

import cafeSource from '../../../assets/sounds/cafe.m4a';
import chimeSource from '../../../assets/sounds/chime.m4a';
import forestSource from '../../../assets/sounds/forest.m4a';
import librarySource from '../../../assets/sounds/library.m4a';
import rainSource from '../../../assets/sounds/rain.m4a';
import wavesSource from '../../../assets/sounds/waves.m4a';
import type { Noise } from '../../domain/focus/presets';

export type NoiseLoop = Exclude<Noise, 'none'>;

export interface NoisePlayer {
  /**
   * Starts or resumes a loop, and cancels a pending `stopAfter`. With `isMixed` it shares the audio
   * session, as in a study room, and so has no lock screen controls.
   */
  play(noise: NoiseLoop, options?: { isMixed: boolean }): Promise<void>;
  /** `volume` is from 0 to 1, and applies to the current and later loops. */
  setVolume(volume: number): void;
  stop(): void;
  /** Stops the current loop after `delayMs`, also while the app is in the background. */
  stopAfter(delayMs: number): void;
  playChime(): Promise<void>;
}

const LOOP_SOURCES: Record<NoiseLoop, number> = {
  rain: rainSource,
  cafe: cafeSource,
  forest: forestSource,
  waves: wavesSource,
  library: librarySource,
};

export function createNoisePlayer(): NoisePlayer {
  let current: { noise: NoiseLoop; isMixed: boolean; player: AudioPlayer } | null = null;
  let chimePlayer: AudioPlayer | null = null;
  let volume = 1;
  let stopTime = Infinity;

  function stop(): void {
    if (!current) return;
    current.player.pause();
    current.player.clearLockScreenControls();
    current.player.remove();
    current.player.release();
    current = null;
  }

  function createLoopPlayer(noise: NoiseLoop, isMixed: boolean): AudioPlayer {
    const player = createAudioPlayer(LOOP_SOURCES[noise], {
      updateInterval: 1000,
      keepAudioSessionActive: isMixed,
    });
    player.loop = true;
    player.volume = volume;
    // Android suspends JavaScript timers in the background, but still delivers status events.
    player.addListener('playbackStatusUpdate', () => {
      if (performance.now() >= stopTime) stop();
    });
    return player;
  }

  return {
    async play(noise, { isMixed } = { isMixed: false }) {
      stopTime = Infinity;
      if (current?.noise !== noise || current.isMixed !== isMixed) {
        stop();
        current = { noise, isMixed, player: createLoopPlayer(noise, isMixed) };
      }
      const { player } = current;
      // Lock screen controls require `doNotMix`, and Android ends background audio without them.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: isMixed ? 'mixWithOthers' : 'doNotMix',
      });
      if (current?.player !== player) return;
      player.setActiveForLockScreen(!isMixed, {
        title: t(`timer.noises.${noise}`),
        artist: 'Deskmate',
      });
      player.play();
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      if (current) current.player.volume = nextVolume;
    },
    stop,
    stopAfter(delayMs) {
      stopTime = performance.now() + delayMs;
    },
    async playChime() {
      // Without a loop, the chime must not interrupt the learner's own music or a study room.
      if (!current) {
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      }
      chimePlayer ??= createAudioPlayer(chimeSource, { keepAudioSessionActive: true });
      await chimePlayer.seekTo(0);
      chimePlayer.play();
    },
  };
}
