import { useCallback, useEffect, useState } from 'react';

import type { PostDraft } from '../../domain/posts/postDraft';
import { deleteDraft, writeDraft } from '../../services/posts/draftStorage';
import type { DraftSource } from './useDraftSource';

export type UpdateDraft = (
  changes: Partial<PostDraft> | ((draft: PostDraft) => Partial<PostDraft>),
) => void;

interface PostDraftState {
  draft: PostDraft;
  updateDraft: UpdateDraft;
  isModified: boolean;
  /** The latest change could not be written to the phone's storage. */
  hasSaveFailed: boolean;
  /** Deletes the stored draft, and stores no later change. */
  closeDraft: () => void;
}

function serializeContent(draft: PostDraft): string {
  const { title, bodyHtml, categoryId, type, images, sessionIds } = draft;
  return JSON.stringify([title, bodyHtml, categoryId, type, images, sessionIds]);
}

/** Holds the editor's content, and stores it after every change. */
export function usePostDraft({
  storageKey,
  baseDraft,
  restoredDraft,
}: DraftSource): PostDraftState {
  const [draft, setDraft] = useState(restoredDraft ?? baseDraft);
  const [isClosed, setIsClosed] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isModified = !isClosed && serializeContent(draft) !== serializeContent(baseDraft);

  useEffect(() => {
    (isModified ? writeDraft(storageKey, draft) : deleteDraft(storageKey)).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }, [storageKey, draft, isModified]);

  const updateDraft: UpdateDraft = useCallback(
    (changes) => {
      setDraft((current) => {
        const next = {
          ...current,
          ...(typeof changes === 'function' ? changes(current) : changes),
        };
        // A restored draft may have been published with a lost reply. New text must not replace it.
        const hasNewText = next.title !== current.title || next.bodyHtml !== current.bodyHtml;
        return hasNewText ? { ...next, postId: baseDraft.postId } : next;
      });
    },
    [baseDraft.postId],
  );

  function closeDraft(): void {
    setIsClosed(true);
    // The effect would not run if the editor has been left while the post was being sent.
    void deleteDraft(storageKey);
  }

  return { draft, updateDraft, isModified, hasSaveFailed, closeDraft };
}
