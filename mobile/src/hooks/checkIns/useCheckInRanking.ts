import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CheckInKind } from '../../domain/checkIns/windows';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Ranking } from '../../services/api/generated';
import {
  getCheckInStreakRankingOptions,
  getCheckInTimeRankingOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';

export function useCheckInTimeRanking(
  kind: CheckInKind,
  localDate: LocalDate,
): UseQueryResult<Ranking, unknown> {
  return useQuery(getCheckInTimeRankingOptions({ query: { kind, localDate } }));
}

export function useStreakRanking(): UseQueryResult<Ranking, unknown> {
  return useQuery(getCheckInStreakRankingOptions());
}
