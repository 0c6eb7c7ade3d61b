import { useTranslation } from 'react-i18next';

import type { CardContent, PieBody, SeriesBody } from '../../domain/shareCard/cardContent';
import type { ChartType, RangeStatistics } from '../../domain/statistics/rangeStatistics';
import {
  createAxis,
  createTrendBuckets,
  getBucketSize,
  isUpcoming,
} from '../../domain/statistics/series';
import { createPieSlices } from '../../domain/statistics/todoSlices';
import { sliceColors } from '../../styles/sliceColors';
import { formatPercent, useStatisticsFormatters } from '../statistics/useStatisticsFormatters';
import { useFormatters } from '../ui/useFormatters';
import { useToday } from '../ui/useToday';

export function useChartCardContent(
  statistics: RangeStatistics,
  chartType: ChartType,
  nickname: string,
): CardContent {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDuration } = useFormatters();
  const { formatRange, formatTick, formatAxisValue, formatSliceTitle } = useStatisticsFormatters();

  function createPieBody(): PieBody {
    const slices = createPieSlices(statistics.todoTotals).map((slice) => {
      const fraction = slice.seconds / statistics.totalSeconds;
      return {
        label: formatSliceTitle(slice),
        valueLabel: formatPercent(fraction),
        fraction,
        color: sliceColors[slice.color],
      };
    });
    return { kind: 'pie', slices };
  }

  /** A card cannot scroll, so its bars group long ranges by week, as the trend line does. */
  function createSeriesBody(kind: SeriesBody['kind']): SeriesBody {
    const buckets = createTrendBuckets(statistics);
    const axis = createAxis(buckets);
    return {
      kind,
      title: t(`statistics.seriesTitles.${getBucketSize(buckets)}`),
      axisLabels: [formatAxisValue(axis.max / 2, axis), formatAxisValue(axis.max, axis)],
      points: buckets.map((bucket) => {
        const value = bucket.seconds / axis.unitSeconds;
        return {
          label: formatTick(bucket, buckets.length),
          valueLabel: formatAxisValue(value, axis),
          height: kind === 'line' && isUpcoming(bucket, today) ? null : value / axis.max,
        };
      }),
    };
  }

  const { range, totalSeconds, pomodoroCount } = statistics;
  return {
    eyebrow: formatRange(range),
    headline: formatDuration(totalSeconds),
    body: chartType === 'pie' ? createPieBody() : createSeriesBody(chartType),
    footer:
      pomodoroCount > 0
        ? `${nickname} · ${t('statistics.pomodoros', { count: pomodoroCount })}`
        : nickname,
  };
}
