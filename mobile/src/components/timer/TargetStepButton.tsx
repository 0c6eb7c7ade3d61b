import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimerPreset } from '../../domain/focus/presets';
import { stepTarget } from '../../domain/timer/presetTarget';
import { playHaptic } from '../../services/device/haptics';
import { IconButton } from '../ui';

export interface PresetFieldProps {
  preset: TimerPreset;
  onChange: (preset: TimerPreset) => void;
}

/** Renders nothing for a count-up, which has no target. */
export function TargetStepButton({
  preset,
  direction,
  onChange,
}: PresetFieldProps & { direction: 1 | -1 }): ReactElement | null {
  const { t } = useTranslation();
  if (preset.timingMode === 'countup') return null;
  const nextPreset = stepTarget(preset, direction);
  return (
    <IconButton
      icon={direction === 1 ? 'add' : 'remove'}
      label={t(direction === 1 ? 'common.actions.increase' : 'common.actions.decrease', {
        label: t(`timer.target.${preset.timingMode}`),
      })}
      disabled={!nextPreset}
      onPress={() => {
        playHaptic('selection');
        onChange(nextPreset ?? preset);
      }}
    />
  );
}
