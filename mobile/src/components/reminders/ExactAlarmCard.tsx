import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../store/toastStore';
import { ListCard, ListRow } from '../ui';

/** Android 14 denies exact alarms by default, and expo-notifications cannot report their state. */
export function ExactAlarmCard(): ReactElement | null {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().notifier;
  if (!openExactAlarmSettings) return null;
  return (
    <ListCard>
      <ListRow
        icon="alarm-outline"
        title={t('reminders.exactAlarms.title')}
        subtitle={t('reminders.exactAlarms.hint')}
        onPress={() => void openExactAlarmSettings().catch(showErrorToast)}
      />
    </ListCard>
  );
}
