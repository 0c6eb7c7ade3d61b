import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActiveTimer } from '../../domain/timer/activeTimer';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { useTimerClock } from '../../hooks/timer/useTimerClock';
import { useTimerLabels } from '../../hooks/timer/useTimerLabels';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Column, DarkThemeScope, Icon, ProgressRing, Text, Touchable } from '../ui';
import { ClockText } from './ClockText';

/** The minimised timer above the tab bar. Renders nothing without a session. */
export function ActiveTimerBar(): ReactElement | null {
  const timer = useActiveTimer();
  if (!timer) return null;
  return (
    <DarkThemeScope>
      <TimerBar timer={timer} />
    </DarkThemeScope>
  );
}

function TimerBar({ timer }: { timer: ActiveTimer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, phaseLabel } = useTimerLabels(timer);
  return (
    <Touchable
      aria-label={t('timer.inProgress.open')}
      style={styles.bar}
      onPress={() => navigation.navigate('RunningTimer')}
    >
      <BarRing />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={timer.isPaused ? 'warning' : 'textSecondary'}
          numberOfLines={1}
        >
          {timer.isPaused ? t('timer.running.paused') : phaseLabel}
        </Text>
      </Column>
      <BarClock />
      <Icon name="chevron-up" size={18} color="textSecondary" />
    </Touchable>
  );
}

function BarRing(): ReactElement {
  return <ProgressRing size={32} strokeWidth={4} progress={useTimerClock()?.phaseProgress ?? 0} />;
}

function BarClock(): ReactElement {
  return <ClockText seconds={useTimerClock()?.displaySeconds ?? 0} fontSize={22} />;
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginVertical: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
