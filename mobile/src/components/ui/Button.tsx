import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorToken } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  content: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const variants = {
  primary: { content: 'textInverse', fill: 'text' },
  secondary: { content: 'text', fill: 'surface', border: 'outline' },
  tonal: { content: 'accent', fill: 'accentContainer' },
  danger: { content: 'textInverse', fill: 'error' },
  text: { content: 'accent' },
  dangerText: { content: 'error' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill, border }: ButtonColors = variants[variant];
  const iconSize = size === 'small' ? 16 : 19;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          fill ? { backgroundColor: palette[fill] } : styles.unfilled,
          border && { borderWidth: 1, borderColor: palette[border] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={palette[content]} />}
        {!isLoading && icon && <Icon name={icon} size={iconSize} color={content} />}
        <Text
          variant={size === 'small' ? 'captionStrong' : 'button'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.screen, gap: spacing.sm },
  small: { minHeight: sizes.chip, paddingHorizontal: 14, gap: 6 },
  unfilled: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
