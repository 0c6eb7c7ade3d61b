import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { extractJoinCode, JOIN_CODE_LENGTH } from '../../domain/coStudy/joinCode';
import { getErrorMessage } from '../../services/api/errors';
import type { RoomSummary } from '../../services/api/generated';
import { findRoomByCodeMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { Button, FormTextField, Sheet, Text } from '../ui';

interface JoinByCodeSheetProps {
  onFound: (room: RoomSummary, code: string) => void;
  onClose: () => void;
}

const codeSchema = z.object({
  code: z
    .string()
    .overwrite(extractJoinCode)
    .length(JOIN_CODE_LENGTH, { error: () => translate('rooms.code.invalid') }),
});

export function JoinByCodeSheet({ onFound, onClose }: JoinByCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const lookup = useMutation({
    ...findRoomByCodeMutation(),
    onSuccess: (room, { body }) => onFound(room, body.code),
  });
  const submitCode = handleSubmit((body) => lookup.mutate({ body }));

  return (
    <Sheet
      isVisible
      title={t('rooms.code.title')}
      onClose={onClose}
      footer={
        <Button label={t('rooms.code.submit')} isLoading={lookup.isPending} onPress={submitCode} />
      }
    >
      <Text color="textSecondary">{t('rooms.code.hint')}</Text>
      <FormTextField
        control={control}
        name="code"
        icon="keypad-outline"
        label={t('rooms.code.label')}
        inputMode="numeric"
        autoFocus
        error={lookup.error ? getErrorMessage(lookup.error) : undefined}
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
