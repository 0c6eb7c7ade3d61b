import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { durations } from '../../styles/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 11;

interface TimerRingProps {
  size: number;
  /** From 0 to 1. Each change is animated on the UI thread. */
  progress: number;
  color?: ColorToken;
  children: ReactNode;
}

export function TimerRing({
  size,
  progress,
  color = 'accent',
  children,
}: TimerRingProps): ReactElement {
  const palette = usePalette();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  // A dash of zero length would hide the round cap that marks the start.
  const dashOffset = circumference * (1 - Math.max(progress, 0.001));
  const animatedOffset = useDerivedValue(() =>
    withTiming(dashOffset, { duration: durations.medium }),
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: animatedOffset.get() }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.surfaceVariant} />
          <AnimatedCircle
            {...circle}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
