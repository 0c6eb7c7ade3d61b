import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RangeStatistics } from '../../domain/statistics/rangeStatistics';
import { createTodoSlices } from '../../domain/statistics/todoSlices';
import {
  formatPercent,
  useStatisticsFormatters,
} from '../../hooks/statistics/useStatisticsFormatters';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { sliceColors } from '../../styles/sliceColors';
import { spacing } from '../../styles/tokens';
import { Button, Column, ListCard, ProgressBar, Row, SectionHeader, Text } from '../ui';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 50;

export function TodoBreakdown({ statistics }: { statistics: RangeStatistics }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { formatSliceTitle } = useStatisticsFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const slices = createTodoSlices(statistics.todoTotals);
  const hiddenCount = slices.length - rowCount;
  return (
    <>
      <SectionHeader title={t('statistics.byTodo')} />
      <ListCard testID="todo-breakdown">
        {slices.slice(0, rowCount).map((slice) => {
          const fraction = slice.seconds / statistics.totalSeconds;
          return (
            <Column key={slice.key} accessible gap="sm" style={styles.row}>
              <Row gap="md">
                <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
                  {formatSliceTitle(slice)}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {formatDuration(slice.seconds)} · {formatPercent(fraction)}
                </Text>
              </Row>
              <ProgressBar progress={Math.max(0.02, fraction)} color={sliceColors[slice.color]} />
            </Column>
          );
        })}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('statistics.showMore', { count: Math.min(hiddenCount, ROW_COUNT_STEP) })}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, title: { flex: 1 } });
