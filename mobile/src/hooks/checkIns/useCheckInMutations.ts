import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getTzOffsetMin, type CheckInKind } from '../../domain/checkIns/windows';
import { getErrorCode } from '../../services/api/errors';
import {
  createCheckIn,
  updateCheckInWindows,
  type CheckInStatus,
  type CheckInWindows,
} from '../../services/api/generated';
import { playHaptic } from '../../services/device/haptics';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../store/toastStore';
import { useRequestNotificationPermission } from '../reminders/useNotificationPermission';
import { CHECK_IN_STATUS_KEY } from './useCheckInStatus';
import { CLOCK_OFFSET_KEY } from './useIsClockSkewed';

export function useCreateCheckIn(): UseMutationResult<CheckInStatus, Error, CheckInKind> {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const requestPermission = useRequestNotificationPermission();
  return useMutation({
    mutationFn: async (kind) => {
      const wallTime = clock.getWallTime();
      const deviceTime = new Date(wallTime).toISOString();
      const body = { kind, deviceTime, tzOffsetMin: getTzOffsetMin(wallTime) };
      return (await createCheckIn({ body })).data;
    },
    onSuccess: async (status, kind) => {
      playHaptic('success');
      await queryClient.cancelQueries({ queryKey: CHECK_IN_STATUS_KEY });
      queryClient.setQueryData(CHECK_IN_STATUS_KEY, status);
      requestPermission(kind);
    },
    onError: (error) => {
      if (getErrorCode(error) === 'device_clock_skew') {
        return queryClient.invalidateQueries({ queryKey: CLOCK_OFFSET_KEY });
      }
      showErrorToast(error);
      // Another device may have checked in or moved the window.
      return queryClient.invalidateQueries({ queryKey: CHECK_IN_STATUS_KEY });
    },
  });
}

export function useUpdateCheckInWindows(): UseMutationResult<unknown, Error, CheckInWindows> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => updateCheckInWindows({ body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CHECK_IN_STATUS_KEY }),
  });
}
