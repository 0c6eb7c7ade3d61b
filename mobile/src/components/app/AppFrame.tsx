import type { ReactElement, ReactNode } from 'react';

import { useServerConnection } from '../../hooks/app/useServerConnection';
import { useAuthStore } from '../../store/authStore';
import { CoStudyHost } from '../coStudy/CoStudyHost';
import { PresenceHost } from '../presence/PresenceHost';
import { ReminderHost } from '../reminders/ReminderHost';
import { TimerHost } from '../timer/TimerHost';
import { OverlayHost, ToastHost } from '../ui';

/** Surrounds the screens with what outlives any one of them. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const isProfileComplete = useAuthStore((state) => state.user?.isProfileComplete);
  return (
    <>
      <OverlayHost>
        {children}
        {isProfileComplete && <SignedInHosts />}
      </OverlayHost>
      <ToastHost />
    </>
  );
}

function SignedInHosts(): ReactElement {
  useServerConnection();
  return (
    <>
      <TimerHost />
      <ReminderHost />
      <PresenceHost />
      <CoStudyHost />
    </>
  );
}
