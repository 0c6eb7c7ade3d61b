import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useTodayCreditedSeconds } from '../../hooks/sessions/useTodayCreditedSeconds';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { usePalette } from '../../styles/theme';
import { Card, Column, Icon, ProgressBar, ProgressRing, Row, Text } from '../ui';

/** Below this width, in text-scaled points, the ring no longer fits beside three digits. */
const MIN_RING_WINDOW_WIDTH = 375;

export function FocusTodayCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const goal = useCurrentUser().dailyGoalMinutes;
  const seconds = useTodayCreditedSeconds();
  const isHistoryDownloading = useIsHistoryDownloading();
  const isLoading = seconds === undefined || (seconds === 0 && isHistoryDownloading);
  const minutes = Math.round((seconds ?? 0) / 60);
  const isGoalReached = minutes >= goal;
  const hasRing = width / fontScale >= MIN_RING_WINDOW_WIDTH;
  const progressProps = {
    progress: minutes / goal,
    color: isGoalReached ? palette.success : palette.accent,
  };
  return (
    <Card
      aria-label={isLoading ? t('home.focusToday') : t('home.focusSummary', { minutes, goal })}
      style={styles.card}
      onPress={() => navigation.navigate('Statistics')}
    >
      <Row style={styles.title}>
        <Icon name="timer-outline" size={16} color="textSecondary" />
        <Text variant="captionStrong" color="textSecondary" style={styles.titleText}>
          {t('home.focusToday')}
        </Text>
      </Row>
      <Row gap="xs">
        <Column fill>
          <Text variant="metric">
            {isLoading ? '–' : minutes}
            <Text variant="captionStrong" color="textSecondary" style={styles.unit}>
              {' '}
              {t('home.minutesUnit')}
            </Text>
          </Text>
          <Text variant="caption" color={isGoalReached ? 'success' : 'textSecondary'}>
            {isGoalReached ? t('home.goalReached') : t('home.goal', { minutes: goal })}
          </Text>
        </Column>
        {hasRing && <ProgressRing size={46} strokeWidth={7} {...progressProps} />}
      </Row>
      {!hasRing && <ProgressBar {...progressProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 8, justifyContent: 'space-between' },
  title: { gap: 6 },
  titleText: { flexShrink: 1 },
  unit: { letterSpacing: 0 },
});
