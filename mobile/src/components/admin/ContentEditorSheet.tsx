import type { ReactElement, ReactNode } from 'react';
import { Controller, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdminMutation } from '../../hooks/admin/useAdminMutation';
import { getErrorMessage } from '../../services/api/errors';
import { showToast } from '../../store/toastStore';
import { Banner, Button, Sheet, SwitchRow } from '../ui';
import type { ContentKind } from './ContentList';

interface ContentEditorSheetProps<Values extends { isActive: boolean }> {
  kind: ContentKind;
  isNew: boolean;
  form: UseFormReturn<Values>;
  saveValues: (values: Values) => Promise<unknown>;
  onClose: () => void;
  /** Follows the active switch. */
  lastRow?: ReactNode;
  children: ReactNode;
}

/** The frame of every content editor: its fields, the active switch, Save, and a failed save. */
export function ContentEditorSheet<Values extends { isActive: boolean }>({
  kind,
  isNew,
  form,
  saveValues,
  onClose,
  lastRow,
  children,
}: ContentEditorSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const save = useAdminMutation(saveValues);
  const submitForm = form.handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => {
        onClose();
        showToast(t('admin.saved'));
      },
    }),
  );
  return (
    <Sheet
      isVisible
      title={t(`admin.${kind}.${isNew ? 'newTitle' : 'editTitle'}`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {save.isError && <Banner tone="error" message={getErrorMessage(save.error)} />}
          <Button
            label={t('common.actions.save')}
            isLoading={save.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {children}
      <Controller
        control={form.control}
        name={'isActive' as Path<Values>}
        render={({ field }) => (
          <SwitchRow
            title={t('admin.active')}
            subtitle={t(`admin.${kind}.inactiveEffect`)}
            value={Boolean(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      {lastRow}
    </Sheet>
  );
}
