import { useTranslation } from 'react-i18next';

import type { TimerPreset } from '../../domain/focus/presets';

/** Returns texts such as `2 Pomodoros` and `Top student`. */
export function usePresetLabels(preset: TimerPreset): { timing: string; studyMode: string } {
  const { t } = useTranslation();
  const timingLabels = {
    pomodoro: t('coStudy.preset.pomodoro', { count: preset.pomodoroTarget }),
    countdown: t('coStudy.preset.countdown', { minutes: preset.targetMinutes }),
    countup: t('timer.timingModes.countup'),
  };
  return {
    timing: timingLabels[preset.timingMode],
    studyMode: t(`timer.studyModes.${preset.studyMode}`),
  };
}
