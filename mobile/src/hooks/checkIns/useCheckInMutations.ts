import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getTzOffsetMin, type CheckInKind } from '../../domain/checkIns/windows';
import {
  createCheckIn,
  updateCheckInWindows,
  type CheckInStatus,
  type CheckInWindows,
} from '../../services/api/generated';
import { playHaptic } from '../../services/device/haptics';
import { useServices } from '../../services/ServicesContext';
import { useRequestNotificationPermission } from '../reminders/useNotificationPermission';
import { CHECK_IN_STATUS_KEY } from './useCheckInStatus';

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
    // A refusal can mean that another device has checked in or moved the window.
    onError: () => void queryClient.invalidateQueries({ queryKey: CHECK_IN_STATUS_KEY }),
  });
}

export function useUpdateCheckInWindows(): UseMutationResult<unknown, Error, CheckInWindows> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => updateCheckInWindows({ body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CHECK_IN_STATUS_KEY }),
  });
}
