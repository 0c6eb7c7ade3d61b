import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '../../services/api/generated';
import { useEraseLocalAccount } from './useEraseLocalAccount';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const eraseLocalAccount = useEraseLocalAccount();
  return useMutation({
    async mutationFn() {
      await deleteAccount();
      await eraseLocalAccount();
    },
  });
}
