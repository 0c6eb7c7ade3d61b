import { AppState, Platform } from 'react-native';

import { loadScreenLockModule } from '../../../modules/screen-lock';
import type { LifecycleState } from '../../domain/timer/trackedTimer';

export type { LifecycleState };

export interface AppLifecycle {
  getState(): LifecycleState;
  /**
   * Calls `listener` on every change and returns a function that unsubscribes. A change from
   * `appSwitched` to `screenLocked` corrects the reason for the whole background interval.
   */
  subscribe(listener: (state: LifecycleState) => void): () => void;
  /** Runs a task that opens a picker, share sheet or permission prompt, which is not leaving. */
  runWithSystemDialog<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Android's share intent resolves before its chooser moves the app to the background. */
const DIALOG_OPEN_DELAY_MS = 1000;

export function createAppLifecycle(): AppLifecycle {
  const screenLock = loadScreenLockModule();
  const listeners = new Set<(state: LifecycleState) => void>();
  let state: LifecycleState = 'foreground';
  let openDialogCount = 0;

  function setState(nextState: LifecycleState): void {
    if (nextState === state) return;
    state = nextState;
    listeners.forEach((listener) => listener(nextState));
  }

  function handleBackground(): void {
    // iOS reports system dialogs as `inactive`, so its `background` always means leaving.
    const isBehindDialog = Platform.OS === 'android' && openDialogCount > 0;
    if (screenLock?.isScreenLocked()) setState('screenLocked');
    else if (!isBehindDialog) setState('appSwitched');
  }

  AppState.addEventListener('change', (status) => {
    if (status === 'active') setState('foreground');
    if (status === 'background') handleBackground();
  });

  screenLock?.addListener('onScreenLockChange', ({ isLocked }) => {
    if (state !== 'foreground') setState(isLocked ? 'screenLocked' : 'appSwitched');
  });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async runWithSystemDialog(task) {
      openDialogCount += 1;
      try {
        return await task();
      } finally {
        setTimeout(() => (openDialogCount -= 1), DIALOG_OPEN_DELAY_MS);
      }
    },
  };
}
