import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';

import { getErrorCode } from '../../services/api/errors';
import { deletePost, type PostDetail } from '../../services/api/generated';
import { getPostOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { deleteDraft, getDraftKey } from '../../services/posts/draftStorage';
import { showErrorToast, showToast } from '../../store/toastStore';
import { useCurrentUser } from '../auth/useCurrentUser';
import { removePostFromFeeds, updatePostInFeeds } from './postCache';

interface PostQuery {
  query: UseQueryResult<PostDetail, unknown>;
  /** The post has been deleted or hidden, or its author is blocked. */
  isUnavailable: boolean;
}

/** Loads a post, and copies what it learns about it to the loaded feeds. */
export function usePost(postId: string): PostQuery {
  const queryClient = useQueryClient();
  const query = useQuery(getPostOptions({ path: { post_id: postId } }));
  const post = query.data;
  const isFresh = query.isFetchedAfterMount;
  const isUnavailable = getErrorCode(query.error) === 'post_not_found';

  useEffect(() => {
    if (isUnavailable) {
      removePostFromFeeds(queryClient, postId);
    } else if (post && isFresh) {
      const { likes, isLiked, commentCount, hidden } = post;
      updatePostInFeeds(queryClient, postId, { likes, isLiked, commentCount, hidden });
    }
  }, [queryClient, postId, post, isFresh, isUnavailable]);

  return { query, isUnavailable };
}

export function useDeletePost(
  postId: string,
  onDeleted: () => void,
): { deletePost: () => void; isDeleting: boolean } {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const mutation = useMutation({
    mutationFn: () => deletePost({ path: { post_id: postId } }),
    onSuccess() {
      removePostFromFeeds(queryClient, postId);
      void deleteDraft(getDraftKey(userId, postId));
      showToast(t('posts.detail.deleted'));
      onDeleted();
    },
    onError: showErrorToast,
  });
  return { deletePost: () => mutation.mutate(), isDeleting: mutation.isPending };
}
