import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface ProgressProps {
  /** From 0 to 1. The figure beside the graphic is its text equivalent. */
  progress: number;
  color?: string;
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  color,
  size,
  strokeWidth = 8,
  children,
}: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.ringGraphic}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.surfaceVariant} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={color ?? palette.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({ progress, color }: ProgressProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.surfaceVariant }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(progress, 1) * 100}%`, backgroundColor: color ?? palette.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringGraphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 6, borderRadius: radius.full },
});
