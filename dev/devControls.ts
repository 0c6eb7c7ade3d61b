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

interface DevControlsState {
  deniedPermissions: PermissionName[];
  /** Why the simulated app is in the background, or null in the foreground. */
  backgroundReason: BackgroundReason | null;
  isOffline: boolean;
  calls: StandInCall[];
}

/** The simulated device state, which the dev menu and tests write and the stand-ins read. */
export interface DevControls {
  store: StoreApi<DevControlsState>;
  isPermissionGranted(name: PermissionName): boolean;
  recordCall(name: string, payload?: unknown): void;
}

export function createDevControls(): DevControls {
  const store = createStore<DevControlsState>(() => ({
    deniedPermissions: [],
    backgroundReason: null,
    isOffline: false,
    calls: [],
  }));
  return {
    store,
    isPermissionGranted: (name) => !store.getState().deniedPermissions.includes(name),
    recordCall: (name, payload) =>
      store.setState(({ calls }) => ({ calls: [...calls, { name, payload }] })),
  };
}
