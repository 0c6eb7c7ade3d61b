import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DateInterval } from '../../domain/statistics/dateRange';
import { findPeakWindow } from '../../domain/statistics/hourlySeconds';
import { sumSeconds } from '../../domain/statistics/rangeStatistics';
import { createAxis, createHourBuckets } from '../../domain/statistics/series';
import { formatHour, formatPercent } from '../../hooks/statistics/useStatisticsFormatters';
import { useHourlySeconds } from '../../hooks/statistics/useStatisticsQueries';
import { spacing } from '../../styles/tokens';
import { Card, Column, QueryView, SectionHeader, Skeleton, Text } from '../ui';
import { BucketBarChart } from './BucketBarChart';

/** The hours of the day in which the learner focused during `interval`. */
export function FocusHours({ interval }: { interval: DateInterval }): ReactElement {
  const { t } = useTranslation();
  const query = useHourlySeconds(interval);
  return (
    <>
      <SectionHeader title={t('statistics.hours.title')} />
      <QueryView query={query} skeleton={<Skeleton height={250} />}>
        {(hourlySeconds) => <HoursCard hourlySeconds={hourlySeconds} />}
      </QueryView>
    </>
  );
}

const HoursCard = memo(function HoursCard({
  hourlySeconds,
}: {
  hourlySeconds: number[];
}): ReactElement {
  const { t } = useTranslation();
  const buckets = useMemo(() => createHourBuckets(hourlySeconds), [hourlySeconds]);
  const peak = findPeakWindow(hourlySeconds);
  const percent = formatPercent(peak.seconds / Math.max(1, sumSeconds(buckets)));
  return (
    <Card testID="focus-hours" hasPadding={false}>
      <Column style={styles.figure}>
        <Text variant="metric">
          {formatHour(peak.startHour)} – {formatHour(peak.endHour)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('statistics.hours.peakShare', { percent })}
        </Text>
      </Column>
      <BucketBarChart
        title={t('statistics.hours.title')}
        buckets={buckets}
        axis={createAxis(buckets)}
        height={140}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ figure: { padding: spacing.lg, paddingBottom: spacing.md } });
