import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/reminders/useNotificationPermission';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui';

/** Explains why reminders cannot appear. It renders nothing once they are allowed. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t('reminders.permission.denied')}
        action={{
          label: t('common.actions.openSettings'),
          onPress: () => void notifier.openSettings(),
        }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="accent"
        icon="notifications-outline"
        message={t('reminders.permission.undetermined')}
        action={{ label: t('reminders.permission.allow'), onPress: () => requestPermission() }}
      />
    );
  }
  return null;
}
