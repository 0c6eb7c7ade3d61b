import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates/localDate';
import { getCalendarRange, type DateRange } from '../../domain/statistics/dateRange';
import { countLongestStreak, createHeatmapCells } from '../../domain/statistics/heatmap';
import type { DailySeconds } from '../../domain/statistics/rangeStatistics';
import { useCardWidth } from '../../hooks/statistics/useChartTheme';
import { useStatisticsFormatters } from '../../hooks/statistics/useStatisticsFormatters';
import { useDailySeconds } from '../../hooks/statistics/useStatisticsQueries';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Card, Column, QueryView, Row, SectionHeader, Skeleton, Text } from '../ui';
import { getLevelFills, HeatmapGrid } from './HeatmapGrid';

export const YearHeatmap = memo(function YearHeatmap({ year }: { year: string }): ReactElement {
  const { t } = useTranslation();
  const range = useMemo(() => getCalendarRange('year', `${year}-01-01`), [year]);
  const query = useDailySeconds(range);
  return (
    <>
      <SectionHeader title={t('statistics.heatmap.title', { year })} />
      <QueryView query={query} skeleton={<Skeleton height={320} />}>
        {(dailySeconds) => <HeatmapCard key={year} range={range} dailySeconds={dailySeconds} />}
      </QueryView>
    </>
  );
});

interface HeatmapCardProps {
  range: DateRange;
  dailySeconds: DailySeconds;
}

function HeatmapCard({ range, dailySeconds }: HeatmapCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = useCardWidth() - 2 * spacing.lg;
  const { formatDate } = useFormatters();
  const { describeBucket } = useStatisticsFormatters();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const cells = useMemo(() => createHeatmapCells(range, dailySeconds), [range, dailySeconds]);
  const studyDates = cells.filter(({ level }) => level > 0).map(({ localDate }) => localDate);
  const julyIndex = cells.findIndex(({ localDate }) => localDate.endsWith('-07-01'));
  const description = cells
    .filter(({ localDate }) => localDate.endsWith('-01'))
    .map(({ localDate }) =>
      t('statistics.heatmap.monthDays', {
        month: formatDate(localDate, 'monthYear'),
        count: studyDates.filter((date) => date.startsWith(localDate.slice(0, 7))).length,
      }),
    )
    .join('; ');
  const readout = selectedDate
    ? describeBucket({
        start: selectedDate,
        end: selectedDate,
        seconds: dailySeconds[selectedDate] ?? 0,
      })
    : t('statistics.heatmap.hint');

  return (
    <Card testID="year-heatmap" style={styles.card}>
      <Column>
        <Text variant="metric">
          {t('statistics.heatmap.studyDays', { count: studyDates.length })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('statistics.heatmap.longestStreak', { count: countLongestStreak(cells) })}
        </Text>
      </Column>
      <Column accessible role="img" aria-label={description} gap="sm">
        {[cells.slice(0, julyIndex), cells.slice(julyIndex)].map((halfYear, index) => (
          <HeatmapGrid
            key={index}
            cells={halfYear}
            width={width}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        ))}
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="small" color={selectedDate ? 'text' : 'textSecondary'} aria-live="polite">
          {readout}
        </Text>
        <Row aria-hidden gap="xs">
          {getLevelFills(palette).map(({ color, opacity }, level) => (
            <View key={level} style={[styles.swatch, { backgroundColor: color, opacity }]} />
          ))}
          <Text variant="small" color="textSecondary">
            {t('statistics.heatmap.topLevel')}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
