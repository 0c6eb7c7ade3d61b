import { useMutation, useQueryClient } from '@tanstack/react-query';

import { likePost, unlikePost, type LikeState } from '../../services/api/generated';
import { playHaptic } from '../../services/device/haptics';
import { showErrorToast } from '../../store/toastStore';
import { updatePostCounters } from './postCache';

type LikeablePost = LikeState & { id: string };

const LIKE_MUTATION_KEY = ['like'];

/** Shows a like at once and sends it in order with the others. A failure takes it back. */
export function useToggleLike(): (post: LikeablePost) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: LIKE_MUTATION_KEY,
    scope: { id: 'like' },
    mutationFn: ({ id, isLiked }: LikeablePost) =>
      (isLiked ? unlikePost : likePost)({ path: { post_id: id } }),
    onMutate({ id, likes, isLiked }) {
      playHaptic('selection');
      updatePostCounters(queryClient, id, { likes: likes + (isLiked ? -1 : 1), isLiked: !isLiked });
    },
    onSuccess({ data }, { id }) {
      // While a later toggle is waiting, this reply is already out of date.
      const isLatest = queryClient.isMutating({ mutationKey: LIKE_MUTATION_KEY }) === 1;
      if (isLatest) updatePostCounters(queryClient, id, data);
    },
    onError(error, { id, likes, isLiked }) {
      updatePostCounters(queryClient, id, { likes, isLiked });
      showErrorToast(error);
    },
  });
  return mutate;
}
