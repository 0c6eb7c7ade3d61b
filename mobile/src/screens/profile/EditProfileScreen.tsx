import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../components/profile/ProfileFields';
import { Screen, StackHeader, SubmitButton, UnsavedChangesGuard } from '../../components/ui';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { showToast } from '../../store/toastStore';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useProfileForm();
  const updateProfile = useUpdateProfile();
  const isSaved = updateProfile.isSuccess;

  // Leaves only after the render in which the guard is off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const submitForm = handleSubmit((profile) =>
    updateProfile.mutate(profile, { onSuccess: () => showToast(t('profile.saved')) }),
  );
  return (
    <Screen
      header={<StackHeader title={t('profile.editTitle')} />}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          mutation={updateProfile}
          onPress={submitForm}
        />
      }
    >
      <ProfileFields control={control} />
      <UnsavedChangesGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
