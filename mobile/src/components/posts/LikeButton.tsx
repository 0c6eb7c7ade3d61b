import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useToggleLike } from '../../hooks/posts/useToggleLike';
import type { PostSummary } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { durations, radius, sizes, spacing } from '../../styles/tokens';
import { Icon, Text, Touchable } from '../ui';

interface LikeButtonProps {
  post: Pick<PostSummary, 'id' | 'likes' | 'isLiked'>;
  isOutlined?: boolean;
}

export function LikeButton({ post, isOutlined = false }: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggleLike = useToggleLike();
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = post.isLiked ? 'error' : 'textSecondary';

  function handlePress(): void {
    const timing = { duration: durations.short };
    if (!post.isLiked) scale.set(withSequence(withTiming(1.35, timing), withTiming(1, timing)));
    toggleLike(post);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={post.isLiked}
      aria-label={t('posts.likes', { count: post.likes })}
      style={[styles.button, isOutlined && styles.outlined]}
      onPress={handlePress}
    >
      <Animated.View style={heartStyle}>
        <Icon name={post.isLiked ? 'heart' : 'heart-outline'} size={19} color={color} />
      </Animated.View>
      <Text variant={isOutlined ? 'bodyStrong' : 'caption'} color={color}>
        {post.likes}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  outlined: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
