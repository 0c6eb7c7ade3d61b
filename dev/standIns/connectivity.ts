import type { Connectivity } from '../../mobile/src/services/device/connectivity';

export function createBrowserConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const notifyListener = (): void => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', notifyListener, controller);
      window.addEventListener('offline', notifyListener, controller);
      notifyListener();
      return () => controller.abort();
    },
  };
}
