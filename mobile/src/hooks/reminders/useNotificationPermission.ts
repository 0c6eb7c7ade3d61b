import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ReminderKind } from '../../domain/reminders/reminderSettings';
import type { NotificationPermission } from '../../services/device/notifier';
import { useServices } from '../../services/ServicesContext';
import { useReminderSettingsStore } from '../../store/reminderSettingsStore';

const QUERY_KEY = ['notificationPermission'];

/** Is read again on each return to the app, which may be from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => notifier.getPermission() }).data;
}

/** Returns a function that shows the system prompt, unless the reminder `kind` is switched off. */
export function useRequestNotificationPermission(): (kind?: ReminderKind) => void {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => notifier.registerDevice(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return (kind) => {
    if (!kind || useReminderSettingsStore.getState().isEnabled[kind]) mutate();
  };
}
