import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarDays, type LocalDate } from '../../domain/dates/localDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Chip, ChipGroup } from '../ui';

interface DueDateFieldProps {
  value: LocalDate | null;
  today: LocalDate;
  onChange: (dueDate: LocalDate | null) => void;
  onPick: () => void;
}

export function DueDateField({ value, today, onChange, onPick }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const shortcuts = [
    { label: t('todos.dates.none'), date: null },
    { label: t('todos.dates.today'), date: today },
    { label: t('todos.dates.tomorrow'), date: addCalendarDays(today, 1) },
  ];
  const pickedDate = shortcuts.some(({ date }) => date === value) ? null : value;

  return (
    <ChipGroup>
      {shortcuts.map(({ label, date }) => (
        <Chip
          key={label}
          label={label}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <Chip
        role="button"
        icon={pickedDate ? undefined : 'calendar-outline'}
        label={pickedDate ? formatDate(pickedDate, 'dayMonthShort') : t('todos.dates.pick')}
        isSelected={pickedDate !== null}
        onPress={onPick}
      />
    </ChipGroup>
  );
}
