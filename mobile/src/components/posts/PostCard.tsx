import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePostTime } from '../../hooks/posts/usePostTime';
import type { PostSummary } from '../../services/api/generated';
import { sizes, spacing } from '../../styles/tokens';
import { Avatar, Card, Icon, Row, Tag, Text, Touchable } from '../ui';
import { LikeButton } from './LikeButton';
import { PostTreesPanel } from './PostTreesPanel';
import { PostTypeTag } from './PostTypeTag';
import { ThumbnailRow } from './ThumbnailRow';

export const PostCard = memo(function PostCard({ post }: { post: PostSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postTime = usePostTime(post.createdAt);
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });

  return (
    <Card role="article" hasPadding={false}>
      <Touchable style={styles.content} onPress={openPost}>
        <Row gap="sm">
          <PostTypeTag type={post.type} />
          {post.hidden && (
            <Tag tone="error" icon="eye-off-outline" label={t('posts.underReview')} />
          )}
        </Row>
        <Text variant="section" numberOfLines={2}>
          {post.title}
        </Text>
        {post.excerpt !== '' && (
          <Text color="textSecondary" numberOfLines={2}>
            {post.excerpt}
          </Text>
        )}
        {post.trees && <PostTreesPanel trees={post.trees} treeHeight={76} />}
        {post.thumbnailUrls.length > 0 && <ThumbnailRow urls={post.thumbnailUrls} />}
      </Touchable>
      <Row style={styles.footer}>
        <Avatar user={post.author} size={24} />
        <Row fill style={styles.byline}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.nickname}>
            {post.author.nickname}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.time}
          >{`\u00A0· ${postTime}`}</Text>
        </Row>
        <LikeButton post={post} />
        <Touchable
          aria-label={t('posts.comments.count', { count: post.commentCount })}
          style={styles.comments}
          onPress={openPost}
        >
          <Icon name="chatbubble-outline" size={17} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {post.commentCount}
          </Text>
        </Touchable>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  byline: { marginLeft: spacing.sm, overflow: 'hidden' },
  nickname: { flexShrink: 1 },
  time: { flexShrink: 0 },
  comments: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
