import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollow } from '../../hooks/partners/useFollow';
import type { PublicProfile } from '../../services/api/generated';
import { Button, type ButtonProps } from '../ui';

interface FollowButtonProps extends Pick<ButtonProps, 'size'> {
  profile: PublicProfile;
}

export function FollowButton({ profile, size }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const follow = useFollow(profile.user.id);
  const name = profile.user.nickname;
  const state = profile.isFollowing ? 'following' : 'follow';
  return (
    <Button
      size={size}
      variant={profile.isFollowing ? 'secondary' : 'primary'}
      label={t(`partners.${state}.label`)}
      aria-label={t(`partners.${state}.accessibleLabel`, { name })}
      disabled={follow.isPending}
      onPress={() => follow.mutate(!profile.isFollowing)}
    />
  );
}
