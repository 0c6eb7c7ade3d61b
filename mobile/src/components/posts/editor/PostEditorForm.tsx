import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EMPTY_DOCUMENT_HTML, type RichTextFormat } from '../../../domain/posts/richText';
import type { DraftSource } from '../../../hooks/posts/useDraftSource';
import { usePostEditor } from '../../../hooks/posts/usePostEditor';
import type { RichTextEditorHandle } from '../../../services/device/RichTextEditor';
import { useServices } from '../../../services/ServicesContext';
import { usePalette } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { Banner, Column, FieldError, OfflineBanner, Screen, UnsavedChangesGuard } from '../../ui';
import { DraftImageStrip } from './DraftImageStrip';
import { DraftOptions } from './DraftOptions';
import { DraftTrees } from './DraftTrees';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { TitleInput } from './TitleInput';

interface PostEditorFormProps {
  source: DraftSource;
  onSaved: (postId: string) => void;
  onDiscard: () => void;
}

export function PostEditorForm({ source, onSaved, onDiscard }: PostEditorFormProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { RichTextEditor } = useServices();
  const editor = usePostEditor(source);
  const { draft, updateDraft, draftImages, fieldErrors, savedPost } = editor;
  const bodyRef = useRef<RichTextEditorHandle>(null);
  const [activeFormats, setActiveFormats] = useState<RichTextFormat[]>([]);
  // On a small phone the keyboard leaves room only for the text.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  useEffect(() => {
    if (savedPost) onSaved(savedPost.id);
  }, [savedPost, onSaved]);

  function runWithoutKeyboard(action: () => void): void {
    bodyRef.current?.blur();
    Keyboard.dismiss();
    action();
  }

  const header = (
    <EditorHeader
      isEdit={source.publishedPost !== null}
      isDraftSaved={editor.isModified && !editor.hasSaveFailed}
      isPublishing={editor.isPublishing}
      onPublish={() => runWithoutKeyboard(editor.publishPost)}
      onDiscard={onDiscard}
    />
  );

  return (
    <Screen isScrollable={false} header={header}>
      <Column gap="xs" style={styles.fields}>
        {editor.hasSaveFailed && <Banner message={t('posts.editor.draftNotSaved')} />}
        {editor.publishError ? (
          <Banner tone="error" message={editor.publishError} />
        ) : (
          !isTyping && <OfflineBanner message={t('posts.editor.offline')} />
        )}
        <DraftOptions
          draft={draft}
          publishedCategory={source.publishedPost?.category}
          onChange={updateDraft}
        />
        <FieldError message={fieldErrors.category} />
        <TitleInput
          value={draft.title}
          onChangeText={(title) => updateDraft({ title })}
          onSubmitEditing={() => bodyRef.current?.focus()}
        />
        <FieldError message={fieldErrors.title} />
        <FieldError message={fieldErrors.body} />
      </Column>
      <Column fill>
        <RichTextEditor
          // The editor page reads its colours once, so a change of theme reloads it.
          key={palette.background}
          ref={bodyRef}
          initialHtml={draft.bodyHtml}
          placeholder={t('posts.editor.bodyPlaceholder')}
          accessibilityLabel={t('posts.editor.body')}
          colors={palette}
          onChange={(html) => updateDraft({ bodyHtml: html === EMPTY_DOCUMENT_HTML ? '' : html })}
          onActiveFormatsChange={setActiveFormats}
        />
      </Column>
      <Column style={isTyping && styles.hidden}>
        {draft.type === 'focustree' && (
          <DraftTrees
            sessionIds={draft.sessionIds}
            publishedTrees={source.publishedPost?.trees}
            error={fieldErrors.trees}
            onChange={(sessionIds) => updateDraft({ sessionIds })}
          />
        )}
        {draft.images.length > 0 && (
          <DraftImageStrip draftImages={draftImages} error={fieldErrors.images} />
        )}
      </Column>
      <EditorToolbar
        activeFormats={activeFormats}
        isPickingImages={draftImages.isPicking}
        onToggleFormat={(format) => bodyRef.current?.toggleFormat(format)}
        onAddImages={() => runWithoutKeyboard(draftImages.pickImages)}
      />
      <UnsavedChangesGuard isDirty={editor.isModified && editor.hasSaveFailed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  hidden: { display: 'none' },
});
