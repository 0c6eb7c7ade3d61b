import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePostTime } from '../../../hooks/posts/usePostTime';
import type { CommentResponse } from '../../../services/api/generated';
import { sizes, spacing } from '../../../styles/tokens';
import { Avatar, Column, IconButton, Row, Tag, Text, Touchable } from '../../ui';

interface CommentRowProps {
  comment: CommentResponse;
  isByPostAuthor: boolean;
  onAuthorPress: (userId: string) => void;
  onMenuPress: (comment: CommentResponse) => void;
}

export function CommentRow({
  comment,
  isByPostAuthor,
  onAuthorPress,
  onMenuPress,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const time = usePostTime(comment.createdAt);
  const name = comment.author.nickname;
  return (
    <Row align="flex-start" style={styles.row}>
      <Touchable
        aria-label={t('posts.openProfile', { name })}
        style={styles.avatar}
        onPress={() => onAuthorPress(comment.author.id)}
      >
        <Avatar user={comment.author} size={32} />
      </Touchable>
      <Column fill>
        <Row gap="sm" style={styles.byline}>
          <Text variant="captionStrong" numberOfLines={1} style={styles.nickname}>
            {name}
          </Text>
          {isByPostAuthor && (
            <Tag tone="accent" label={t('posts.comments.author')} style={styles.tag} />
          )}
          <Text variant="caption" color="textSecondary">
            {comment.editedAt ? t('posts.edited', { time }) : time}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Column>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('posts.comments.options', { name })}
        style={styles.menu}
        onPress={() => onMenuPress(comment)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, paddingTop: spacing.xs },
  byline: { minHeight: spacing.xl },
  nickname: { flexShrink: 1 },
  tag: { alignSelf: 'center', flexShrink: 0, paddingVertical: 1, paddingHorizontal: spacing.sm },
  menu: { marginTop: -spacing.sm, marginRight: -spacing.md },
});
