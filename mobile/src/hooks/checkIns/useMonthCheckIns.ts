import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { parseLocalDate, type LocalDate } from '../../domain/dates/localDate';
import type { CheckInResponse } from '../../services/api/generated';
import { listCheckInsOptions } from '../../services/api/generated/@tanstack/react-query.gen';

/** Lists the check-ins of the month that contains `localDate`. */
export function useMonthCheckIns(localDate: LocalDate): UseQueryResult<CheckInResponse[]> {
  const date = parseLocalDate(localDate);
  return useQuery({
    ...listCheckInsOptions({ query: { year: date.getFullYear(), month: date.getMonth() + 1 } }),
    select: ({ items }) => items,
  });
}
