import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import type { RangeStatistics } from '../../domain/statistics/rangeStatistics';
import {
  createAxis,
  createTrendBuckets,
  getBucketSize,
  isUpcoming,
} from '../../domain/statistics/series';
import { useBucketSelection } from '../../hooks/statistics/useBucketSelection';
import { useCardWidth, useChartTheme } from '../../hooks/statistics/useChartTheme';
import { useStatisticsFormatters } from '../../hooks/statistics/useStatisticsFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { usePalette } from '../../styles/theme';
import { ChartReadout, getReadoutPosition } from './ChartReadout';

interface TrendChartProps {
  statistics: RangeStatistics;
  height: number;
}

const MAX_DOT_COUNT = 14;

export function TrendChart({ statistics, height }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useChartTheme();
  const width = useCardWidth();
  const today = useToday();
  const formatters = useStatisticsFormatters();
  const buckets = useMemo(() => createTrendBuckets(statistics), [statistics]);
  const [selectedIndex, selectIndex] = useBucketSelection(buckets);
  const selectedBucket = buckets[selectedIndex];
  const axis = createAxis(buckets);
  const data = buckets.map((bucket, index) => ({
    index,
    value: isUpcoming(bucket, today) ? null : bucket.seconds / axis.unitSeconds,
  }));
  const tickLabels = buckets.map((bucket) => formatters.formatTick(bucket, buckets.length));
  const title = t(`statistics.seriesTitles.${getBucketSize(buckets)}`);

  return (
    <View>
      {selectedBucket && (
        <ChartReadout
          text={formatters.describeBucket(selectedBucket)}
          position={getReadoutPosition(selectedIndex, buckets.length)}
        />
      )}
      <LineChart
        data={data}
        xKey="index"
        yKey="value"
        width={width}
        height={height}
        theme={theme}
        yDomain={[0, axis.max]}
        curve="monotone"
        area
        showDots={buckets.length <= MAX_DOT_COUNT}
        showHorizontalGridLines
        labelStrategy="skip"
        axisLabelAnimation={false}
        selectedIndex={selectedIndex}
        activeDot={{ radius: 5, fill: palette.accent, stroke: palette.surface, strokeWidth: 2 }}
        crosshair={{ color: palette.text, opacity: 1, strokeWidth: 1 }}
        tooltip={false}
        interaction={{
          mode: 'tap',
          deselectOnOutsidePress: false,
          onSelect: ({ index }) => selectIndex(index),
        }}
        formatXLabel={(index) => tickLabels[Number(index)] ?? ''}
        formatYLabel={(value) => formatters.formatAxisValue(value, axis)}
        accessibilityLabel={formatters.describeBuckets(title, buckets)}
      />
    </View>
  );
}
