import type { BackgroundReason, DevControls, PermissionName } from './devControls';

/** What the dev menu and the tests can do to the simulated device. */
export interface DevActions {
  /** Lets `seconds` pass at once, for the app and the server. */
  advanceClock(seconds: number): void;
  /** Sets the app's and the server's time. No time passes for a running timer. */
  setClock(wallTime: number): void;
  /** Makes the app's clock wrong by a further `seconds`, as changing the phone's clock does. */
  skewDeviceClock(seconds: number): void;
  resetClock(): void;
  /** Sends the app to the background for `seconds`, which pass at once, and brings it back. */
  simulateBackground(reason: BackgroundReason, seconds: number): void;
  setOffline(isOffline: boolean): void;
  setPermissionDenied(name: PermissionName, isDenied: boolean): void;
}

export function createDevActions({ store }: DevControls): DevActions {
  function advanceClock(seconds: number): void {
    store.setState((state) => ({
      wallOffsetMs: state.wallOffsetMs + seconds * 1000,
      monotonicOffsetMs: state.monotonicOffsetMs + seconds * 1000,
      serverOffsetMs: state.serverOffsetMs + seconds * 1000,
    }));
  }

  return {
    advanceClock,
    setClock(wallTime) {
      const offsetMs = wallTime - Date.now();
      store.setState({ wallOffsetMs: offsetMs, serverOffsetMs: offsetMs });
    },
    skewDeviceClock: (seconds) =>
      store.setState((state) => ({ wallOffsetMs: state.wallOffsetMs + seconds * 1000 })),
    resetClock: () => store.setState({ wallOffsetMs: 0, serverOffsetMs: 0 }),
    simulateBackground(reason, seconds) {
      store.setState({ backgroundReason: reason });
      advanceClock(seconds);
      store.setState({ backgroundReason: null });
    },
    setOffline: (isOffline) => store.setState({ isOffline }),
    setPermissionDenied: (name, isDenied) =>
      store.setState(({ deniedPermissions }) => {
        const otherPermissions = deniedPermissions.filter((permission) => permission !== name);
        return { deniedPermissions: isDenied ? [...otherPermissions, name] : otherPermissions };
      }),
  };
}
