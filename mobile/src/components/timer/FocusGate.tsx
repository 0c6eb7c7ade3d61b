import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { Screen, TabHeader } from '../ui';
import { TimerInProgress } from './TimerInProgress';

/** Renders a whole screen, `children`, except during a top-student focus phase. */
export function FocusGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const timer = useActiveTimer();
  if (timer?.preset.studyMode !== 'top' || timer.phase !== 'focus') return children;
  return (
    <Screen header={<TabHeader title={t('common.tabs.Notes')} />}>
      <TimerInProgress title={t('timer.gate.title')} message={t('timer.gate.message')} />
    </Screen>
  );
}
