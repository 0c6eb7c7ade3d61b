import { t } from 'i18next';
import { useState } from 'react';

import {
  listInvalidFields,
  resetUploads,
  type DraftField,
  type PostDraft,
} from '../../domain/posts/postDraft';
import { getErrorCode, getErrorMessage } from '../../services/api/errors';
import type { PostDetail } from '../../services/api/generated';
import { useDraftImages, type DraftImages } from './useDraftImages';
import type { DraftSource } from './useDraftSource';
import { usePostDraft, type UpdateDraft } from './usePostDraft';
import { usePublishPost } from './usePublishPost';

export interface PostEditor {
  draft: PostDraft;
  updateDraft: UpdateDraft;
  isModified: boolean;
  hasSaveFailed: boolean;
  draftImages: DraftImages;
  /** Empty until the first attempt to publish. */
  fieldErrors: Partial<Record<DraftField, string>>;
  publishError: string | null;
  isPublishing: boolean;
  /** Set once the server has stored the post. */
  savedPost: PostDetail | undefined;
  publishPost: () => void;
}

export function usePostEditor(source: DraftSource): PostEditor {
  const { closeDraft, ...draftState } = usePostDraft(source);
  const { draft, updateDraft } = draftState;
  const draftImages = useDraftImages(draft.images, updateDraft);
  const mutation = usePublishPost(source.publishedPost !== null, closeDraft);
  const [hasAttempted, setHasAttempted] = useState(false);
  const findInvalidFields = (): DraftField[] =>
    listInvalidFields(draft, Boolean(source.publishedPost?.trees));

  function publishPost(): void {
    setHasAttempted(true);
    const { categoryId } = draft;
    if (categoryId === null || findInvalidFields().length > 0) return;
    mutation.mutate(
      { ...draft, categoryId },
      {
        onError(error) {
          // The server keeps the images of an unpublished draft for 7 days.
          if (getErrorCode(error) === 'image_unavailable') {
            updateDraft(({ images }) => ({ images: resetUploads(images) }));
          }
        },
      },
    );
  }

  const shownFields = hasAttempted ? findInvalidFields() : [];
  return {
    ...draftState,
    draftImages,
    fieldErrors: Object.fromEntries(
      shownFields.map((field) => [field, t(`posts.editor.invalid.${field}`)]),
    ),
    publishError: mutation.error ? getErrorMessage(mutation.error) : null,
    isPublishing: mutation.isPending || mutation.isSuccess,
    savedPost: mutation.data,
    publishPost,
  };
}
