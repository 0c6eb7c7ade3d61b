import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { PostDraft } from '../../domain/posts/postDraft';
import { createPost, updatePost, type PostDetail } from '../../services/api/generated';
import { useLocalData } from '../../services/sync/LocalDataContext';
import { FEEDS_QUERY_KEY, getPostKey } from './postCache';

type ValidDraft = PostDraft & { categoryId: string };

export function usePublishPost(
  isEdit: boolean,
  onPublished: () => void,
): UseMutationResult<PostDetail, unknown, ValidDraft> {
  const queryClient = useQueryClient();
  const { syncEngine } = useLocalData();
  return useMutation({
    async mutationFn({ postId, images, ...fields }) {
      // The server draws trees from its own copy of the sessions.
      if (fields.type === 'focustree') await syncEngine.sync();
      const body = { ...fields, imageIds: images.flatMap(({ upload }) => upload?.id ?? []) };
      const response = isEdit
        ? await updatePost({ path: { post_id: postId }, body })
        : await createPost({ body: { ...body, id: postId } });
      return response.data;
    },
    onSuccess(post) {
      onPublished();
      queryClient.setQueryData(getPostKey(post.id), post);
      // A new post is at the top of the feed. After an edit the feed keeps its scroll position.
      const feeds = { queryKey: FEEDS_QUERY_KEY };
      void (isEdit ? queryClient.invalidateQueries(feeds) : queryClient.resetQueries(feeds));
    },
  });
}
