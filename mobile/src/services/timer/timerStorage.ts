import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { timerSchema } from '../../domain/timer/timer';
import { LIFECYCLE_STATES } from '../../domain/timer/trackedTimer';

const RECORD_VERSION = 1;

const recordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  snapshot: z
    .object({ timer: timerSchema, lifecycleState: z.enum(LIFECYCLE_STATES), wallTime: z.number() })
    .nullable(),
  unsavedTimers: z.array(timerSchema),
});

export type TimerRecord = Omit<z.infer<typeof recordSchema>, 'version'>;

function getStorageKey(userId: string): string {
  return `timer:${userId}`;
}

/** Returns null if there is no record or it is unreadable, which must not block new sessions. */
export async function loadTimerRecord(userId: string): Promise<TimerRecord | null> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(userId));
    return json === null ? null : recordSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function deleteTimerRecord(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

export function saveTimerRecord(userId: string, record: TimerRecord): Promise<void> {
  if (!record.snapshot && record.unsavedTimers.length === 0) return deleteTimerRecord(userId);
  const json = JSON.stringify({ version: RECORD_VERSION, ...record });
  return AsyncStorage.setItem(getStorageKey(userId), json);
}
