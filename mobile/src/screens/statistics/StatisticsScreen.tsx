import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '../../components/statistics/ChartCard';
import { RangeChips } from '../../components/statistics/RangeChips';
import { RangeDetails } from '../../components/statistics/RangeDetails';
import { IconButton, ListSkeleton, QueryView, Screen, StackHeader } from '../../components/ui';
import { getCalendarRange, type DateRange } from '../../domain/statistics/dateRange';
import type { ChartType } from '../../domain/statistics/rangeStatistics';
import { useRangeStatistics } from '../../hooks/statistics/useStatisticsQueries';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { useToday } from '../../hooks/ui/useToday';

interface ChartSelection {
  range: DateRange;
  chartType: ChartType;
}

/** Its children read the statistics, so that their arrival does not render the header again. */
export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState(() => getCalendarRange('week', today));
  const [chartType, setChartType] = useState<ChartType>('bar');
  return (
    <Screen
      header={
        <>
          <StackHeader
            title={t('statistics.title')}
            actions={<ShareButton range={range} chartType={chartType} />}
          />
          <RangeChips range={range} onChange={setRange} />
        </>
      }
    >
      <StatisticsContent
        range={range}
        chartType={chartType}
        onRangeChange={setRange}
        onChartTypeChange={setChartType}
      />
    </Screen>
  );
}

function ShareButton({ range, chartType }: ChartSelection): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRangeStatistics(range);
  return (
    <IconButton
      icon="share-outline"
      label={t('common.actions.share')}
      disabled={!data?.totalSeconds}
      onPress={() => navigation.navigate('ShareCard', { ...range, subject: chartType })}
    />
  );
}

interface StatisticsContentProps extends ChartSelection {
  onRangeChange: (range: DateRange) => void;
  onChartTypeChange: (chartType: ChartType) => void;
}

function StatisticsContent({ range, ...cardProps }: StatisticsContentProps): ReactElement {
  const query = useRangeStatistics(range);
  // The details render after the chart, so that they never delay it.
  const details = useDeferredValue(query.data);
  const isHistoryDownloading = useIsHistoryDownloading();
  if (isHistoryDownloading && !query.data?.totalSeconds) return <ListSkeleton variant="cards" />;
  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton variant="cards" />}>
        {(statistics) => <ChartCard statistics={statistics} {...cardProps} />}
      </QueryView>
      {details && <RangeDetails statistics={details} />}
    </>
  );
}
