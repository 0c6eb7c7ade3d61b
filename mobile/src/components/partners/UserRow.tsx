import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../services/api/generated';
import { sizes, spacing } from '../../styles/tokens';
import { Avatar, Column, Row, Text, Touchable } from '../ui';

interface UserRowProps {
  user: UserSummary;
  /** The line under the nickname. */
  detail?: ReactNode;
  /** A control or tag at the end of the row, outside the pressable part. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function UserRow({ user, detail, trailing, onPress }: UserRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="sm">
      <Container style={styles.user} onPress={onPress}>
        <Avatar user={user} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {user.nickname}
          </Text>
          {typeof detail === 'string' ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : (
            detail
          )}
        </Column>
      </Container>
      {trailing && <View>{trailing}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  user: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
