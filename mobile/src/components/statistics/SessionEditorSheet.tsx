import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SESSION_NOTE_MAX_LENGTH } from '../../domain/sessions/focusSession';
import {
  canShortenSession,
  getFocusMinutes,
  shortenSession,
  type HistorySession,
} from '../../domain/statistics/sessionHistory';
import { normalizeText } from '../../domain/text/textInput';
import { useLocalStore } from '../../hooks/sync/useLocalStore';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { createTextSchema } from '../../services/forms/textSchema';
import { showErrorToast, showToast } from '../../store/toastStore';
import { Banner, Button, FormTextField, Sheet } from '../ui';
import { SessionRow } from './SessionRow';

interface SessionEditorSheetProps {
  session: HistorySession;
  onClose: () => void;
}

export function SessionEditorSheet({ session, onClose }: SessionEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const store = useLocalStore();
  const canShorten = canShortenSession(session);
  const maxMinutes = getFocusMinutes(session);
  const schema = z.object({
    note: createTextSchema(0, SESSION_NOTE_MAX_LENGTH),
    minutes: z
      .string()
      .transform((text) => Number(normalizeText(text)))
      .refine(
        (minutes) =>
          !canShorten || (Number.isInteger(minutes) && minutes >= 1 && minutes <= maxMinutes),
        t('sessionHistory.editor.minutesError', { max: maxMinutes }),
      ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: session.note ?? '', minutes: String(maxMinutes) },
  });

  const saveMutation = useMutation({
    mutationFn: ({ note, minutes }: z.output<typeof schema>) =>
      store.updateRow('sessions', session.id, {
        note: note || null,
        ...shortenSession(session, minutes),
      }),
    onSuccess: onClose,
  });
  const deleteMutation = useMutation({
    mutationFn: () => store.deleteRow('sessions', session.id),
    onSuccess: () => {
      onClose();
      showToast(t('sessionHistory.deleted'), {
        label: t('common.actions.undo'),
        onPress: () => void store.restoreRow('sessions', session.id).catch(showErrorToast),
      });
    },
  });

  return (
    <Sheet
      isVisible
      title={formatDate(session.localDate, 'fullDate')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {(saveMutation.isError || deleteMutation.isError) && (
            <Banner tone="error" message={t('sessionHistory.editor.saveError')} />
          )}
          <Button
            label={t('common.actions.save')}
            isLoading={saveMutation.isPending}
            onPress={handleSubmit((values) => saveMutation.mutate(values))}
          />
        </>
      }
    >
      <SessionRow session={{ ...session, note: null }} />
      {canShorten && (
        <FormTextField
          control={control}
          name="minutes"
          label={t('sessionHistory.editor.minutes')}
          hasVisibleLabel
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('sessionHistory.editor.note')}
        placeholder={t('sessionHistory.editor.notePlaceholder')}
        hasVisibleLabel
        multiline
        characterLimit={SESSION_NOTE_MAX_LENGTH}
      />
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('sessionHistory.editor.delete')}
        onPress={() => deleteMutation.mutate()}
      />
    </Sheet>
  );
}
