import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Line, Rect } from 'react-native-svg';

import type { Axis, Bucket } from '../../domain/statistics/series';
import { useBucketSelection } from '../../hooks/statistics/useBucketSelection';
import { useCardWidth, useChartTheme } from '../../hooks/statistics/useChartTheme';
import { useStatisticsFormatters } from '../../hooks/statistics/useStatisticsFormatters';
import { usePalette } from '../../styles/theme';
import { ChartReadout, getReadoutPosition } from './ChartReadout';

interface BucketBarChartProps {
  title: string;
  buckets: Bucket[];
  axis: Axis;
  height: number;
}

const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;

/** Up to 31 bars across a card. The tallest is selected until another is tapped. */
export const BucketBarChart = memo(function BucketBarChart({
  title,
  buckets,
  axis,
  height,
}: BucketBarChartProps): ReactElement {
  const palette = usePalette();
  const theme = useChartTheme();
  const width = useCardWidth();
  const formatters = useStatisticsFormatters();
  const [selectedIndex, selectIndex] = useBucketSelection(buckets);
  const data = buckets.map(({ seconds }, index) => ({ index, value: seconds / axis.unitSeconds }));
  const selectedBucket = buckets[selectedIndex];
  const tickLabels = buckets.map((bucket) => formatters.formatTick(bucket, buckets.length));

  function renderBar({ bar }: BarChartRenderBarProps): ReactElement {
    const isSelected = bar.dataIndex === selectedIndex;
    const centerX = bar.x + bar.width / 2;
    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    const restingColor = bar.value > 0 ? palette.accentMuted : palette.outline;
    return (
      <>
        {isSelected && <Line x1={centerX} x2={centerX} y1={0} y2={bar.y} stroke={palette.text} />}
        <Rect
          testID={bar.value > 0 ? 'chart-bar' : undefined}
          x={centerX - barWidth / 2}
          y={bar.baselineY - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(8, barWidth / 2, barHeight / 2)}
          fill={isSelected ? palette.accent : restingColor}
        />
      </>
    );
  }

  return (
    <View style={{ width }}>
      {selectedBucket && (
        <ChartReadout
          text={formatters.describeBucket(selectedBucket)}
          position={getReadoutPosition(selectedIndex, buckets.length)}
        />
      )}
      <BarChart
        data={data}
        xKey="index"
        yKey="value"
        width={width}
        height={height}
        theme={theme}
        yDomain={[0, axis.max]}
        yTickCount={3}
        barWidthRatio={0.76}
        selectionAnimation={false}
        labelStrategy={buckets.length === 7 ? 'show' : 'auto'}
        interaction={{
          deselectOnOutsidePress: false,
          onSelect: ({ dataIndex }) => selectIndex(dataIndex),
        }}
        renderBar={renderBar}
        formatXLabel={(_, index) => tickLabels[index] ?? ''}
        formatYLabel={(value) => formatters.formatAxisValue(value, axis)}
        accessibilityLabel={formatters.describeBuckets(title, buckets)}
      />
    </View>
  );
});
