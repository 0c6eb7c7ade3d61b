import { getQuarter } from 'date-fns/getQuarter';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLocalDate } from '../../domain/dates/localDate';
import type { DateInterval, DateRange } from '../../domain/statistics/dateRange';
import type { Axis, Bucket } from '../../domain/statistics/series';
import type { TodoSlice } from '../../domain/statistics/todoSlices';
import { useFormatters } from '../ui/useFormatters';
import { useToday } from '../ui/useToday';

export interface StatisticsFormatters {
  /** `4 – 10 January`, `Q1 2027`. The year is left out of dates in the current year. */
  formatRange(range: DateRange): string;
  /** `Thu 7 January: 25 min` */
  describeBucket(bucket: Bucket): string;
  /** The text equivalent of a chart: `title`, then every bucket with credit. */
  describeBuckets(title: string, buckets: readonly Bucket[]): string;
  /** The short label of `bucket` on the x axis of a chart of `bucketCount` buckets. */
  formatTick(bucket: Bucket, bucketCount: number): string;
  formatAxisValue(value: number, axis: Axis): string;
  formatSliceTitle(slice: TodoSlice): string;
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatPercent(fraction: number): string {
  return fraction > 0 && fraction < 0.005 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

export function useStatisticsFormatters(): StatisticsFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const currentYear = useToday().slice(0, 4);

  return useMemo(() => {
    function formatInterval({ start, end }: DateInterval): string {
      const from = parseLocalDate(start);
      const to = parseLocalDate(end);
      const isCurrentYear = start.startsWith(currentYear) && end.startsWith(currentYear);
      if (start === end)
        return formatDate(from, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
      if (isCurrentYear && from.getMonth() === to.getMonth()) {
        return t('statistics.interval.sameMonth', {
          startDay: from.getDate(),
          endDay: to.getDate(),
          endDate: formatDate(to, 'dayMonth'),
          month: formatDate(to, 'month'),
        });
      }
      const isSameYear = from.getFullYear() === to.getFullYear();
      const format = isCurrentYear ? 'currentYear' : isSameYear ? 'sameYear' : 'twoYears';
      return t(`statistics.interval.${format}`, {
        start: formatDate(from, 'dayMonthShort'),
        end: formatDate(to, 'dayMonthShort'),
        startYear: from.getFullYear(),
        endYear: to.getFullYear(),
      });
    }

    function describeBucket(bucket: Bucket): string {
      const label = 'hour' in bucket ? formatHour(bucket.hour) : formatInterval(bucket);
      return t('statistics.value', { label, duration: formatDuration(bucket.seconds) });
    }

    return {
      formatRange(range) {
        const date = parseLocalDate(range.start);
        const year = date.getFullYear();
        if (range.kind === 'month') return formatDate(date, 'monthYear');
        if (range.kind === 'year') return t('statistics.interval.year', { year });
        if (range.kind !== 'quarter') return formatInterval(range);
        return t('statistics.interval.quarter', { year, quarter: getQuarter(date) });
      },
      describeBucket,
      describeBuckets: (title, buckets) =>
        [title, ...buckets.filter(({ seconds }) => seconds > 0).map(describeBucket)].join('; '),
      formatTick(bucket, bucketCount) {
        if ('hour' in bucket) return formatHour(bucket.hour);
        const isWeek = bucketCount === 7 && bucket.start === bucket.end;
        return formatDate(bucket.start, isWeek ? 'weekday' : 'dayMonthShort');
      },
      formatAxisValue: (value, { unit }) =>
        value === 0 ? '0' : t(`statistics.axis.${unit}`, { value: Math.round(value * 10) / 10 }),
      formatSliceTitle: ({ title, todoCount }) =>
        todoCount > 1
          ? t('statistics.otherTodos', { count: todoCount })
          : (title ?? t('statistics.noTodo')),
    };
  }, [t, formatDate, formatDuration, currentYear]);
}
