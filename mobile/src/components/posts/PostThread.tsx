import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useComments } from '../../hooks/posts/useComments';
import type { CommentResponse, PostDetail } from '../../services/api/generated';
import { spacing } from '../../styles/tokens';
import { UserProfileSheet } from '../partners/UserProfileSheet';
import { Column, OfflineBanner, Text, useRefreshControl } from '../ui';
import { CommentListFooter } from './comments/CommentListFooter';
import { CommentMenu } from './comments/CommentMenu';
import { CommentRow } from './comments/CommentRow';
import { PostArticle } from './PostArticle';

interface PostThreadProps {
  post: PostDetail;
  listRef: Ref<FlashListRef<CommentResponse>>;
  onRefresh: () => Promise<unknown>;
}

/** A post and its comments, as one scrolling list. */
export function PostThread({ post, listRef, onRefresh }: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), comments.refetch()]));
  const [profileUserId, setProfileUserId] = useState<string | null>(null);
  const [menu, setMenu] = useState<{ comment: CommentResponse; isVisible: boolean } | null>(null);

  return (
    <>
      <FlashList
        ref={listRef}
        data={comments.data}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            isByPostAuthor={item.author.id === post.author.id}
            onAuthorPress={setProfileUserId}
            onMenuPress={(comment) => setMenu({ comment, isVisible: true })}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        onEndReached={() => {
          if (comments.hasNextPage) void comments.fetchNextPage({ cancelRefetch: false });
        }}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <OfflineBanner message={t('common.offline.showingSaved')} />
            <PostArticle post={post} onAuthorPress={setProfileUserId} />
            <Divider bold />
            <Text role="heading" variant="section">
              {t('posts.comments.count', { count: post.commentCount })}
            </Text>
          </Column>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <CommentListFooter query={comments} />
          </View>
        }
      />
      {menu && (
        <CommentMenu
          key={menu.comment.id}
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
      <UserProfileSheet userId={profileUserId} onDismiss={() => setProfileUserId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  header: { paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.md },
});
