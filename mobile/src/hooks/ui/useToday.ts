import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate, type LocalDate } from '../../domain/dates/localDate';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns `selectValue` of the wall time. It is read every second, and the component renders again
 * only when the result changes, so the result must be a primitive.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (wallTime: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribeToTicks = useCallback((onTick: () => void) => {
    const interval = setInterval(onTick, 1000);
    return () => clearInterval(interval);
  }, []);
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getWallTime()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
