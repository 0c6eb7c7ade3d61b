import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TreeSummary } from '../../domain/statistics/treeSummary';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { spacing } from '../../styles/tokens';
import { MAX_ISLAND_TREE_COUNT } from '../illustrations/islandLayers';
import { Column, Row, Text } from '../ui';

const FIGURE_NAMES = ['grownCount', 'fruitCount', 'abandonedCount'] as const;

export function TreeFigures({ summary }: { summary: TreeSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (summary.trees.length === 0) {
    return (
      <Column gap="xs" style={styles.container}>
        <Text role="heading" variant="heading" align="center">
          {t('focusTreeHistory.empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('focusTreeHistory.empty.message')}
        </Text>
      </Column>
    );
  }
  return (
    <Column gap="md" style={styles.container}>
      <Row>
        {FIGURE_NAMES.map((name) => (
          <Column key={name} accessible fill align="center">
            <Text variant="metric">{summary[name]}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`focusTreeHistory.figures.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {t('focusTreeHistory.focusTime', { duration: formatDuration(summary.creditedSeconds) })}
        {summary.trees.length > MAX_ISLAND_TREE_COUNT &&
          `\n${t('focusTreeHistory.truncated', { count: MAX_ISLAND_TREE_COUNT })}`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.lg } });
