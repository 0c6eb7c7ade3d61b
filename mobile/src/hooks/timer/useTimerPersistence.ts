import { useEffect } from 'react';

import { toSnapshot } from '../../domain/timer/trackedTimer';
import { useServices } from '../../services/ServicesContext';
import { loadTimerRecord, saveTimerRecord } from '../../services/timer/timerStorage';
import {
  resetTimerStore,
  restoreTimerRecord,
  useTimerStore,
  type TimerStoreState,
} from '../../store/timerStore';

const CHECKPOINT_INTERVAL_MS = 5000;

function countCheckpoints({ tracked }: TimerStoreState): number {
  return Math.floor((tracked?.timer.elapsedMs ?? 0) / CHECKPOINT_INTERVAL_MS);
}

function shouldPersist(state: TimerStoreState, previousState: TimerStoreState): boolean {
  return (
    state.activeTimer !== previousState.activeTimer ||
    state.unsavedTimers !== previousState.unsavedTimers ||
    countCheckpoints(state) !== countCheckpoints(previousState)
  );
}

/** Restores the account's timer, then stores it on every transition and every 5 s. */
export function useTimerPersistence(userId: string): void {
  const { clock } = useServices();

  useEffect(() => {
    let isMounted = true;
    const unsubscribe = useTimerStore.subscribe((state, previousState) => {
      if (!shouldPersist(state, previousState)) return;
      const snapshot = state.tracked && toSnapshot(state.tracked);
      // The timer runs on from memory, and the Summary reports it if storage is still full then.
      saveTimerRecord(userId, { snapshot, unsavedTimers: state.unsavedTimers }).catch(() => {});
    });
    void loadTimerRecord(userId).then((record) => {
      if (isMounted && record) restoreTimerRecord(record, clock);
    });
    return () => {
      isMounted = false;
      unsubscribe();
      resetTimerStore();
    };
  }, [clock, userId]);
}
