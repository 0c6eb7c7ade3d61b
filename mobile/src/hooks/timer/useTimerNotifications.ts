import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createNotificationScheduler } from '../../services/timer/timerNotifications';
import { useTimerStore } from '../../store/timerStore';
import { showErrorToast } from '../../store/toastStore';

/** Schedules the timer's notifications on leaving the app, and cancels them on return. */
export function useTimerNotifications(): void {
  const { clock, notifier } = useServices();

  useEffect(() => {
    const replaceNotifications = createNotificationScheduler(notifier, clock);
    replaceNotifications(null).catch(showErrorToast);
    return useTimerStore.subscribe(({ tracked }, { tracked: previousTracked }) => {
      if (tracked?.lifecycleState === previousTracked?.lifecycleState) return;
      replaceNotifications(tracked).catch(showErrorToast);
    });
  }, [clock, notifier]);
}
