import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../components/profile/ProfileFields';
import { Button, Screen, SubmitButton, TabHeader, Text } from '../../components/ui';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useProfileForm();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  return (
    <Screen
      header={<TabHeader title={t('profile.setupTitle')} />}
      footer={
        <SubmitButton
          label={t('profile.continue')}
          mutation={updateProfile}
          onPress={handleSubmit((profile) => updateProfile.mutate(profile))}
        />
      }
    >
      <Text color="textSecondary">{t('profile.setupSubtitle')}</Text>
      <ProfileFields control={control} />
      <Button
        variant="text"
        size="small"
        label={t('profile.useAnotherAccount')}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}
