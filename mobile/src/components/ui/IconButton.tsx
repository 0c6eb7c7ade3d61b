import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { overlayColors } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { radius, sizes } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `overlay` is for use over a picture or video. */
  variant?: 'outline' | 'filled' | 'tonal' | 'plain' | 'overlay';
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { tint, ...surface } = {
    outline: {
      tint: palette.text,
      backgroundColor: palette.surface,
      borderColor: palette.outline,
      borderWidth: 1,
    },
    filled: { tint: palette.textInverse, backgroundColor: palette.text },
    tonal: { tint: palette.accent, backgroundColor: palette.accentContainer },
    plain: { tint: palette.textSecondary },
    overlay: { tint: overlayColors.text, backgroundColor: overlayColors.scrim },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, surface, { width: size, height: size }, style]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} tint={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
