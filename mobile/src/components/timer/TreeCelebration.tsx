import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { TreeAppearance } from '../../domain/statistics/treeAppearance';
import { todoColors } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { durations, radius } from '../../styles/tokens';
import { FocusTree } from '../illustrations/FocusTree';

const PARTICLE_COLORS = Object.values(todoColors);
const PARTICLE_COUNT = 20;
const BURST_MS = 900;

interface TreeCelebrationProps {
  tree: TreeAppearance;
  hasConfetti: boolean;
}

/** The session's tree on a disc. With Reduce Motion, Reanimated skips to the final frame. */
export function TreeCelebration({ tree, hasConfetti }: TreeCelebrationProps): ReactElement {
  const palette = usePalette();
  const size = Math.min(220, useWindowDimensions().height * 0.25);
  const progress = useSharedValue(0);
  const treeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.6, 1.06, 1]) }],
  }));

  useEffect(() => {
    const burst = withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(durations.short, burst));
  }, [progress]);

  const backgroundColor = tree.isAbandoned ? palette.surfaceVariant : palette.successContainer;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {hasConfetti &&
        Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <Particle key={index} index={index} discRadius={size / 2} progress={progress} />
        ))}
      <Animated.View style={treeStyle}>
        <FocusTree size={size * 0.74} {...tree} />
      </Animated.View>
    </View>
  );
}

interface ParticleProps {
  index: number;
  discRadius: number;
  progress: SharedValue<number>;
}

/** Flies from behind the tree to a position beside or above the disc, and stays there. */
function Particle({ index, discRadius, progress }: ParticleProps): ReactElement {
  const angle = Math.PI * (0.84 + (1.32 * index) / (PARTICLE_COUNT - 1));
  const distance = discRadius * (1.08 + ((index * 3) % 7) * 0.035);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: Math.cos(angle) * distance * 1.1 * progress.get() },
      { translateY: Math.sin(angle) * distance * 0.96 * progress.get() },
      { rotate: `${index * 67 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return (
    <Animated.View
      style={[index % 3 === 0 ? styles.dot : styles.strip, { backgroundColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  dot: { position: 'absolute', width: 7, height: 7, borderRadius: radius.full },
  strip: { position: 'absolute', width: 11, height: 5, borderRadius: 2 },
});
