import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';

import type { RangeStatistics } from '../../domain/statistics/rangeStatistics';
import { createPieSlices } from '../../domain/statistics/todoSlices';
import { useCardWidth, useChartTheme } from '../../hooks/statistics/useChartTheme';
import {
  formatPercent,
  useStatisticsFormatters,
} from '../../hooks/statistics/useStatisticsFormatters';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { sliceColors } from '../../styles/sliceColors';
import { usePalette } from '../../styles/theme';
import { Text } from '../ui';
import { ChartReadout } from './ChartReadout';

interface TodoPieChartProps {
  statistics: RangeStatistics;
  height: number;
}

/** The list of to-dos below the chart is its legend. */
export function TodoPieChart({ statistics, height }: TodoPieChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useChartTheme();
  const width = useCardWidth();
  const { formatDuration } = useFormatters();
  const { formatSliceTitle } = useStatisticsFormatters();
  const [tappedKey, setTappedKey] = useState<string>();
  const data = createPieSlices(statistics.todoTotals).map((slice) => ({
    key: slice.key,
    seconds: slice.seconds,
    color: sliceColors[slice.color],
    description: t('statistics.value', {
      label: formatSliceTitle(slice),
      duration: formatDuration(slice.seconds),
    }),
  }));
  const selectedIndex = Math.max(
    0,
    data.findIndex(({ key }) => key === tappedKey),
  );
  const selected = data[selectedIndex];

  return (
    <View>
      {selected && <ChartReadout text={selected.description} position={0.5} />}
      <DonutChart
        data={data}
        valueKey="seconds"
        labelKey="description"
        colorKey="color"
        width={width}
        height={height}
        theme={theme}
        legend={false}
        innerRadiusRatio={0.58}
        sliceSeparator={data.length > 1 && { color: palette.surface, width: 2 }}
        selectedIndex={selectedIndex}
        activeSlice={{ activeOffset: 0, activeScale: 1.08, inactiveOpacity: 1, strokeWidth: 0 }}
        selectionAnimation={false}
        interaction={{
          deselectOnOutsidePress: false,
          onSelect: ({ index }) => setTappedKey(data[index]?.key),
        }}
        centerLabel={
          <Text variant="heading">
            {formatPercent((selected?.seconds ?? 0) / statistics.totalSeconds)}
          </Text>
        }
        accessibilityLabel={[
          t('statistics.seriesTitles.todo'),
          ...data.map(({ description }) => description),
        ].join('; ')}
      />
    </View>
  );
}
