import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';

import { followUser, unfollowUser, type PublicProfile } from '../../services/api/generated';
import {
  getPublicProfileQueryKey,
  listMatchesInfiniteQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/invalidateOperations';
import { playHaptic } from '../../services/device/haptics';
import { showErrorToast } from '../../store/toastStore';

/** `mutate(true)` follows the user, and `mutate(false)` unfollows. */
export function useFollow(userId: string): UseMutationResult<unknown, unknown, boolean> {
  const queryClient = useQueryClient();
  const path = { user_id: userId };
  return useMutation({
    mutationFn: (isFollowing) => (isFollowing ? followUser({ path }) : unfollowUser({ path })),
    onError: showErrorToast,
    onSuccess: (_reply, isFollowing) => {
      playHaptic('selection');
      const updateProfile = (profile: PublicProfile): PublicProfile =>
        profile.user.id === userId ? { ...profile, isFollowing } : profile;
      // Matches are edited in the cache, since a refetch would score every loaded page again.
      queryClient.setQueriesData<InfiniteData<{ items: PublicProfile[] }>>(
        { queryKey: listMatchesInfiniteQueryKey() },
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateProfile) })),
          },
      );
      queryClient.setQueryData<PublicProfile>(
        getPublicProfileQueryKey({ path }),
        (profile) => profile && updateProfile(profile),
      );
      void invalidateOperations(queryClient, 'listFollowees', 'getFocusLeaderboard');
    },
  });
}
