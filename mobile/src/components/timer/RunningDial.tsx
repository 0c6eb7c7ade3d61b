import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { useTimerClock } from '../../hooks/timer/useTimerClock';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { FocusTree } from '../illustrations/FocusTree';
import { Column, Text } from '../ui';
import { ClockText } from './ClockText';
import { PomodoroProgress } from './PomodoroProgress';
import { TimerRing } from './TimerRing';

const STATUS_COLORS = { focusing: 'accent', break: 'success', paused: 'warning' } as const;
/** The tree is drawn again this many times in a session, rather than on every tick. */
const GROWTH_STEP_COUNT = 200;
/** Shrinks the ring on short phones by about the height of the interruption banner. */
const INTERRUPTION_ALLOWANCE = 110;

function useDialCaption(timer: ActiveTimer): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const time = formatDate(timer.phaseEndAt, 'time');
  if (timer.status === 'paused') return t('timer.running.paused');
  if (timer.status === 'break') return t('timer.running.focusAt', { time });
  if (timer.preset.timingMode === 'countup') {
    return t('timer.running.startedAt', { time: formatDate(timer.startedAt, 'time') });
  }
  const isLastPhase = timer.phaseEndAt === timer.expectedEndAt;
  return t(isLastPhase ? 'timer.running.endsAt' : 'timer.running.breakAt', { time });
}

/** The ring, tree and time: all that renders on a tick. */
export function RunningDial({ timer }: { timer: ActiveTimer }): ReactElement | null {
  const display = useTimerClock();
  const caption = useDialCaption(timer);
  const { width, height } = useWindowDimensions();
  if (!display) return null;
  const availableHeight = height - (timer.interruption ? INTERRUPTION_ALLOWANCE : 0);
  const size = Math.min(width - 80, availableHeight * 0.39, 340);

  return (
    <Column align="center" gap="screen">
      <TimerRing size={size} progress={display.phaseProgress} color={STATUS_COLORS[timer.status]}>
        <FocusTree
          size={size * 0.4}
          growth={Math.floor(display.treeGrowth * GROWTH_STEP_COUNT) / GROWTH_STEP_COUNT}
          fruitCount={timer.completedCount}
        />
        <ClockText role="timer" seconds={display.displaySeconds} fontSize={size * 0.195} />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={styles.caption}
        >
          {caption}
        </Text>
      </TimerRing>
      {timer.preset.timingMode === 'pomodoro' && (
        <PomodoroProgress
          target={timer.preset.pomodoroTarget}
          completed={timer.completedCount + (timer.phase === 'focus' ? display.phaseProgress : 0)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ caption: { marginBottom: '4%' } });
