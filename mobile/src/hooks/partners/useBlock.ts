import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { blockUser, unblockUser, type UserSummary } from '../../services/api/generated';
import { showErrorToast, showToast } from '../../store/toastStore';

interface BlockChange {
  user: UserSummary;
  isBlocked: boolean;
}

export function useBlock(): UseMutationResult<unknown, unknown, BlockChange> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ user, isBlocked }) => {
      const path = { user_id: user.id };
      return isBlocked ? blockUser({ path }) : unblockUser({ path });
    },
    onError: showErrorToast,
    onSuccess: (_reply, { user, isBlocked }) => {
      const name = user.nickname;
      showToast(t(isBlocked ? 'partners.block.blocked' : 'partners.block.unblocked', { name }));
      // A block changes matches, feeds, comments, rooms and every ranking.
      void queryClient.invalidateQueries();
    },
  });
}
