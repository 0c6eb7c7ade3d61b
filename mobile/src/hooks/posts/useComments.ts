import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  createComment,
  deleteComment,
  updateComment,
  type CommentCreate,
  type CommentResponse,
} from '../../services/api/generated';
import {
  listCommentsInfiniteOptions,
  listCommentsInfiniteQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { showErrorToast } from '../../store/toastStore';
import { refreshPost, updateLoadedPages } from './postCache';

function getCommentsKey(postId: string): QueryKey {
  return listCommentsInfiniteQueryKey({ path: { post_id: postId } });
}

/** A sent comment is shown at once, after the loaded ones. A later page may then repeat it. */
function mergeCommentPages({
  pages,
}: {
  pages: { items: CommentResponse[] }[];
}): CommentResponse[] {
  const comments = pages.flatMap((page) => page.items);
  const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
  return [...commentsById.values()].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function useComments(postId: string): UseInfiniteQueryResult<CommentResponse[], unknown> {
  return useInfiniteQuery({
    ...listCommentsInfiniteOptions({ path: { post_id: postId } }),
    ...KEYSET_PAGING,
    select: mergeCommentPages,
  });
}

export function useCreateComment(
  postId: string,
): UseMutationResult<CommentResponse, unknown, CommentCreate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createComment({ path: { post_id: postId }, body })).data,
    onSuccess(comment) {
      updateLoadedPages<CommentResponse>(
        queryClient,
        getCommentsKey(postId),
        (items, isLastPage) => (isLastPage ? [...items, comment] : items),
      );
      void refreshPost(queryClient, postId);
    },
    onError: showErrorToast,
  });
}

export function useUpdateComment({
  id,
  postId,
}: CommentResponse): UseMutationResult<CommentResponse, unknown, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (text) =>
      (await updateComment({ path: { comment_id: id }, body: { text } })).data,
    onSuccess(comment) {
      updateLoadedPages<CommentResponse>(queryClient, getCommentsKey(postId), (items) =>
        items.map((item) => (item.id === id ? comment : item)),
      );
    },
  });
}

export function useDeleteComment({
  id,
  postId,
}: CommentResponse): UseMutationResult<unknown, unknown, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteComment({ path: { comment_id: id } }),
    onSuccess() {
      updateLoadedPages<CommentResponse>(queryClient, getCommentsKey(postId), (items) =>
        items.filter((item) => item.id !== id),
      );
      void refreshPost(queryClient, postId);
    },
    onError: showErrorToast,
  });
}
