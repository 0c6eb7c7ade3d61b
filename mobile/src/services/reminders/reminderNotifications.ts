import { Mutex } from 'async-mutex';
import type { TFunction } from 'i18next';

import type { Reminder } from '../../domain/reminders/planReminders';
import type { LocalNotification, Notifier } from '../device/notifier';

const ID_PREFIX = 'reminder:';
const MAX_LISTED_TITLE_COUNT = 3;

const schedulingMutex = new Mutex();

function describeReminder(
  reminder: Reminder,
  t: TFunction,
): Pick<LocalNotification, 'title' | 'body' | 'url'> {
  switch (reminder.kind) {
    case 'todo':
      return {
        title: t('reminders.notifications.todoTitle', { count: reminder.titles.length }),
        body: reminder.titles.slice(0, MAX_LISTED_TITLE_COUNT).join(' · '),
        url: 'deskmate://todos',
      };
    case 'exam':
      return {
        title: t('reminders.notifications.examTitle', {
          count: reminder.daysLeft,
          name: reminder.examName,
        }),
        body: t('reminders.notifications.examBody', { count: reminder.daysLeft }),
        url: 'deskmate://exams',
      };
    default:
      return {
        title: t(`reminders.notifications.checkInTitles.${reminder.kind}`),
        body: t('reminders.notifications.checkInBody', { time: reminder.windowEnd }),
        url: `deskmate://check-in?kind=${reminder.kind}`,
      };
  }
}

export function buildReminderNotification(reminder: Reminder, t: TFunction): LocalNotification {
  return {
    id: `${ID_PREFIX}${reminder.kind}:${reminder.localDate}`,
    channel: 'reminders',
    fireAt: reminder.fireAt,
    ...describeReminder(reminder, t),
  };
}

/** Makes `notifications` the only pending reminders. Calls run in order, each until its `signal`. */
export function replaceReminderNotifications(
  notifier: Notifier,
  notifications: LocalNotification[],
  signal: AbortSignal,
): Promise<void> {
  return schedulingMutex.runExclusive(async () => {
    const plannedIds = new Set(notifications.map(({ id }) => id));
    const pendingIds = await notifier.getPendingIds();
    const staleIds = pendingIds.filter((id) => id.startsWith(ID_PREFIX) && !plannedIds.has(id));
    await Promise.all(staleIds.map((id) => notifier.cancel(id)));
    // With permission granted this shows no prompt, and only creates the Android channels.
    await notifier.registerDevice();
    for (const notification of notifications) {
      if (signal.aborted) return;
      await notifier.schedule(notification);
    }
  });
}
