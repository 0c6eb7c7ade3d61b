import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface BeautyFilterSettings {
  isEnabled: boolean;
  /** From 0 to 1. */
  strength: number;
}

export const useBeautyFilterStore = create<BeautyFilterSettings>()(
  persist((): BeautyFilterSettings => ({ isEnabled: false, strength: 0.6 }), {
    name: 'beautyFilter',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
