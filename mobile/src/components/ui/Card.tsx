import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: () => void;
  hasPadding?: boolean;
}

export function Card({ onPress, hasPadding = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, hasPadding && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  list: { paddingHorizontal: spacing.lg },
}));
