import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePresences } from '../../hooks/presence/usePresences';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import { spacing } from '../../styles/tokens';
import { AvatarStack, Card, Icon, Row, Text } from '../ui';

/** Renders nothing while no partner is studying, or while the list cannot be kept current. */
export function StudyingNowSummary(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useSocketId() !== null;
  const users = usePresences().data?.items.map(({ user }) => user) ?? [];
  if (!isConnected || users.length === 0) return null;
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Partners', { tab: 'presence' })}>
      <Row gap="sm">
        <AvatarStack users={users} maxCount={3} />
        <Text variant="bodyStrong" style={styles.text}>
          {t('partners.presence.summary', { count: users.length })}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
