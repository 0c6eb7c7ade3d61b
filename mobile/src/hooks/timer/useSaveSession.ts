import { useCallback } from 'react';

import type { Timer } from '../../domain/timer/timer';
import { toSession } from '../../domain/timer/timerSession';
import { markTimerSaved, useTimerStore } from '../../store/timerStore';
import { useLocalStore } from '../sync/useLocalStore';

/** Returns a function that stores an ended timer's session, and resolves to whether it did. */
export function useSaveSession(): (timer: Timer, note?: string) => Promise<boolean> {
  const localStore = useLocalStore();
  return useCallback(
    async (timer, note) => {
      try {
        await localStore.saveRow('sessions', { ...toSession(timer), note: note || null });
      } catch {
        useTimerStore.setState({ hasSaveFailed: true });
        return false;
      }
      markTimerSaved(timer.id);
      return true;
    },
    [localStore],
  );
}
