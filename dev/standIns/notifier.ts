import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../mobile/src/services/device/notifier';
import type { DevControls } from '../devControls';

export interface StandInNotifier extends Notifier {
  getPendingNotifications(): LocalNotification[];
  /** Fires a pending notification at once and taps it. */
  tapNotification(id: string): void;
}

/** Logs every call, and keeps scheduled notifications until they are cancelled or tapped. */
export function createStandInNotifier(controls: DevControls): StandInNotifier {
  const pending = new Map<string, LocalNotification>();
  const tapListeners = new Set<(url: string) => void>();

  function getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(controls.isPermissionGranted('notifications') ? 'granted' : 'denied');
  }

  return {
    registerDevice() {
      controls.recordCall('notifier.registerDevice');
      return getPermission();
    },
    getPermission,
    openSettings: async () => controls.recordCall('notifier.openSettings'),
    openExactAlarmSettings: async () => controls.recordCall('notifier.openExactAlarmSettings'),
    schedule(notification) {
      controls.recordCall('notifier.schedule', notification);
      pending.set(notification.id, notification);
      return Promise.resolve();
    },
    cancel(id) {
      if (pending.delete(id)) controls.recordCall('notifier.cancel', id);
      return Promise.resolve();
    },
    getPendingIds: () => Promise.resolve([...pending.keys()]),
    takeLaunchUrl: () => null,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getPendingNotifications: () => [...pending.values()],
    tapNotification(id) {
      const url = pending.get(id)?.url;
      pending.delete(id);
      if (url) tapListeners.forEach((listener) => listener(url));
    },
  };
}
