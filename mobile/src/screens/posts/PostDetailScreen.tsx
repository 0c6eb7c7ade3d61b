import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentComposer } from '../../components/posts/comments/CommentComposer';
import { PostMenuButton } from '../../components/posts/PostMenuButton';
import { PostThread } from '../../components/posts/PostThread';
import { FocusGate } from '../../components/timer/FocusGate';
import { EmptyState, ListSkeleton, QueryView, Screen, StackHeader } from '../../components/ui';
import { usePost } from '../../hooks/posts/usePost';
import type { CommentResponse } from '../../services/api/generated';

export function PostDetailScreen({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  return (
    <FocusGate>
      <PostDetailContent key={route.params.postId} postId={route.params.postId} />
    </FocusGate>
  );
}

function PostDetailContent({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, isUnavailable } = usePost(postId);
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const post = isUnavailable ? undefined : query.data;
  const header = (
    <StackHeader title={t('posts.detail.title')} actions={post && <PostMenuButton post={post} />} />
  );

  if (post) {
    // The list lays the new comment out in the next frame.
    const showNewComment = (): void =>
      void requestAnimationFrame(() => listRef.current?.scrollToEnd());
    return (
      <Screen
        isScrollable={false}
        header={header}
        footer={<CommentComposer postId={postId} onSent={showNewComment} />}
      >
        <PostThread post={post} listRef={listRef} onRefresh={query.refetch} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {isUnavailable ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('posts.detail.unavailableTitle')}
          message={t('posts.detail.unavailableMessage')}
          action={{ label: t('posts.detail.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView
          query={query}
          errorTitle={t('posts.detail.loadError')}
          skeleton={<ListSkeleton variant="cards" />}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
