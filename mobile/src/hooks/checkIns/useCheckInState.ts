import {
  getCheckInDate,
  getWindow,
  isWindowOpen,
  type CheckInKind,
  type CheckInWindow,
} from '../../domain/checkIns/windows';
import type { CheckInResponse, CheckInStatus } from '../../services/api/generated';
import { useClockValue } from '../ui/useToday';

export interface CheckInState {
  window: CheckInWindow;
  isOpen: boolean;
  /** The check-in of this kind on the current check-in date, once it is made. */
  checkIn: CheckInResponse | undefined;
}

/** Follows the clock, so that a component renders again when the window opens or closes. */
export function useCheckInState(status: CheckInStatus, kind: CheckInKind): CheckInState {
  const checkInDate = useClockValue(getCheckInDate);
  return {
    window: getWindow(status.windows, kind),
    isOpen: useClockValue((wallTime) => isWindowOpen(status.windows, kind, wallTime)),
    checkIn: status.checkIns.find((row) => row.kind === kind && row.localDate === checkInDate),
  };
}
