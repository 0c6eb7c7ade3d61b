import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '../../components/statistics/ChartCard';
import { FocusHours } from '../../components/statistics/FocusHours';
import { RangeChips } from '../../components/statistics/RangeChips';
import { TodoBreakdown } from '../../components/statistics/TodoBreakdown';
import { YearHeatmap } from '../../components/statistics/YearHeatmap';
import {
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  StackHeader,
} from '../../components/ui';
import { getCalendarRange } from '../../domain/statistics/dateRange';
import type { ChartType } from '../../domain/statistics/rangeStatistics';
import { useRangeStatistics } from '../../hooks/statistics/useStatisticsQueries';
import { useToday } from '../../hooks/ui/useToday';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [range, setRange] = useState(() => getCalendarRange('week', today));
  const [chartType, setChartType] = useState<ChartType>('bar');
  const query = useRangeStatistics(range);
  // The sections below the chart render after it, so that they never delay it.
  const details = useDeferredValue(query.data);

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('common.actions.share')}
      disabled={!query.data?.totalSeconds}
      onPress={() => navigation.navigate('ShareCard', { ...range, subject: chartType })}
    />
  );
  return (
    <Screen
      header={
        <>
          <StackHeader title={t('statistics.title')} actions={shareButton} />
          <RangeChips range={range} onChange={setRange} />
        </>
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton variant="cards" />}>
        {(statistics) => (
          <ChartCard
            statistics={statistics}
            chartType={chartType}
            onRangeChange={setRange}
            onChartTypeChange={setChartType}
          />
        )}
      </QueryView>
      {details && details.totalSeconds > 0 && (
        <>
          <TodoBreakdown statistics={details} />
          <FocusHours interval={details.range} />
        </>
      )}
      {details && (
        <>
          <YearHeatmap year={details.range.end.slice(0, 4)} />
          <ListCard>
            <ListRow
              icon="time-outline"
              title={t('sessionHistory.title')}
              subtitle={t('statistics.historyHint')}
              onPress={() =>
                navigation.navigate(
                  'SessionHistory',
                  range.end < today ? { endDate: range.end } : undefined,
                )
              }
            />
            <ListRow
              icon="leaf-outline"
              title={t('focusTreeHistory.title')}
              subtitle={t('statistics.treesHint')}
              onPress={() => navigation.navigate('FocusTreeHistory')}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
