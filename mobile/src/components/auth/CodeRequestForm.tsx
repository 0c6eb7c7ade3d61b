import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendSignInCode } from '../../hooks/auth/useSignIn';
import { getErrorCode } from '../../services/api/errors';
import { codeRequestSchema } from '../../services/forms/authSchemas';
import { Text, SubmitButton } from '../ui';
import { EmailField } from './EmailField';

interface CodeRequestFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (email: string) => void;
}

export function CodeRequestForm({
  initialEmail,
  onEmailChange,
  onCodeSent,
}: CodeRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSettled: (_reply, error) => {
        // The code of under a minute ago is still valid, so it can be entered.
        if (!error || getErrorCode(error) === 'code_recently_sent') onCodeSent(email);
      },
    }),
  );
  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onChange={(event) => onEmailChange(event.nativeEvent.text)}
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitButton label={t('auth.sendCode')} mutation={sendCode} onPress={submitForm} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.newUserHint')}
      </Text>
    </>
  );
}
