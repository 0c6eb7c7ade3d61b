import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_PRESET, type Noise, type TimerPreset } from '../domain/focus/presets';

interface TimerPreferences {
  /** The preset of a session without a to-do. */
  preset: TimerPreset;
  noise: Noise;
  /** From 0 to 1. */
  volume: number;
}

/** The choices last made on this device, which the next session starts from. */
export const useTimerPreferencesStore = create<TimerPreferences>()(
  persist((): TimerPreferences => ({ preset: DEFAULT_PRESET, noise: 'none', volume: 0.7 }), {
    name: 'timerPreferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
