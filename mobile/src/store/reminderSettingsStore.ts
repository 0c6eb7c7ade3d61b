import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CheckInKind, ClockTime } from '../domain/checkIns/windows';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderKind,
  type ReminderSettings,
} from '../domain/reminders/reminderSettings';

/** Settings of this device, as notifications are. */
export const useReminderSettingsStore = create<ReminderSettings>()(
  persist(() => DEFAULT_REMINDER_SETTINGS, {
    name: 'reminderSettings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setReminderEnabled(kind: ReminderKind, value: boolean): void {
  useReminderSettingsStore.setState(({ isEnabled }) => ({
    isEnabled: { ...isEnabled, [kind]: value },
  }));
}

export function setCheckInReminderTime(kind: CheckInKind, time: ClockTime | null): void {
  useReminderSettingsStore.setState(({ checkInTimes }) => ({
    checkInTimes: { ...checkInTimes, [kind]: time },
  }));
}
