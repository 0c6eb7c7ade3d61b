import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { createQuote, updateQuote, type QuoteResponse } from '../../services/api/generated';
import { BilingualFields } from './BilingualFields';
import { ContentEditorSheet } from './ContentEditorSheet';
import type { ContentEditorProps } from './ContentList';
import { MAX_LENGTHS, quoteSchema } from './contentSchemas';
import { CheckInKindField } from './FormFields';

type QuoteValues = z.infer<typeof quoteSchema>;

export function QuoteEditor({ item, onClose }: ContentEditorProps<QuoteResponse>): ReactElement {
  const { t } = useTranslation();
  const form = useForm<QuoteValues>({
    resolver: zodResolver(quoteSchema),
    defaultValues: {
      kind: 'wake',
      textEn: '',
      textZh: '',
      isActive: true,
      ...item,
      authorEn: item?.authorEn ?? '',
      authorZh: item?.authorZh ?? '',
    },
  });

  function saveQuote(values: QuoteValues): Promise<unknown> {
    const body = {
      ...values,
      authorEn: values.authorEn || null,
      authorZh: values.authorZh || null,
    };
    return item ? updateQuote({ path: { quote_id: item.id }, body }) : createQuote({ body });
  }

  return (
    <ContentEditorSheet
      kind="quotes"
      isNew={!item}
      form={form}
      saveValues={saveQuote}
      onClose={onClose}
    >
      <BilingualFields
        multiline
        control={form.control}
        englishName="textEn"
        chineseName="textZh"
        label={t('admin.quotes.text')}
        characterLimit={MAX_LENGTHS.quoteText}
      />
      <BilingualFields
        control={form.control}
        englishName="authorEn"
        chineseName="authorZh"
        label={t('admin.quotes.author')}
        placeholder={t('admin.optional')}
        characterLimit={MAX_LENGTHS.quoteAuthor}
      />
      <CheckInKindField control={form.control} name="kind" />
    </ContentEditorSheet>
  );
}
