import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { ReportCreate, ReportReason } from '../../services/api/generated';
import { createReportMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { createTextSchema } from '../../services/forms/textSchema';
import { showToast } from '../../store/toastStore';
import { refreshPost } from '../posts/postCache';

export const REPORT_DETAILS_MAX_LENGTH = 300;
export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'privacy',
  'cheating',
  'other',
] as const satisfies ReportReason[];

export type ReportTarget = Pick<ReportCreate, 'targetType' | 'targetId'>;

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, { error: () => t('moderation.reasonRequired') }),
  details: createTextSchema(0, REPORT_DETAILS_MAX_LENGTH),
});

interface ReportForm {
  form: UseFormReturn<z.infer<typeof reportSchema>>;
  mutation: { error: unknown; isPending: boolean };
  submitReport: () => void;
}

export function useReportForm(target: ReportTarget, onSent: () => void): ReportForm {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const mutation = useMutation({
    ...createReportMutation(),
    onSuccess() {
      showToast(t('moderation.sent'));
      // This may have been the report that hides the post.
      if (target.targetType === 'post') void refreshPost(queryClient, target.targetId);
      onSent();
    },
  });
  const submit = form.handleSubmit((values) => mutation.mutate({ body: { ...target, ...values } }));
  return { form, mutation, submitReport: () => void submit() };
}
