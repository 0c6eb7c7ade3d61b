import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useId } from 'react';

import { createEmptyDraft, MAX_SESSION_COUNT, type PostDraft } from '../../domain/posts/postDraft';
import { getPost, type PostDetail } from '../../services/api/generated';
import { getDraftKey, readFirstDraft } from '../../services/posts/draftStorage';
import { useCurrentUser } from '../auth/useCurrentUser';

export type EditorParams = {
  /** Edits this post instead of writing a new one. */
  postId?: string;
  /** Starts a focus-tree post with these sessions. */
  sessionIds?: string[];
};

/** What the editor opens with. */
export interface DraftSource {
  storageKey: string;
  /** The content without any changes. A draft that equals it is not stored. */
  baseDraft: PostDraft;
  restoredDraft: PostDraft | null;
  publishedPost: PostDetail | null;
}

async function loadEditSource(userId: string, postId: string): Promise<DraftSource> {
  const storageKey = getDraftKey(userId, postId);
  const { data: post } = await getPost({ path: { post_id: postId } });
  const stored = await readFirstDraft([storageKey]);
  const baseDraft: PostDraft = {
    ...createEmptyDraft(postId),
    title: post.title,
    bodyHtml: post.bodyHtml,
    categoryId: post.category.id,
    type: post.type,
    images: post.images.map(({ id, thumbnailUrl }) => ({
      key: id,
      localUri: null,
      upload: { id, thumbnailUrl },
    })),
  };
  return { storageKey, baseDraft, restoredDraft: stored?.draft ?? null, publishedPost: post };
}

/** Has its own storage slot, so that sharing trees never replaces an unfinished note. */
async function loadTreesSource(userId: string, allSessionIds: string[]): Promise<DraftSource> {
  const storageKey = getDraftKey(userId, 'trees');
  const stored = await readFirstDraft([storageKey]);
  const sessionIds = allSessionIds.slice(0, MAX_SESSION_COUNT);
  const hasSameSessions = stored?.draft.sessionIds.join() === sessionIds.join();
  // Other sessions make another post, even if the stored draft was published with a lost reply.
  const postId = stored && hasSameSessions ? stored.draft.postId : randomUUID();
  const trees = { type: 'focustree', sessionIds } as const;
  const title = t('posts.trees.defaultTitle', { count: sessionIds.length });
  return {
    storageKey,
    baseDraft: { ...createEmptyDraft(randomUUID()), ...trees, title },
    restoredDraft: stored && { ...stored.draft, ...trees, postId },
    publishedPost: null,
  };
}

async function loadNewPostSource(userId: string): Promise<DraftSource> {
  const newPostKey = getDraftKey(userId, 'new');
  const stored = await readFirstDraft([newPostKey, getDraftKey(userId, 'trees')]);
  return {
    storageKey: stored?.key ?? newPostKey,
    baseDraft: createEmptyDraft(randomUUID()),
    restoredDraft: stored?.draft ?? null,
    publishedPost: null,
  };
}

/** Loads once each time the editor opens. */
export function useDraftSource({ postId, sessionIds }: EditorParams): UseQueryResult<DraftSource> {
  const userId = useCurrentUser().id;
  return useQuery({
    queryKey: ['draftSource', useId(), userId, postId, sessionIds],
    queryFn() {
      if (postId) return loadEditSource(userId, postId);
      return sessionIds ? loadTreesSource(userId, sessionIds) : loadNewPostSource(userId);
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
