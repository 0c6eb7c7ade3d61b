import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '../../services/device/haptics';
import { createStyles } from '../../styles/createStyles';
import { overlayColors } from '../../styles/palette';
import { durations, radius } from '../../styles/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: palette.inactive },
  checkedTrack: { backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: overlayColors.text },
}));
