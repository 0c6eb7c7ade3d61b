import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../hooks/posts/usePost';
import type { PostDetail } from '../../services/api/generated';
import { IconButton } from '../ui';
import { ContentMenu } from './ContentMenu';

export function PostMenuButton({ post }: { post: PostDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { deletePost, isDeleting } = useDeletePost(post.id, () => navigation.goBack());
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('posts.menu.post.title')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ContentMenu
        targetType="post"
        target={post}
        isVisible={isMenuVisible}
        isDeleting={isDeleting}
        onEdit={() => navigation.navigate('PostEditor', { postId: post.id })}
        onDelete={deletePost}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
