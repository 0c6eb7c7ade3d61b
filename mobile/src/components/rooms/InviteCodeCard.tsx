import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomState } from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../store/toastStore';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Button, Column, Row, Text } from '../ui';

export function InviteCodeCard({ room: { title, code } }: { room: RoomState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareSheet } = useServices();
  const shareInvitation = (): void =>
    void shareSheet.shareMessage(t('rooms.invite.message', { title, code })).catch(showErrorToast);

  return (
    <Row gap="md" style={styles.card}>
      <Column fill>
        <Text variant="label" color="textSecondary">
          {t('rooms.code.label')}
        </Text>
        <Text selectable variant="heading" style={styles.code}>
          {code}
        </Text>
      </Column>
      <Button
        size="small"
        icon="share-outline"
        label={t('rooms.invite.action')}
        onPress={shareInvitation}
      />
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: palette.surfaceVariant,
  },
  code: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
}));
