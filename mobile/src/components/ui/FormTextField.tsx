import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value'> &
  Pick<UseControllerProps<Values, UseControllerProps<Values>['name'], Output>, 'control' | 'name'>;

/** A `TextField` bound to a react-hook-form field, with that field's error under it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...fieldProps}
    />
  );
}
