import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderKind } from '../../domain/reminders/reminderSettings';
import { useRequestNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { setReminderEnabled, useReminderSettingsStore } from '../../store/reminderSettingsStore';
import { SwitchRow, type IconName } from '../ui';

interface ReminderSwitchRowProps {
  kind: ReminderKind;
  icon: IconName;
}

export function ReminderSwitchRow({ kind, icon }: ReminderSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useReminderSettingsStore((settings) => settings.isEnabled[kind]);
  const requestPermission = useRequestNotificationPermission();
  return (
    <SwitchRow
      icon={icon}
      title={t(`reminders.kinds.${kind}`)}
      subtitle={t(`reminders.hints.${kind}`)}
      value={isEnabled}
      onChange={(value) => {
        setReminderEnabled(kind, value);
        requestPermission(kind);
      }}
    />
  );
}
