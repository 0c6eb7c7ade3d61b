import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useAdminMutation } from '../../hooks/admin/useAdminMutation';
import {
  createCategory,
  deleteCategory,
  updateCategory,
  type CategoryResponse,
} from '../../services/api/generated';
import { showErrorToast } from '../../store/toastStore';
import { Button, ConfirmDialog, FormTextField } from '../ui';
import { BilingualFields } from './BilingualFields';
import { ContentEditorSheet } from './ContentEditorSheet';
import type { ContentEditorProps } from './ContentList';
import { categorySchema, MAX_LENGTHS } from './contentSchemas';

type CategoryValues = z.infer<typeof categorySchema>;

/** Places a new category after the starter ones. */
const DEFAULT_POSITION = 100;

export function CategoryEditor({
  item,
  onClose,
}: ContentEditorProps<CategoryResponse>): ReactElement {
  const { t } = useTranslation();
  const form = useForm<CategoryValues>({
    resolver: zodResolver(categorySchema),
    defaultValues: {
      nameEn: '',
      nameZh: '',
      isActive: true,
      ...item,
      position: String(item?.position ?? DEFAULT_POSITION),
    },
  });

  function saveCategory(values: CategoryValues): Promise<unknown> {
    const body = { ...values, position: Number(values.position) };
    return item
      ? updateCategory({ path: { category_id: item.id }, body })
      : createCategory({ body });
  }

  return (
    <ContentEditorSheet
      kind="categories"
      isNew={!item}
      form={form}
      saveValues={saveCategory}
      onClose={onClose}
      lastRow={item && <DeleteCategoryButton categoryId={item.id} onDeleted={onClose} />}
    >
      <BilingualFields
        control={form.control}
        englishName="nameEn"
        chineseName="nameZh"
        label={t('admin.name')}
        characterLimit={MAX_LENGTHS.categoryName}
      />
      <FormTextField
        hasVisibleLabel
        control={form.control}
        name="position"
        inputMode="numeric"
        label={t('admin.categories.position')}
      />
    </ContentEditorSheet>
  );
}

function DeleteCategoryButton({
  categoryId,
  onDeleted,
}: {
  categoryId: string;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAdminMutation<void>(() =>
    deleteCategory({ path: { category_id: categoryId } }),
  );
  return (
    <>
      <Button
        variant="dangerText"
        label={t('admin.categories.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        isLoading={deletion.isPending}
        title={t('admin.categories.deleteTitle')}
        message={t('admin.categories.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() =>
          deletion.mutate(undefined, { onSuccess: onDeleted, onError: showErrorToast })
        }
      />
    </>
  );
}
