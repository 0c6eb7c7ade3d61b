import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EXAM_NAME_MAX_LENGTH } from '../../domain/exams/examList';
import { useDeletePersonalExam, useSavePersonalExam } from '../../hooks/exams/useExamMutations';
import { useToday } from '../../hooks/ui/useToday';
import { getErrorMessage } from '../../services/api/errors';
import type { ExamResponse } from '../../services/api/generated';
import { createTextSchema } from '../../services/forms/textSchema';
import { showErrorToast, showToast } from '../../store/toastStore';
import { Button, ConfirmDialog, DatePicker, FieldError, FormTextField, Sheet } from '../ui';

const examSchema = z.object({
  name: createTextSchema(1, EXAM_NAME_MAX_LENGTH),
  date: z.iso.date({ error: () => translate('exams.editor.dateRequired') }),
});

interface PersonalExamSheetProps {
  /** The exam to edit. Without one the sheet adds an exam. */
  exam?: ExamResponse;
  onClose: () => void;
}

export function PersonalExamSheet({ exam, onClose }: PersonalExamSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveExam = useSavePersonalExam(exam?.id);
  const deleteExam = useDeletePersonalExam();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(examSchema),
    defaultValues: { name: exam?.nameEn ?? '', date: exam?.date ?? '' },
  });
  const date = useController({ control, name: 'date' });
  const saveError = saveExam.isError ? getErrorMessage(saveExam.error) : undefined;

  const submitExam = handleSubmit((values) =>
    saveExam.mutate(values, {
      onSuccess: () => {
        showToast(t('exams.editor.saved', { name: values.name }));
        onClose();
      },
    }),
  );
  const footer = (
    <>
      <FieldError message={date.fieldState.error?.message ?? saveError} />
      <Button
        label={t('common.actions.save')}
        isLoading={saveExam.isPending}
        onPress={submitExam}
      />
      {exam && (
        <Button
          variant="dangerText"
          label={t('exams.editor.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </>
  );
  return (
    <>
      <Sheet
        isVisible
        title={t(exam ? 'exams.editor.editTitle' : 'exams.editor.newTitle')}
        isDirty={formState.isDirty}
        footer={footer}
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('exams.editor.name')}
          characterLimit={EXAM_NAME_MAX_LENGTH}
          enterKeyHint="done"
        />
        <DatePicker
          value={date.field.value || null}
          minDate={today}
          onChange={date.field.onChange}
        />
      </Sheet>
      {exam && (
        <ConfirmDialog
          isVisible={isConfirmingDelete}
          title={t('exams.editor.deleteTitle')}
          message={t('exams.editor.deleteMessage', { name: exam.nameEn })}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          isLoading={deleteExam.isPending}
          onConfirm={() =>
            deleteExam.mutate(exam.id, { onSuccess: onClose, onError: showErrorToast })
          }
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
