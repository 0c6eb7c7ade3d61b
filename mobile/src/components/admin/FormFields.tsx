import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { Chip, ChipGroup, Column, DatePickerSheet, FieldError, FieldLabel } from '../ui';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values> & { options: { value: string; label: string }[] }): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Column role="radiogroup" aria-label={label}>
      <FieldLabel label={label} />
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Offers a chip with this label that clears the date. */
  emptyLabel?: string;
  /** The date whose month opens while the field is empty. */
  initialDate?: string;
}

/** The field's value is a `LocalDate`, or an empty string. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  emptyLabel,
  initialDate,
}: DateFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const dateText = field.value
    ? formatDate(field.value, 'dayMonthYear')
    : t('admin.exams.pickDate');
  return (
    <Column>
      <FieldLabel label={label} />
      <ChipGroup>
        {emptyLabel && (
          <Chip label={emptyLabel} isSelected={!field.value} onPress={() => field.onChange('')} />
        )}
        <Chip
          role="button"
          icon="calendar-outline"
          aria-label={`${label}: ${dateText}`}
          label={dateText}
          isSelected={Boolean(field.value)}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      <DatePickerSheet
        isVisible={isPicking}
        title={label}
        value={field.value || initialDate || null}
        onChange={field.onChange}
        onClose={() => setIsPicking(false)}
      />
    </Column>
  );
}

export function CheckInKindField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const options = (['wake', 'sleep'] as const).map((value) => ({
    value,
    label: t(`admin.kinds.${value}`),
  }));
  return <ChoiceField {...props} label={t('admin.shownAt')} options={options} />;
}
