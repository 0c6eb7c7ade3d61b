import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildJoinLink, formatJoinCode } from '../../domain/coStudy/joinCode';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../store/toastStore';
import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/tokens';
import { Button, Card, Row, Text } from '../ui';

export function JoinCodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareSheet } = useServices();

  function copyCode(): void {
    Clipboard.setStringAsync(code).then(() => showToast(t('coStudy.lobby.copied')), showErrorToast);
  }

  function shareLink(): void {
    shareSheet
      .shareMessage(t('coStudy.lobby.shareMessage', { code, link: buildJoinLink(code) }))
      .catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="accent">
        {t('coStudy.lobby.code')}
      </Text>
      <Text testID="join-code" variant="metricLarge" style={styles.code}>
        {formatJoinCode(code)}
      </Text>
      <Row wrap gap="sm" justify="center">
        <Button
          variant="secondary"
          size="small"
          icon="copy-outline"
          label={t('coStudy.lobby.copy')}
          onPress={copyCode}
        />
        <Button
          variant="secondary"
          size="small"
          icon="share-outline"
          label={t('coStudy.lobby.share')}
          onPress={shareLink}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    borderColor: palette.accentContainer,
    backgroundColor: palette.accentContainer,
  },
  code: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
}));
