import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getTzOffsetMin } from '../../domain/checkIns/windows';
import { planReminders } from '../../domain/reminders/planReminders';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useReminderSources } from '../../hooks/reminders/useReminderSources';
import { useClockValue } from '../../hooks/ui/useToday';
import {
  buildReminderNotification,
  replaceReminderNotifications,
} from '../../services/reminders/reminderNotifications';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';

/** iOS rejects a notification that is less than a second ahead by the time it is scheduled. */
const SCHEDULING_LEAD_MS = 2000;

/** Keeps the pending notifications equal to the planned reminders. Sign-out cancels them. */
export function ReminderHost(): null {
  const { t } = useTranslation();
  const { clock, notifier } = useServices();
  const sources = useReminderSources();
  const permission = useNotificationPermission();
  // Reminders are at local clock times, so a new time zone moves them.
  const tzOffsetMin = useClockValue(getTzOffsetMin);

  useEffect(() => {
    if (!sources || permission !== 'granted') return;
    const notifications = planReminders(sources, clock.getWallTime() + SCHEDULING_LEAD_MS).map(
      (reminder) => buildReminderNotification(reminder, t),
    );
    const controller = new AbortController();
    replaceReminderNotifications(notifier, notifications, controller.signal).catch(() =>
      showToast(t('reminders.scheduleError')),
    );
    return () => controller.abort();
  }, [sources, permission, tzOffsetMin, clock, notifier, t]);

  return null;
}
