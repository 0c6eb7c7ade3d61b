import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '../../hooks/auth/useSignIn';
import { passwordSignInSchema } from '../../services/forms/authSchemas';
import { Button, SubmitButton } from '../ui';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface PasswordSignInFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
  onForgotPassword: () => void;
}

export function PasswordSignInForm({
  initialEmail,
  onEmailChange,
  onForgotPassword,
}: PasswordSignInFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));
  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={(event) => onEmailChange(event.nativeEvent.text)}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitButton label={t('auth.signIn')} mutation={signIn} onPress={submitForm} />
      <Button
        variant="text"
        size="small"
        label={t('auth.forgotPassword')}
        onPress={onForgotPassword}
      />
    </>
  );
}
