import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  REPORT_DETAILS_MAX_LENGTH,
  REPORT_REASONS,
  useReportForm,
  type ReportTarget,
} from '../../hooks/moderation/useReportForm';
import { Column, FieldError, FormTextField, Icon, ListRow, Sheet, SubmitButton, Text } from '../ui';

export type { ReportTarget };

interface ReportSheetProps {
  /** The sheet is closed while this is null. */
  target: ReportTarget | null;
  onDismiss: () => void;
}

export function ReportSheet({ target, onDismiss }: ReportSheetProps): ReactElement | null {
  return target && <OpenReportSheet target={target} onDismiss={onDismiss} />;
}

function OpenReportSheet({
  target,
  onDismiss,
}: ReportSheetProps & { target: ReportTarget }): ReactElement {
  const { t } = useTranslation();
  const { form, mutation, submitReport } = useReportForm(target, onDismiss);
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  return (
    <Sheet
      isVisible
      title={t(`moderation.titles.${target.targetType}`)}
      isDirty={form.formState.dirtyFields.details}
      onClose={onDismiss}
      footer={
        <>
          <FieldError message={fieldState.error?.message} />
          <SubmitButton label={t('moderation.send')} mutation={mutation} onPress={submitReport} />
        </>
      }
    >
      <Text color="textSecondary">{t('moderation.intro')}</Text>
      <Column role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === field.value}
            title={t(`moderation.reasons.${reason}`)}
            trailing={
              reason === field.value ? (
                <Icon name="checkmark-circle" size={24} color="accent" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="textSecondary" />
              )
            }
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Column>
      <FormTextField
        control={form.control}
        name="details"
        label={t('moderation.details')}
        characterLimit={REPORT_DETAILS_MAX_LENGTH}
      />
    </Sheet>
  );
}
