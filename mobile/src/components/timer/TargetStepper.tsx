import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { POMODORO_SECONDS } from '../../domain/focus/presets';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { sizes } from '../../styles/tokens';
import { Column, Row, Text } from '../ui';
import { TargetMinutesButton } from './TargetMinutesButton';
import { TargetStepButton, type PresetFieldProps } from './TargetStepButton';

/** A form row for the preset's minutes or Pomodoros. Renders nothing for a count-up. */
export function TargetStepper({ preset, onChange }: PresetFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (preset.timingMode === 'countup') return null;
  const isPomodoro = preset.timingMode === 'pomodoro';
  const target = isPomodoro ? preset.pomodoroTarget : preset.targetMinutes;
  const duration = formatDuration(target * (isPomodoro ? POMODORO_SECONDS : 60));
  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="bodyStrong">{t(`timer.target.${preset.timingMode}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('timer.target.focusDuration', { duration })}
        </Text>
      </Column>
      <TargetStepButton preset={preset} direction={-1} onChange={onChange} />
      <TargetMinutesButton preset={preset} onChange={onChange}>
        <Text
          variant="section"
          color={isPomodoro ? 'text' : 'accent'}
          align="center"
          aria-live="polite"
          style={styles.value}
        >
          {target}
        </Text>
      </TargetMinutesButton>
      <TargetStepButton preset={preset} direction={1} onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: sizes.touchTarget, fontVariant: ['tabular-nums'] },
});
