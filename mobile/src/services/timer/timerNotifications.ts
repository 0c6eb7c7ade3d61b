import { Mutex } from 'async-mutex';
import { t } from 'i18next';

import { planAlerts } from '../../domain/timer/timerAlerts';
import type { TrackedTimer } from '../../domain/timer/trackedTimer';
import type { Clock } from '../device/clock';
import type { LocalNotification, Notifier } from '../device/notifier';

const ID_PREFIX = 'timer:';
/** An alert that is due sooner than this is shown at once, since iOS could not schedule it. */
const MINIMUM_LEAD_MS = 2000;

function buildNotifications(tracked: TrackedTimer, wallTime: number): LocalNotification[] {
  return planAlerts(tracked).map(({ kind, delayMs }, index) => {
    const fireAt = tracked.checkpoint.wallTime + delayMs;
    return {
      id: `${ID_PREFIX}${index}`,
      channel: 'timer',
      title: t(`timer.alerts.${kind}.title`),
      body: t(`timer.alerts.${kind}.body`),
      fireAt: fireAt - wallTime < MINIMUM_LEAD_MS ? null : fireAt,
    };
  });
}

/**
 * Returns a function that replaces the timer's notifications with those that `tracked` needs.
 * Calls run in order, so a quick return to the app cannot leave a stale notification.
 */
export function createNotificationScheduler(
  notifier: Notifier,
  clock: Clock,
): (tracked: TrackedTimer | null) => Promise<void> {
  const mutex = new Mutex();
  let scheduledIds: string[] | null = null;

  return (tracked) =>
    mutex.runExclusive(async () => {
      // The first call finds what an earlier process scheduled.
      scheduledIds ??= (await notifier.getPendingIds()).filter((id) => id.startsWith(ID_PREFIX));
      await Promise.all(scheduledIds.map((id) => notifier.cancel(id)));
      const notifications = tracked ? buildNotifications(tracked, clock.getWallTime()) : [];
      scheduledIds = notifications.map(({ id }) => id);
      await Promise.all(notifications.map((notification) => notifier.schedule(notification)));
    });
}
