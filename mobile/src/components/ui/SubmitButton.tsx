import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isTransientError } from '../../services/api/errors';
import { Banner } from './Banner';
import { Button } from './Button';
import { FieldError } from './TextField';

interface SubmitButtonProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  onPress: () => void;
}

/** A form's button with the request's error above it. After a network failure it offers a retry. */
export function SubmitButton({ label, mutation, onPress }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const message = mutation.error ? getErrorMessage(mutation.error) : undefined;
  const canRetry = isTransientError(mutation.error);
  return (
    <>
      {message && canRetry ? (
        <Banner icon="cloud-offline-outline" message={message} />
      ) : (
        <FieldError message={message} />
      )}
      <Button
        label={canRetry ? t('common.actions.retry') : label}
        icon={canRetry ? 'refresh' : undefined}
        isLoading={mutation.isPending}
        onPress={onPress}
      />
    </>
  );
}
