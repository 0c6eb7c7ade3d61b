import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { POMODORO_SECONDS } from '../../domain/focus/presets';
import { sizes, spacing } from '../../styles/tokens';
import { Row, Text } from '../ui';
import { ClockText } from './ClockText';
import { TargetMinutesButton } from './TargetMinutesButton';
import { TargetStepButton, type PresetFieldProps } from './TargetStepButton';
import { TimerRing } from './TimerRing';

const HORIZONTAL_RESERVE = 2 * (spacing.screen + sizes.touchTarget + spacing.lg);

/** The ring before a session starts, between the buttons that change its target. */
export function PresetDial({ preset, onChange }: PresetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - HORIZONTAL_RESERVE, height * 0.26, 260);
  const { seconds, caption } = {
    countdown: { seconds: preset.targetMinutes * 60, caption: t('timer.focus.tapToChange') },
    countup: { seconds: 0, caption: t('timer.focus.noTarget') },
    pomodoro: {
      seconds: POMODORO_SECONDS,
      caption: t('timer.pomodoroCount', { count: preset.pomodoroTarget }),
    },
  }[preset.timingMode];
  const isCountup = preset.timingMode === 'countup';

  return (
    <Row justify={isCountup ? 'center' : 'space-between'} style={styles.dial}>
      <TargetStepButton preset={preset} direction={-1} onChange={onChange} />
      <TimerRing size={size} progress={isCountup ? 0 : 1}>
        <TargetMinutesButton preset={preset} onChange={onChange}>
          <ClockText seconds={seconds} fontSize={size * 0.24} />
          <Text
            variant="captionStrong"
            color="textSecondary"
            aria-live="polite"
            maxFontSizeMultiplier={1.2}
          >
            {caption}
          </Text>
        </TargetMinutesButton>
      </TimerRing>
      <TargetStepButton preset={preset} direction={1} onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({ dial: { flexGrow: 1, paddingVertical: spacing.xs } });
