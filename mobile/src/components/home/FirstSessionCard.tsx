import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasSessions } from '../../hooks/home/useHasSessions';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { createStyles } from '../../styles/createStyles';
import { FocusTree } from '../illustrations/FocusTree';
import { Button, Card, Column, Row, Text } from '../ui';

/** Leads a new learner to a first session, and is gone once one has started. */
export function FirstSessionCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const hasSessions = useHasSessions();
  const isHistoryDownloading = useIsHistoryDownloading();
  const activeTimer = useActiveTimer();
  if (hasSessions !== false || isHistoryDownloading || activeTimer) return null;
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column fill gap="xs" align="flex-start">
          <Text role="heading" variant="section">
            {t('home.firstSession.title')}
          </Text>
          <Text variant="caption">{t('home.firstSession.message')}</Text>
          <Button
            size="small"
            icon="play"
            label={t('home.firstSession.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Focus', params: {} })}
          />
        </Column>
        <FocusTree size={96} fruitCount={2} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { backgroundColor: palette.successContainer, borderColor: palette.successContainer },
}));
