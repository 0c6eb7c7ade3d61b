import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '../../domain/statistics/dateRange';
import {
  CHART_TYPES,
  type ChartType,
  type RangeStatistics,
} from '../../domain/statistics/rangeStatistics';
import { spacing } from '../../styles/tokens';
import { Card, SegmentedControl } from '../ui';
import { EmptyRange } from './EmptyRange';
import { PagedBarChart } from './PagedBarChart';
import { RangeNavigator } from './RangeNavigator';
import { RangeSummary } from './RangeSummary';
import { TodoPieChart } from './TodoPieChart';
import { TrendChart } from './TrendChart';

interface ChartCardProps {
  statistics: RangeStatistics;
  chartType: ChartType;
  onRangeChange: (range: DateRange) => void;
  onChartTypeChange: (chartType: ChartType) => void;
}

const CHARTS = { pie: TodoPieChart, bar: PagedBarChart, line: TrendChart };
const CHART_HEIGHT = 184;

export const ChartCard = memo(function ChartCard({
  statistics,
  chartType,
  onRangeChange,
  onChartTypeChange,
}: ChartCardProps): ReactElement {
  const Chart = CHARTS[chartType];
  return (
    <Card testID="chart-card" hasPadding={false} style={styles.card}>
      <RangeNavigator range={statistics.range} onChange={onRangeChange} />
      {statistics.totalSeconds === 0 ? (
        <View style={styles.inset}>
          <EmptyRange interval={statistics.range} />
        </View>
      ) : (
        <>
          <View style={[styles.inset, styles.summary]}>
            <RangeSummary statistics={statistics} />
          </View>
          <Chart statistics={statistics} height={CHART_HEIGHT} />
          <ChartTypePicker value={chartType} onChange={onChartTypeChange} />
        </>
      )}
    </Card>
  );
});

interface ChartTypePickerProps {
  value: ChartType;
  onChange: (chartType: ChartType) => void;
}

const ChartTypePicker = memo(function ChartTypePicker(props: ChartTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const options = CHART_TYPES.map((value) => ({
    value,
    label: t(`statistics.chartTypes.${value}`),
  }));
  return (
    <View style={styles.inset}>
      <SegmentedControl options={options} {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
  summary: { paddingBottom: spacing.md },
});
