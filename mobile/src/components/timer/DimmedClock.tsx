import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTimerClock } from '../../hooks/timer/useTimerClock';
import { createStyles } from '../../styles/createStyles';
import { durations, spacing } from '../../styles/tokens';
import { Text } from '../ui';
import { ClockText } from './ClockText';

/** Covers the running timer, so that the first touch only brings it back. */
export function DimmedClock({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const display = useTimerClock();
  return (
    <Animated.View entering={FadeIn.duration(durations.medium)} style={styles.layer}>
      <Pressable
        role="button"
        aria-label={t('timer.running.undim')}
        style={styles.content}
        onPress={onPress}
      >
        <ClockText seconds={display?.displaySeconds ?? 0} fontSize={72} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('timer.running.undim')}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  layer: { position: 'absolute', inset: 0, backgroundColor: palette.background },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    opacity: 0.8,
  },
}));
