import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  createCatalogueExam,
  updateCatalogueExam,
  type CatalogueExamResponse,
} from '../../services/api/generated';
import { BilingualFields } from './BilingualFields';
import { ContentEditorSheet } from './ContentEditorSheet';
import type { ContentEditorProps } from './ContentList';
import { DATE_STATUSES, EXAM_CATEGORIES, examSchema, MAX_LENGTHS } from './contentSchemas';
import { ChoiceField, DateField } from './FormFields';

type ExamValues = z.infer<typeof examSchema>;

const NEW_EXAM: ExamValues = {
  nameEn: '',
  nameZh: '',
  category: 'entrance',
  date: '',
  endDate: '',
  dateStatus: 'confirmed',
  isActive: true,
};

export function ExamEditor({
  item,
  onClose,
}: ContentEditorProps<CatalogueExamResponse>): ReactElement {
  const { t } = useTranslation();
  const form = useForm<ExamValues>({
    resolver: zodResolver(examSchema),
    defaultValues: item ? { ...item, endDate: item.endDate ?? '' } : NEW_EXAM,
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });

  function saveExam(values: ExamValues): Promise<unknown> {
    const body = { ...values, endDate: values.endDate || null };
    return item
      ? updateCatalogueExam({ path: { exam_id: item.id }, body })
      : createCatalogueExam({ body });
  }

  return (
    <ContentEditorSheet
      kind="exams"
      isNew={!item}
      form={form}
      saveValues={saveExam}
      onClose={onClose}
    >
      <BilingualFields
        control={control}
        englishName="nameEn"
        chineseName="nameZh"
        label={t('admin.name')}
        characterLimit={MAX_LENGTHS.examName}
      />
      <DateField control={control} name="date" label={t('admin.exams.date')} />
      <DateField
        control={control}
        name="endDate"
        label={t('admin.exams.endDate')}
        emptyLabel={t('admin.exams.oneDay')}
        initialDate={date}
      />
      <ChoiceField
        control={control}
        name="dateStatus"
        label={t('admin.exams.dateStatus')}
        options={DATE_STATUSES.map((value) => ({
          value,
          label: t(`admin.exams.dateStatuses.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('admin.exams.category')}
        options={EXAM_CATEGORIES.map((value) => ({ value, label: t(`exams.categories.${value}`) }))}
      />
    </ContentEditorSheet>
  );
}
