import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDays, getComparisonInterval, isInProgress } from '../../domain/statistics/dateRange';
import {
  getChangePercent,
  getDailyAverageSeconds,
  type RangeStatistics,
} from '../../domain/statistics/rangeStatistics';
import { useTotalSeconds } from '../../hooks/statistics/useStatisticsQueries';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { Column, Row, Tag, Text } from '../ui';
import { DurationFigure } from './DurationFigure';

interface RangeSummaryProps {
  statistics: RangeStatistics;
}

/** The total, its change from the previous period, the daily average and the Pomodoro count. */
export function RangeSummary({ statistics }: RangeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDuration } = useFormatters();
  const { range, totalSeconds, pomodoroCount } = statistics;
  const details = [t('statistics.pomodoros', { count: pomodoroCount })];
  if (countDays(range) > 1) {
    const duration = formatDuration(getDailyAverageSeconds(statistics, today));
    details.unshift(t('statistics.dailyAverage', { duration }));
  }
  return (
    <Column>
      <Row justify="space-between" wrap>
        <DurationFigure seconds={totalSeconds} />
        <ChangeTag statistics={statistics} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.join(' · ')}
      </Text>
    </Column>
  );
}

/** Reads the previous period itself, so that the chart does not wait for it. */
function ChangeTag({
  statistics: { range, totalSeconds },
}: RangeSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: previousSeconds = 0 } = useTotalSeconds(getComparisonInterval(range, today));
  const percent = getChangePercent(totalSeconds, previousSeconds);
  if (percent === null) return null;
  const isPartial = isInProgress(range, today);
  const direction = percent > 0 ? 'up' : percent < 0 ? 'down' : 'unchanged';
  const icon = ({ up: 'arrow-up', down: 'arrow-down', unchanged: undefined } as const)[direction];
  const label = t(`statistics.change.${direction}`, {
    percent: Math.abs(percent),
    baseline: t(isPartial ? 'statistics.change.partialBaseline' : 'statistics.change.baseline'),
  });
  return (
    <View accessible role="img" aria-label={label}>
      <Tag tone={percent > 0 ? 'success' : 'neutral'} icon={icon} label={`${Math.abs(percent)}%`} />
    </View>
  );
}
