import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCategoryName } from '../../hooks/posts/useCategories';
import { usePostTime } from '../../hooks/posts/usePostTime';
import type { PostDetail } from '../../services/api/generated';
import { sizes, spacing } from '../../styles/tokens';
import { Avatar, Banner, Column, Row, Tag, Text, Touchable } from '../ui';
import { LikeButton } from './LikeButton';
import { PostBody } from './PostBody';
import { PostGallery } from './PostGallery';
import { PostTreesPanel } from './PostTreesPanel';
import { PostTypeTag } from './PostTypeTag';

interface PostArticleProps {
  post: PostDetail;
  onAuthorPress: (userId: string) => void;
}

export function PostArticle({ post, onAuthorPress }: PostArticleProps): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const time = usePostTime(post.createdAt);
  return (
    <Column gap="md">
      {post.hidden && <Banner icon="eye-off-outline" message={t('posts.detail.underReview')} />}
      <Row gap="sm">
        <PostTypeTag type={post.type} />
        <Tag label={getCategoryName(post.category)} />
      </Row>
      <Text selectable role="heading" variant="title" style={styles.title}>
        {post.title}
      </Text>
      <Row gap="md">
        <Touchable
          aria-label={t('posts.openProfile', { name: post.author.nickname })}
          style={styles.author}
          onPress={() => onAuthorPress(post.author.id)}
        >
          <Avatar user={post.author} size={40} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {post.author.nickname}
            </Text>
            <Text variant="caption" color="textSecondary">
              {post.editedAt ? t('posts.edited', { time }) : time}
            </Text>
          </Column>
        </Touchable>
        <LikeButton isOutlined post={post} />
      </Row>
      {post.trees && <PostTreesPanel trees={post.trees} treeHeight={128} />}
      {post.bodyHtml !== '' && <PostBody html={post.bodyHtml} />}
      {post.images.length > 0 && <PostGallery images={post.images} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 31, letterSpacing: -0.6 },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
