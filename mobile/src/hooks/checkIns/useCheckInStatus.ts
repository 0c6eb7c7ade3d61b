import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  DEFAULT_WINDOWS,
  getCheckInDate,
  getCurrentKind,
  getTzOffsetMin,
} from '../../domain/checkIns/windows';
import { getCheckInStatus, type CheckInStatus } from '../../services/api/generated';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../network/useIsOnline';
import { useClockValue } from '../ui/useToday';

/** The key omits the UTC offset, so that the stored copy outlasts a change of time zone. */
export const CHECK_IN_STATUS_KEY = ['checkInStatus'];

/** The windows, streak and last week's check-ins. Reminders read the stored copy while offline. */
export function useCheckInStatus(): UseQueryResult<CheckInStatus> {
  const { clock } = useServices();
  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: CHECK_IN_STATUS_KEY,
    queryFn: async () => {
      const tzOffsetMin = getTzOffsetMin(clock.getWallTime());
      return (await getCheckInStatus({ query: { tzOffsetMin } })).data;
    },
  });

  // A streak can end when a window closes, and going offline must lead to the retry state.
  const windows = query.data?.windows ?? DEFAULT_WINDOWS;
  const checkInDate = useClockValue(getCheckInDate);
  const currentKind = useClockValue((wallTime) => getCurrentKind(windows, wallTime));
  const isOnline = useIsOnline();
  const { refetch } = query;
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch, checkInDate, currentKind, isOnline]);

  return query;
}
