import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { setPasswordMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { passwordUpdateSchema } from '../../services/forms/authSchemas';
import { setCurrentUser } from '../../store/authStore';
import { showToast } from '../../store/toastStore';
import { PasswordField } from '../auth/PasswordField';
import { ListRow, Sheet, SubmitButton, Text } from '../ui';

export function PasswordRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { hasPassword } = useCurrentUser();
  const title = t(hasPassword ? 'settings.password.change' : 'settings.password.set');
  return (
    <>
      <ListRow title={title} icon="key-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <PasswordSheet title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PasswordSheet({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(passwordUpdateSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const setPassword = useMutation({
    ...setPasswordMutation(),
    onSuccess: () => {
      setCurrentUser({ ...user, hasPassword: true });
      showToast(t('settings.password.saved'));
      onClose();
    },
  });
  const submitForm = handleSubmit((body) => setPassword.mutate({ body }));
  return (
    <Sheet
      isVisible
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          mutation={setPassword}
          onPress={submitForm}
        />
      }
    >
      {user.hasPassword && (
        <>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('settings.password.current')}
            autoComplete="current-password"
          />
          <Text variant="caption" color="textSecondary">
            {t('settings.password.currentHint')}
          </Text>
        </>
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label={t('settings.password.new')}
        autoComplete="new-password"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="caption" color="textSecondary">
        {t('settings.password.hint')}
      </Text>
    </Sheet>
  );
}
