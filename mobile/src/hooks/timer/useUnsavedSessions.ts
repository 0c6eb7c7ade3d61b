import { useEffect } from 'react';

import { useTimerStore } from '../../store/timerStore';
import { useSaveSession } from './useSaveSession';

/** Stores ended sessions in order. A failed one is retried when another ends, and at each start. */
export function useUnsavedSessions(): void {
  const unsavedTimers = useTimerStore((state) => state.unsavedTimers);
  const saveSession = useSaveSession();

  useEffect(() => {
    const [oldestTimer] = unsavedTimers;
    if (oldestTimer) void saveSession(oldestTimer);
  }, [saveSession, unsavedTimers]);
}
