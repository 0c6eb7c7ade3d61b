import { useTranslation } from 'react-i18next';

import type { ActiveTimer } from '../../domain/timer/activeTimer';

/** Returns the session's title, and its phase, such as "Pomodoro 2 of 4". */
export function useTimerLabels(timer: ActiveTimer): { title: string; phaseLabel: string } {
  const { t } = useTranslation();
  const { timingMode, pomodoroTarget } = timer.preset;
  const title = timer.todoTitle ?? t('timer.untitled');
  if (timer.phase === 'break') return { title, phaseLabel: t('timer.running.break') };
  if (timingMode !== 'pomodoro') return { title, phaseLabel: t(`timer.timingModes.${timingMode}`) };
  const position = { number: timer.completedCount + 1, total: pomodoroTarget };
  return { title, phaseLabel: t('timer.running.pomodoroNumber', position) };
}
