import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { useTimerNavigation } from '../../hooks/timer/useTimerNavigation';
import { useTimerNoise } from '../../hooks/timer/useTimerNoise';
import { useTimerNotifications } from '../../hooks/timer/useTimerNotifications';
import { useTimerPersistence } from '../../hooks/timer/useTimerPersistence';
import { useTimerTicks } from '../../hooks/timer/useTimerTicks';
import { useUnsavedSessions } from '../../hooks/timer/useUnsavedSessions';

/** Runs the signed-in account's timer, whichever screen is open. Mount it once. */
export function TimerHost(): ReactElement | null {
  const timer = useActiveTimer();
  useTimerPersistence(useCurrentUser().id);
  useTimerTicks();
  useTimerNoise();
  useTimerNotifications();
  useUnsavedSessions();
  useTimerNavigation();
  return timer && !timer.isPaused ? <KeepAwake /> : null;
}

function KeepAwake(): null {
  // Android rejects the deactivation when the activity has already been destroyed.
  useKeepAwake('timer', { suppressDeactivateWarnings: true });
  return null;
}
