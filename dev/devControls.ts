import { createStore, type StoreApi } from 'zustand/vanilla';

export const PERMISSION_NAMES = [
  'notifications',
  'photos',
  'camera',
  'microphone',
  'location',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type BackgroundReason = 'appSwitched' | 'screenLocked';

export interface StandInCall {
  /** The service and method, such as `notifier.schedule`. */
  name: string;
  payload: unknown;
}

export interface DevControlsState {
  deniedPermissions: PermissionName[];
  /** Why the simulated app is in the background, or null in the foreground. */
  backgroundReason: BackgroundReason | null;
  isOffline: boolean;
  /** Added to the app's wall clock. */
  wallOffsetMs: number;
  /** Added to the app's monotonic clock. */
  monotonicOffsetMs: number;
  /** Added to the server's clock for this app's requests. */
  serverOffsetMs: number;
  calls: StandInCall[];
}

/** The simulated device state, which the dev menu and tests write and the stand-ins read. */
export interface DevControls {
  store: StoreApi<DevControlsState>;
  isPermissionGranted(name: PermissionName): boolean;
  recordCall(name: string, payload?: unknown): void;
}

export function createDevControls(initialState?: Partial<DevControlsState>): DevControls {
  const store = createStore<DevControlsState>(() => ({
    deniedPermissions: [],
    backgroundReason: null,
    isOffline: false,
    wallOffsetMs: 0,
    monotonicOffsetMs: 0,
    serverOffsetMs: 0,
    calls: [],
    ...initialState,
  }));
  return {
    store,
    isPermissionGranted: (name) => !store.getState().deniedPermissions.includes(name),
    recordCall: (name, payload) =>
      store.setState(({ calls }) => ({ calls: [...calls, { name, payload }] })),
  };
}
