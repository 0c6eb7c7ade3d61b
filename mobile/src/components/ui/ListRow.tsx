import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'error' : 'text';
  const hasChevron = onPress && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && (
        <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.md,
  },
  icon: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: palette.surfaceVariant,
  },
  destructiveIcon: { backgroundColor: palette.errorContainer },
  value: { maxWidth: '42%' },
}));
