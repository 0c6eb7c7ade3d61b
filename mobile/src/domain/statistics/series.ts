import type { LocalDate } from '../dates/localDate';
import { countDays, listDates, splitInterval, type DateInterval } from './dateRange';
import { sumSeconds, type DailySeconds, type RangeStatistics } from './rangeStatistics';

/** One bar or point: a clock hour, or an interval of one or more days. */
export type Bucket = { seconds: number } & ({ hour: number } | DateInterval);

type SeriesSource = Pick<RangeStatistics, 'range' | 'dailySeconds' | 'hourlySeconds'>;

const MAX_BARS_PER_PAGE = 31;
const MAX_DAILY_POINT_COUNT = 62;

export function createHourBuckets(hourlySeconds: readonly number[]): Bucket[] {
  return hourlySeconds.map((seconds, hour) => ({ hour, seconds }));
}

function createDayBuckets(interval: DateInterval, dailySeconds: DailySeconds): Bucket[] {
  return listDates(interval).map((date) => ({
    start: date,
    end: date,
    seconds: dailySeconds[date] ?? 0,
  }));
}

/** Returns the bars by day, one page per month when there are many. A single day is by hour. */
export function createBarPages({ range, dailySeconds, hourlySeconds }: SeriesSource): Bucket[][] {
  if (hourlySeconds) return [createHourBuckets(hourlySeconds)];
  const pages = countDays(range) > MAX_BARS_PER_PAGE ? splitInterval(range, 'month') : [range];
  return pages.map((page) => createDayBuckets(page, dailySeconds));
}

/** Returns the whole range in few enough buckets for one chart: by hour, by day or by week. */
export function createTrendBuckets({ range, dailySeconds, hourlySeconds }: SeriesSource): Bucket[] {
  if (hourlySeconds) return createHourBuckets(hourlySeconds);
  if (countDays(range) <= MAX_DAILY_POINT_COUNT) return createDayBuckets(range, dailySeconds);
  return splitInterval(range, 'week').map((week) => ({
    ...week,
    seconds: sumSeconds(createDayBuckets(week, dailySeconds)),
  }));
}

/** A line stops at the present, since a drop to zero over days yet to come is no trend. */
export function isUpcoming(bucket: Bucket, today: LocalDate): boolean {
  return 'start' in bucket && bucket.start > today && bucket.seconds === 0;
}

export function findLastCreditedPageIndex(pages: readonly Bucket[][]): number {
  return Math.max(0, pages.map((page) => sumSeconds(page) > 0).lastIndexOf(true));
}

/** A value axis from 0 to `max`, in minutes or hours. */
export interface Axis {
  unit: 'minutes' | 'hours';
  unitSeconds: number;
  max: number;
}

export function createAxis(buckets: readonly Bucket[]): Axis {
  const maxSeconds = Math.max(1, ...buckets.map(({ seconds }) => seconds));
  if (maxSeconds <= 6000) {
    return { unit: 'minutes', unitSeconds: 60, max: 10 * Math.ceil(maxSeconds / 600) };
  }
  return { unit: 'hours', unitSeconds: 3600, max: 2 * Math.ceil(maxSeconds / 7200) };
}

export function getBucketSize(buckets: readonly Bucket[]): 'hour' | 'day' | 'week' {
  if (buckets.some((bucket) => 'hour' in bucket)) return 'hour';
  return buckets.some((bucket) => 'start' in bucket && bucket.start < bucket.end) ? 'week' : 'day';
}
