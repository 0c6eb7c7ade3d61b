import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { measureClockOffset } from '../../services/api/serverTime';
import { useServices } from '../../services/ServicesContext';

export const CLOCK_OFFSET_KEY = ['clockOffset'];

const MAX_CLOCK_SKEW_SECONDS = 300;

/** Compares the device's clock with the server's, again on each return to the app. */
export function useIsClockSkewed(): UseQueryResult<boolean> {
  const { clock } = useServices();
  return useQuery({
    queryKey: CLOCK_OFFSET_KEY,
    queryFn: () => measureClockOffset(clock),
    select: (offsetMs) => Math.round(Math.abs(offsetMs) / 1000) > MAX_CLOCK_SKEW_SECONDS,
  });
}
