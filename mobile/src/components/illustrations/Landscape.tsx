import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { landscapePalettes, type LandscapePaletteName } from '../../styles/illustrationPalette';

interface LandscapeProps {
  palette: LandscapePaletteName;
}

/** From the farthest to the nearest, in a 100 × 100 box that is stretched over the parent. */
const RIDGE_PATHS = [
  'M0 55C7 55 11 50 18 50.5S31 58 42 57S56 52.5 64 53S76 47 85 46.5S95 51 100 52V100H0Z',
  'M0 66C8 67 13 62.5 23 62S36 59 45 60.5S61 68 73 67S90 61 100 62.5V100H0Z',
  'M0 72C9 69.5 17 71 27 74.5S45 79 56 76.5S73 72 83 73.5S95 77 100 76.5V100H0Z',
  'M0 88C11 90 19 85.5 31 85S50 90 63 89.5S86 82 100 84.5V100H0Z',
];

/** Each is `[x, y, radius]`, with x and y as percentages. */
const STARS = [
  [6, 30, 0.8],
  [14, 8, 1],
  [27, 22, 0.7],
  [38, 6, 0.8],
  [46, 29, 1],
  [53, 13, 1.4],
  [62, 25, 0.7],
  [70, 7, 1],
  [83, 16, 1.3],
  [91, 6, 0.7],
  [95, 28, 1],
] as const;

const SUN_CENTER = { cx: '74%', cy: '45%' };

/** A sky, a sun and four ridges that fill the parent, behind its other children. */
export const Landscape = memo(function Landscape({ palette }: LandscapeProps): ReactElement {
  const { sky, ridges, sun } = landscapePalettes[palette];
  const id = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" style={styles.layer}>
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={sky[0]} />
            <Stop offset={0.36} stopColor={sky[1]} />
            <Stop offset={0.57} stopColor={sky[2]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}sky)`} />
        {palette === 'night' &&
          STARS.map(([x, y, radius]) => (
            <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={sun} opacity={radius / 2} />
          ))}
        <Circle {...SUN_CENTER} r="19%" fill={sun} opacity={0.08} />
        <Circle {...SUN_CENTER} r="13%" fill={sun} opacity={0.18} />
        <Circle {...SUN_CENTER} r="7.5%" fill={sun} />
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={styles.layer}
      >
        {ridges.map((color, index) => (
          <Path key={color} d={RIDGE_PATHS[index]} fill={color} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
