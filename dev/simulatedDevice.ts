import { AxiosError } from 'axios';

import { http } from '../mobile/src/services/api/client';
import type { DeviceServices } from '../mobile/src/services/device';
import type { AppLifecycle } from '../mobile/src/services/device/appLifecycle';
import type { Clock } from '../mobile/src/services/device/clock';
import type { Connectivity } from '../mobile/src/services/device/connectivity';
import type { RealtimeClient } from '../mobile/src/services/realtime/realtimeClient';
import type { DevControls } from './devControls';

function subscribeToOffline({ store }: DevControls, listener: () => void): () => void {
  return store.subscribe((state, previousState) => {
    if (state.isOffline !== previousState.isOffline) listener();
  });
}

export function offsetClock(clock: Clock, { store }: DevControls): Clock {
  return {
    getWallTime: () => clock.getWallTime() + store.getState().wallOffsetMs,
    getMonotonicTime: () => clock.getMonotonicTime() + store.getState().monotonicOffsetMs,
  };
}

function overrideLifecycle(lifecycle: AppLifecycle, { store }: DevControls): AppLifecycle {
  const getState: AppLifecycle['getState'] = () =>
    store.getState().backgroundReason ?? lifecycle.getState();
  return {
    ...lifecycle,
    getState,
    subscribe(listener) {
      const unsubscribeFromDevice = lifecycle.subscribe(listener);
      const unsubscribeFromControls = store.subscribe((state, previousState) => {
        if (state.backgroundReason !== previousState.backgroundReason) listener(getState());
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromControls();
      };
    },
  };
}

function overrideConnectivity(connectivity: Connectivity, controls: DevControls): Connectivity {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = (): void =>
        listener(isDeviceOnline && !controls.store.getState().isOffline);
      const unsubscribeFromControls = subscribeToOffline(controls, notifyListener);
      const unsubscribeFromDevice = connectivity.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromControls();
      };
    },
  };
}

function overrideRealtimeClient(client: RealtimeClient, controls: DevControls): RealtimeClient {
  let activeToken: string | null = null;
  function updateConnection(): void {
    if (activeToken && !controls.store.getState().isOffline) client.connect(activeToken);
    else client.disconnect();
  }
  subscribeToOffline(controls, updateConnection);
  return {
    ...client,
    connect(token) {
      activeToken = token;
      updateConnection();
    },
    disconnect() {
      activeToken = null;
      updateConnection();
    },
  };
}

function interceptRequests({ store }: DevControls): void {
  http.interceptors.request.use((config) => {
    const { isOffline, serverOffsetMs } = store.getState();
    if (isOffline) throw new AxiosError('Simulated offline', AxiosError.ERR_NETWORK, config);
    if (serverOffsetMs !== 0) config.headers.set('X-Dev-Clock-Offset-Ms', serverOffsetMs);
    return config;
  });
}

/** Lays the dev menu's clock, background state and airplane mode over `services`. */
export function applyDevControls(services: DeviceServices, controls: DevControls): DeviceServices {
  interceptRequests(controls);
  return {
    ...services,
    clock: offsetClock(services.clock, controls),
    appLifecycle: overrideLifecycle(services.appLifecycle, controls),
    connectivity: overrideConnectivity(services.connectivity, controls),
    realtimeClient: overrideRealtimeClient(services.realtimeClient, controls),
  };
}
