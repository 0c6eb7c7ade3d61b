import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getWindow,
  toClockTime,
  toDayMinute,
  type CheckInKind,
  type CheckInWindows,
} from '../../domain/checkIns/windows';
import { getCheckInReminderMinute } from '../../domain/reminders/reminderSettings';
import {
  setCheckInReminderTime,
  useReminderSettingsStore,
} from '../../store/reminderSettingsStore';
import { KIND_ICONS } from '../checkIns/kindIcons';
import { TIME_STEP_MINUTES, TimePicker } from '../checkIns/TimePicker';
import { Button, ListCard, ListRow, Sheet, Text } from '../ui';
import { ReminderSwitchRow } from './ReminderSwitchRow';

interface CheckInReminderCardProps {
  kind: CheckInKind;
  windows: CheckInWindows;
}

/** One check-in reminder's switch and time. A picked time applies at once. */
export function CheckInReminderCard({ kind, windows }: CheckInReminderCardProps): ReactElement {
  const { t } = useTranslation();
  const settings = useReminderSettingsStore();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const window = getWindow(windows, kind);
  const dayMinute = getCheckInReminderMinute(settings, windows, kind);
  const closeSheet = (): void => setIsPickingTime(false);

  const footer = (
    <>
      <Button label={t('common.actions.done')} onPress={closeSheet} />
      <Button
        variant="text"
        label={t('reminders.useDefaultTime')}
        disabled={settings.checkInTimes[kind] === null}
        onPress={() => setCheckInReminderTime(kind, null)}
      />
    </>
  );
  return (
    <>
      <ListCard>
        <ReminderSwitchRow kind={kind} icon={`${KIND_ICONS[kind]}-outline`} />
        {settings.isEnabled[kind] && (
          <ListRow
            icon="time-outline"
            title={t('reminders.time')}
            value={toClockTime(dayMinute)}
            onPress={() => setIsPickingTime(true)}
          />
        )}
      </ListCard>
      <Sheet
        isVisible={isPickingTime}
        title={t(`reminders.kinds.${kind}`)}
        footer={footer}
        onClose={closeSheet}
      >
        <Text variant="metricLarge" align="center" aria-live="polite">
          {toClockTime(dayMinute)}
        </Text>
        <TimePicker
          value={dayMinute}
          min={toDayMinute(kind, window.start)}
          max={toDayMinute(kind, window.end) - TIME_STEP_MINUTES}
          onChange={(minute) => setCheckInReminderTime(kind, toClockTime(minute))}
        />
      </Sheet>
    </>
  );
}
