import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, Button, Column, ConfirmDialog, IconButton, Row, Text } from '../../ui';

interface EditorHeaderProps {
  isEdit: boolean;
  isDraftSaved: boolean;
  isPublishing: boolean;
  onPublish: () => void;
  onDiscard: () => void;
}

export function EditorHeader({
  isEdit,
  isDraftSaved,
  isPublishing,
  onPublish,
  onDiscard,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Row gap="md">
      <BackButton />
      <Column fill>
        <Text role="heading" variant="section" numberOfLines={1}>
          {t(isEdit ? 'posts.editor.editTitle' : 'posts.editor.newTitle')}
        </Text>
        {isDraftSaved && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('posts.editor.draftSaved')}
          </Text>
        )}
      </Column>
      <Row>
        {isDraftSaved && !isPublishing && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('posts.editor.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <Button
          size="small"
          label={t(isEdit ? 'common.actions.save' : 'posts.editor.publish')}
          isLoading={isPublishing}
          onPress={onPublish}
        />
      </Row>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingDiscard}
        title={t('posts.editor.discardTitle')}
        message={t(isEdit ? 'posts.editor.discardEditMessage' : 'posts.editor.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Row>
  );
}
