import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardComposer } from '../../components/shareCard/CardComposer';
import { QueryView, Screen, StackHeader } from '../../components/ui';
import type { DateRange } from '../../domain/statistics/dateRange';
import type { ChartType, RangeStatistics } from '../../domain/statistics/rangeStatistics';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useChartCardContent } from '../../hooks/shareCard/useChartCardContent';
import { useStatisticsFormatters } from '../../hooks/statistics/useStatisticsFormatters';
import { useRangeStatistics, useTreeSummary } from '../../hooks/statistics/useStatisticsQueries';
import { useFormatters } from '../../hooks/ui/useFormatters';

type ShareCardScreenProps = StaticScreenProps<
  Pick<DateRange, 'kind' | 'start' | 'end'> & { subject: ChartType | 'trees' }
>;

export function ShareCardScreen({ route }: ShareCardScreenProps): ReactElement {
  const { t } = useTranslation();
  const { subject, ...range } = route.params;
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('shareCard.title')} />}>
      {subject === 'trees' ? (
        <TreeCard range={range} />
      ) : (
        <ChartCardLoader range={range} chartType={subject} />
      )}
    </Screen>
  );
}

function getFileName({ start, end }: DateRange, subject: string): string {
  return `deskmate-${subject}-${start}-${end}.png`;
}

function TreeCard({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useCurrentUser();
  const { formatDuration } = useFormatters();
  const { formatRange } = useStatisticsFormatters();
  const query = useTreeSummary(range);
  return (
    <QueryView query={query} skeleton={null}>
      {({ trees, grownCount, creditedSeconds }) => (
        <CardComposer
          content={{
            eyebrow: formatRange(range),
            headline: t('focusTreeHistory.treeCount', { count: grownCount }),
            body: { kind: 'trees', trees },
            footer: `${nickname} · ${formatDuration(creditedSeconds)}`,
          }}
          initialWallpaper="dawn"
          fileName={getFileName(range, 'grove')}
        />
      )}
    </QueryView>
  );
}

interface ChartCardLoaderProps {
  range: DateRange;
  chartType: ChartType;
}

function ChartCardLoader({ range, chartType }: ChartCardLoaderProps): ReactElement {
  const query = useRangeStatistics(range);
  return (
    <QueryView query={query} skeleton={null}>
      {(statistics) => <ChartCardComposer statistics={statistics} chartType={chartType} />}
    </QueryView>
  );
}

interface ChartCardComposerProps {
  statistics: RangeStatistics;
  chartType: ChartType;
}

function ChartCardComposer({ statistics, chartType }: ChartCardComposerProps): ReactElement {
  const { nickname } = useCurrentUser();
  const content = useChartCardContent(statistics, chartType, nickname);
  return (
    <CardComposer
      content={content}
      initialWallpaper="lake"
      fileName={getFileName(statistics.range, chartType)}
    />
  );
}
