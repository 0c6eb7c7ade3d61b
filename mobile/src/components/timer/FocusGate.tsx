import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { Screen, StackHeader, TabHeader } from '../ui';
import { TimerInProgress } from './TimerInProgress';

/** Renders a whole screen, `children`, except during a top-student focus phase. */
export function FocusGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const timer = useActiveTimer();
  const Header = useNavigationState(({ type }) => type) === 'tab' ? TabHeader : StackHeader;
  if (timer?.preset.studyMode !== 'top' || timer.phase !== 'focus') return children;
  return (
    <Screen header={<Header title={t('common.tabs.Notes')} />}>
      <TimerInProgress title={t('timer.gate.title')} message={t('timer.gate.message')} />
    </Screen>
  );
}
