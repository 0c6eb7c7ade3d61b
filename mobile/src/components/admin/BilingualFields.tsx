import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextFieldProps } from '../ui';

interface BilingualFieldsProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'label' | 'characterLimit' | 'multiline' | 'placeholder'
> {
  control: Control<Values>;
  englishName: Path<Values>;
  chineseName: Path<Values>;
}

/** The English and the Chinese text of one property. */
export function BilingualFields<Values extends FieldValues>({
  label,
  englishName,
  chineseName,
  ...fieldProps
}: BilingualFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        hasVisibleLabel
        name={englishName}
        label={t('admin.inEnglish', { label })}
        {...fieldProps}
      />
      <FormTextField
        hasVisibleLabel
        name={chineseName}
        label={t('admin.inChinese', { label })}
        {...fieldProps}
      />
    </>
  );
}
