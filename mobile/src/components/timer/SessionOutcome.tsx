import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getTreeAppearance } from '../../domain/statistics/treeAppearance';
import type { Timer } from '../../domain/timer/timer';
import { isDiscarded, toSession } from '../../domain/timer/timerSession';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { spacing } from '../../styles/tokens';
import { Column, Text } from '../ui';
import { TreeCelebration } from './TreeCelebration';

const SEEDLING = { growth: 0, fruitCount: 0, isAbandoned: false };

/** The top of the Summary: the tree, how the session ended, and when it ran. */
export function SessionOutcome({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const session = toSession(timer);
  const isTooShort = session.state === 'completed' && isDiscarded(timer);
  const timeRange = t('timer.summary.timeRange', {
    start: formatDate(session.startedAt, 'time'),
    end: formatDate(session.endedAt, 'time'),
  });
  return (
    <Column gap="screen" justify="center" style={styles.outcome}>
      <TreeCelebration
        tree={isTooShort ? SEEDLING : getTreeAppearance(session)}
        hasConfetti={session.state === 'completed' && !isTooShort}
      />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {t(`timer.summary.titles.${isTooShort ? 'tooShort' : session.state}`)}
        </Text>
        {session.todoTitle && (
          <Text variant="bodyStrong" align="center" numberOfLines={2}>
            {session.todoTitle}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {timeRange}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, paddingTop: 40, paddingBottom: spacing.sm },
});
