import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { getErrorCode } from '../../services/api/errors';
import { getPublicProfileOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { radius } from '../../styles/tokens';
import { ReportSheet } from '../moderation/ReportSheet';
import { Button, Column, EmptyState, QueryView, Row, Sheet, Skeleton } from '../ui';
import { BlockUserDialog } from './BlockUserDialog';
import { FollowButton } from './FollowButton';
import { ProfileDetails } from './ProfileDetails';

interface UserProfileSheetProps {
  /** Null hides the sheet. */
  userId: string | null;
  onDismiss: () => void;
}

/** Another learner's public profile, with Follow, Report and Block. */
export function UserProfileSheet({
  userId,
  onDismiss,
}: UserProfileSheetProps): ReactElement | null {
  return userId ? <OpenProfileSheet key={userId} userId={userId} onDismiss={onDismiss} /> : null;
}

function OpenProfileSheet({
  userId,
  onDismiss,
}: UserProfileSheetProps & { userId: string }): ReactElement {
  const { t } = useTranslation();
  const isViewer = useCurrentUser().id === userId;
  const [step, setStep] = useState<'profile' | 'report' | 'block'>('profile');
  const query = useQuery(getPublicProfileOptions({ path: { user_id: userId } }));
  const isUnavailable = getErrorCode(query.error) === 'user_not_found';
  const profile = isUnavailable ? undefined : query.data;

  const footer = profile && !isViewer && (
    <>
      <FollowButton profile={profile} />
      <Row justify="space-evenly">
        <Button
          variant="text"
          size="small"
          icon="flag-outline"
          label={t('partners.profile.report')}
          onPress={() => setStep('report')}
        />
        <Button
          variant="dangerText"
          size="small"
          icon="ban-outline"
          label={t('partners.block.action')}
          onPress={() => setStep('block')}
        />
      </Row>
    </>
  );
  return (
    <>
      <Sheet
        isVisible={step === 'profile'}
        title={t('partners.profile.title')}
        footer={footer}
        onClose={onDismiss}
      >
        {isUnavailable ? (
          <EmptyState icon="person-outline" title={t('partners.profile.unavailable')} />
        ) : (
          <QueryView query={query} skeleton={<ProfileSkeleton />}>
            {(data) => <ProfileDetails profile={data} />}
          </QueryView>
        )}
      </Sheet>
      <ReportSheet
        target={step === 'report' ? { targetType: 'user', targetId: userId } : null}
        onDismiss={() => setStep('profile')}
      />
      <BlockUserDialog
        user={step === 'block' ? (query.data?.user ?? null) : null}
        onBlocked={onDismiss}
        onCancel={() => setStep('profile')}
      />
    </>
  );
}

function ProfileSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      <Row gap="lg">
        <Skeleton width={64} height={64} borderRadius={radius.full} />
        <Column fill gap="sm">
          <Skeleton width="45%" height={20} />
          <Skeleton width="70%" />
        </Column>
      </Row>
      <Skeleton height={88} />
      <Skeleton height={64} />
      <Skeleton height={54} borderRadius={radius.full} />
    </Column>
  );
}
