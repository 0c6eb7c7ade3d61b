import { z } from 'zod';

import { countCodePoints } from '../text/textInput';
import { countTextLength } from './richText';

export const POST_TYPES = ['note', 'experience', 'story', 'update', 'focustree'] as const;
export const POST_TITLE_MAX_LENGTH = 80;
export const POST_BODY_MAX_LENGTH = 50_000;
export const MAX_IMAGE_COUNT = 9;
export const MAX_SESSION_COUNT = 500;
export const COMMENT_MAX_LENGTH = 300;

const draftImageSchema = z.object({
  key: z.string(),
  /** The resized file on this phone. Null for an image that is already in the published post. */
  localUri: z.string().nullable(),
  upload: z.object({ id: z.string(), thumbnailUrl: z.string() }).nullable(),
});

export const postDraftSchema = z.object({
  /** Chosen when the draft is created, so that publishing it twice makes one post. */
  postId: z.string(),
  title: z.string(),
  bodyHtml: z.string(),
  categoryId: z.string().nullable(),
  type: z.enum(POST_TYPES),
  images: z.array(draftImageSchema),
  /** Empty while an edited post keeps the trees that it has. */
  sessionIds: z.array(z.string()),
});

export type DraftImage = z.infer<typeof draftImageSchema>;
export type PostDraft = z.infer<typeof postDraftSchema>;
export type DraftField = 'title' | 'category' | 'body' | 'trees' | 'images';

export function createEmptyDraft(postId: string): PostDraft {
  return {
    postId,
    title: '',
    bodyHtml: '',
    categoryId: null,
    type: 'note',
    images: [],
    sessionIds: [],
  };
}

export function listInvalidFields(draft: PostDraft, hasPublishedTrees: boolean): DraftField[] {
  const titleLength = countCodePoints(draft.title);
  const validity: [DraftField, boolean][] = [
    ['title', titleLength >= 1 && titleLength <= POST_TITLE_MAX_LENGTH],
    ['category', draft.categoryId !== null],
    ['body', countTextLength(draft.bodyHtml) <= POST_BODY_MAX_LENGTH],
    ['trees', draft.type !== 'focustree' || draft.sessionIds.length > 0 || hasPublishedTrees],
    ['images', draft.images.every((image) => image.upload !== null)],
  ];
  return validity.filter(([, isValid]) => !isValid).map(([field]) => field);
}

/** Queues every image that is still on this phone for upload again. */
export function resetUploads(images: DraftImage[]): DraftImage[] {
  return images.map((image) => (image.localUri ? { ...image, upload: null } : image));
}
