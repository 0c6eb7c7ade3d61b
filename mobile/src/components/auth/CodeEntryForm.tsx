import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendSignInCode, useSignIn } from '../../hooks/auth/useSignIn';
import { useClockValue } from '../../hooks/ui/useToday';
import { codeSchema } from '../../services/forms/authSchemas';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../store/toastStore';
import { Button, FormTextField, Row, Text, SubmitButton } from '../ui';

const RESEND_INTERVAL_SECONDS = 60;

interface CodeEntryFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeEntryForm({ email, onChangeEmail }: CodeEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) => signIn.mutate({ email, code }));
  return (
    <>
      <Text color="textSecondary">{t('auth.codeSent', { email })}</Text>
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label={t('auth.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitButton label={t('auth.signIn')} mutation={signIn} onPress={submitForm} />
      <Row justify="space-between" wrap>
        <Button variant="text" size="small" label={t('auth.changeEmail')} onPress={onChangeEmail} />
        <ResendButton email={email} />
      </Row>
    </>
  );
}

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const sendCode = useSendSignInCode();
  const [sentAt, setSentAt] = useState(clock.getWallTime);
  const seconds = useClockValue((wallTime) =>
    Math.max(0, RESEND_INTERVAL_SECONDS - Math.floor((wallTime - sentAt) / 1000)),
  );
  const resendCode = (): void =>
    sendCode.mutate(email, {
      onSuccess: () => {
        setSentAt(clock.getWallTime());
        showToast(t('auth.codeResent'));
      },
      onError: showErrorToast,
    });
  return (
    <Button
      variant="text"
      size="small"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      disabled={seconds > 0}
      isLoading={sendCode.isPending}
      onPress={resendCode}
    />
  );
}
