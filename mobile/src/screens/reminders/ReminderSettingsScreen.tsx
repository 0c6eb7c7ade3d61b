import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInReminderCard } from '../../components/reminders/CheckInReminderCard';
import { ExactAlarmCard } from '../../components/reminders/ExactAlarmCard';
import { NotificationPermissionBanner } from '../../components/reminders/NotificationPermissionBanner';
import { ReminderSwitchRow } from '../../components/reminders/ReminderSwitchRow';
import { ListCard, Screen, SectionHeader, StackHeader, Text } from '../../components/ui';
import { CHECK_IN_KINDS, DEFAULT_WINDOWS } from '../../domain/checkIns/windows';
import { useCheckInStatus } from '../../hooks/checkIns/useCheckInStatus';

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const windows = useCheckInStatus().data?.windows ?? DEFAULT_WINDOWS;
  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <NotificationPermissionBanner />
      <SectionHeader variant="label" title={t('reminders.sections.checkIns')} />
      {CHECK_IN_KINDS.map((kind) => (
        <CheckInReminderCard key={kind} kind={kind} windows={windows} />
      ))}
      <SectionHeader variant="label" title={t('reminders.sections.study')} />
      <ListCard>
        <ReminderSwitchRow kind="todo" icon="checkbox-outline" />
        <ReminderSwitchRow kind="exam" icon="pin-outline" />
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('reminders.focusNote')}
      </Text>
      <ExactAlarmCard />
    </Screen>
  );
}
