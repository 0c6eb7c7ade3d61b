import type { AppLifecycle, LifecycleState } from '../../mobile/src/services/device/appLifecycle';
import type { DevControls } from '../devControls';

/** Follows `backgroundReason` in the dev controls, not the browser tab's visibility. */
export function createStandInAppLifecycle(controls: DevControls): AppLifecycle {
  const getState = (): LifecycleState => controls.store.getState().backgroundReason ?? 'foreground';
  return {
    getState,
    subscribe: (listener) =>
      controls.store.subscribe((state, previousState) => {
        if (state.backgroundReason !== previousState.backgroundReason) listener(getState());
      }),
    runWithSystemDialog: (task) => task(),
  };
}
