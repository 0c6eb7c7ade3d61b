import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../locales/i18n';

export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
}

/** Settings of this device, shared by every account on it. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
