import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMENT_MAX_LENGTH } from '../../../domain/posts/postDraft';
import { useCommentForm } from '../../../hooks/posts/useCommentForm';
import { useUpdateComment } from '../../../hooks/posts/useComments';
import type { CommentResponse } from '../../../services/api/generated';
import { FormTextField, Sheet, SubmitButton } from '../../ui';

interface CommentEditSheetProps {
  comment: CommentResponse;
  onClose: () => void;
}

export function CommentEditSheet({ comment, onClose }: CommentEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useCommentForm(comment.text);
  const mutation = useUpdateComment(comment);
  const submit = form.handleSubmit(({ text }) => mutation.mutate(text, { onSuccess: onClose }));
  return (
    <Sheet
      isVisible
      title={t('posts.comments.edit')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          mutation={mutation}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('posts.comments.text')}
        characterLimit={COMMENT_MAX_LENGTH}
      />
    </Sheet>
  );
}
