import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PostEditorForm } from '../../components/posts/editor/PostEditorForm';
import { QueryView, Screen, Skeleton, StackHeader } from '../../components/ui';
import { useDraftSource, type EditorParams } from '../../hooks/posts/useDraftSource';
import { playHaptic } from '../../services/device/haptics';

export function PostEditorScreen({
  route,
}: StaticScreenProps<EditorParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = route.params ?? {};
  const isEdit = params.postId !== undefined;
  const query = useDraftSource(params);
  const [discardCount, setDiscardCount] = useState(0);

  const showSavedPost = useCallback(
    (postId: string) => {
      playHaptic('success');
      if (isEdit) navigation.goBack();
      else navigation.dispatch(StackActions.replace('PostDetail', { postId }));
    },
    [navigation, isEdit],
  );

  if (query.data) {
    return (
      <PostEditorForm
        key={discardCount}
        source={discardCount > 0 ? { ...query.data, restoredDraft: null } : query.data}
        onSaved={showSavedPost}
        onDiscard={() => setDiscardCount(discardCount + 1)}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={isEdit ? t('posts.editor.editTitle') : ''} />}>
      <QueryView
        query={query}
        errorTitle={t('posts.detail.loadError')}
        skeleton={isEdit ? <Skeleton height={160} /> : null}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
