import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { COMMENT_MAX_LENGTH } from '../../../domain/posts/postDraft';
import { useCommentForm } from '../../../hooks/posts/useCommentForm';
import { useCreateComment } from '../../../hooks/posts/useComments';
import { sizes } from '../../../styles/tokens';
import { Column, FormTextField, IconButton, Row, UnsavedChangesGuard } from '../../ui';

interface CommentComposerProps {
  postId: string;
  onSent: () => void;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const form = useCommentForm('');
  const mutation = useCreateComment(postId);
  // Kept across retries, so that a comment whose reply was lost is not stored twice.
  const [commentId, setCommentId] = useState(randomUUID);
  const hasText = useWatch({ control: form.control, name: 'text' }).trim() !== '';

  function clearComposer(): void {
    form.reset();
    setCommentId(randomUUID());
    Keyboard.dismiss();
    onSent();
  }

  const submit = form.handleSubmit(({ text }) =>
    mutation.mutate({ id: commentId, text }, { onSuccess: clearComposer }),
  );

  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <FormTextField
          control={form.control}
          name="text"
          label={t('posts.comments.placeholder')}
          characterLimit={hasText ? COMMENT_MAX_LENGTH : undefined}
          enterKeyHint="send"
          onSubmitEditing={() => hasText && void submit()}
        />
      </Column>
      <IconButton
        variant="filled"
        icon="arrow-up"
        size={sizes.button}
        label={t('posts.comments.send')}
        disabled={!hasText || mutation.isPending}
        onPress={() => void submit()}
      />
      <UnsavedChangesGuard isDirty={hasText} />
    </Row>
  );
}
