import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoStudyRequest } from '../../hooks/coStudy/useCoStudyRequest';
import { usePresetLabels } from '../../hooks/coStudy/usePresetLabels';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import type { PendingInvitation } from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../store/toastStore';
import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/tokens';
import { Avatar, Button, Card, Column, IconButton, Row, Text } from '../ui';

interface InvitationCardProps {
  invitation: PendingInvitation;
  /** Adds a button that hides the card without answering. */
  onDismiss?: () => void;
}

export function InvitationCard({ invitation, onDismiss }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { realtimeClient } = useServices();
  const isConnected = useSocketId() !== null;
  const { coStudyId, inviter, preset } = invitation;
  const labels = usePresetLabels(preset);
  const join = useCoStudyRequest('costudy:join', {
    onSuccess: () => navigation.navigate('CoStudyLobby', { coStudyId }),
    onError: showErrorToast,
  });
  const decline = useMutation({
    mutationFn: () => realtimeClient.request('costudy:decline', { coStudyId }),
    onError: showErrorToast,
  });
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar user={inviter} />
        <Column fill>
          <Text variant="bodyStrong">
            {t('coStudy.invitation.title', { name: inviter.nickname })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {labels.timing} · {labels.studyMode}
          </Text>
        </Column>
        {onDismiss && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('coStudy.invitation.later')}
            style={styles.dismiss}
            onPress={onDismiss}
          />
        )}
      </Row>
      <Row gap="sm">
        <Button
          variant="secondary"
          size="small"
          label={t('coStudy.invitation.decline')}
          disabled={!isConnected}
          isLoading={decline.isPending}
          style={styles.action}
          onPress={() => decline.mutate()}
        />
        <Button
          size="small"
          label={t('coStudy.join.action')}
          disabled={!isConnected}
          isLoading={join.isPending}
          style={styles.action}
          onPress={() => join.mutate({ coStudyId })}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md, borderColor: palette.accent },
  action: { flex: 1 },
  dismiss: { marginHorizontal: -spacing.sm },
}));
