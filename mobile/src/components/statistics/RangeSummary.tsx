import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDays, isInProgress } from '../../domain/statistics/dateRange';
import {
  getChangePercent,
  getDailyAverageSeconds,
  type RangeStatistics,
} from '../../domain/statistics/rangeStatistics';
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
  const change = getChangePercent(statistics);
  const details = [t('statistics.pomodoros', { count: pomodoroCount })];
  if (countDays(range) > 1) {
    const duration = formatDuration(getDailyAverageSeconds(statistics, today));
    details.unshift(t('statistics.dailyAverage', { duration }));
  }
  return (
    <Column>
      <Row justify="space-between" wrap>
        <DurationFigure seconds={totalSeconds} />
        {change !== null && <ChangeTag percent={change} isPartial={isInProgress(range, today)} />}
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.join(' · ')}
      </Text>
    </Column>
  );
}

function ChangeTag({ percent, isPartial }: { percent: number; isPartial: boolean }): ReactElement {
  const { t } = useTranslation();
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
