import { useState, type ReactElement } from 'react';

import { useDeleteComment } from '../../../hooks/posts/useComments';
import type { CommentResponse } from '../../../services/api/generated';
import { ContentMenu } from '../ContentMenu';
import { CommentEditSheet } from './CommentEditSheet';

interface CommentMenuProps {
  comment: CommentResponse;
  isVisible: boolean;
  onClose: () => void;
}

export function CommentMenu({
  comment,
  isVisible,
  onClose,
}: CommentMenuProps): ReactElement | null {
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useDeleteComment(comment);
  if (deletion.isSuccess) return null;
  return (
    <>
      <ContentMenu
        targetType="comment"
        target={comment}
        isVisible={isVisible}
        isDeleting={deletion.isPending}
        onEdit={() => setIsEditing(true)}
        onDelete={() => deletion.mutate()}
        onClose={onClose}
      />
      {isEditing && <CommentEditSheet comment={comment} onClose={() => setIsEditing(false)} />}
    </>
  );
}
