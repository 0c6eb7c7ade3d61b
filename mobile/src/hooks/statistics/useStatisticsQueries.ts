import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '../../domain/dates/localDate';
import type { DateInterval, DateRange } from '../../domain/statistics/dateRange';
import type { DailySeconds, RangeStatistics } from '../../domain/statistics/rangeStatistics';
import { groupSessionsByDay, type HistoryDay } from '../../domain/statistics/sessionHistory';
import { summarizeTrees, type TreeSummary } from '../../domain/statistics/treeSummary';
import {
  readSessionHistory,
  readTreeSessions,
} from '../../services/database/sessionHistoryRepository';
import {
  readDailySeconds,
  readHourlySeconds,
  readRangeStatistics,
  readTotalSeconds,
} from '../../services/database/statisticsRepository';
import { useLocalQuery } from '../sync/useLocalQuery';

export function useRangeStatistics(range: DateRange): UseQueryResult<RangeStatistics> {
  return useLocalQuery({
    key: ['rangeStatistics', range],
    tables: ['sessions', 'todos'],
    read: (reader) => readRangeStatistics(reader, range),
    keepsPreviousData: true,
  });
}

export function useTotalSeconds(interval: DateInterval): UseQueryResult<number> {
  return useLocalQuery({
    key: ['totalSeconds', interval],
    tables: ['sessions'],
    read: (reader) => readTotalSeconds(reader, interval),
  });
}

export function useHourlySeconds(interval: DateInterval): UseQueryResult<number[]> {
  return useLocalQuery({
    key: ['hourlySeconds', interval],
    tables: ['sessions'],
    read: (reader) => readHourlySeconds(reader, interval),
    keepsPreviousData: true,
  });
}

export function useDailySeconds(interval: DateInterval): UseQueryResult<DailySeconds> {
  return useLocalQuery({
    key: ['dailySeconds', interval],
    tables: ['sessions'],
    read: (reader) => readDailySeconds(reader, interval),
  });
}

export function useTreeSummary(interval: DateInterval): UseQueryResult<TreeSummary> {
  return useLocalQuery({
    key: ['treeSummary', interval],
    tables: ['sessions'],
    read: async (reader) => summarizeTrees(await readTreeSessions(reader, interval)),
    keepsPreviousData: true,
  });
}

export function useSessionHistory(
  endDate: LocalDate | null,
  dayCount: number,
): UseQueryResult<HistoryDay[]> {
  return useLocalQuery({
    key: ['sessionHistory', endDate, dayCount],
    tables: ['sessions', 'todos'],
    read: async (reader) => groupSessionsByDay(await readSessionHistory(reader, endDate, dayCount)),
    keepsPreviousData: true,
  });
}
