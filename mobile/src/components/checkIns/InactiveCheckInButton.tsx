import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { overlayColors } from '../../styles/palette';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Icon, Text, type IconName } from '../ui';

interface InactiveCheckInButtonProps {
  icon: IconName;
  label: string;
}

/** A disabled button whose label, unlike a faded `Button`'s, stays readable over a wallpaper. */
export function InactiveCheckInButton({ icon, label }: InactiveCheckInButtonProps): ReactElement {
  return (
    <Pressable role="button" disabled aria-label={label} style={styles.button}>
      <Icon name={icon} size={19} />
      <Text variant="button" align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: overlayColors.textSecondary,
  },
  label: { flexShrink: 1 },
});
