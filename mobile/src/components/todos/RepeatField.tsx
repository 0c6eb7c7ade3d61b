import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REPEAT_RULES, type RepeatRule } from '../../domain/todos/todo';
import { Chip, ChipGroup, Column, FieldLabel } from '../ui';

interface RepeatFieldProps {
  value: RepeatRule | null;
  onChange: (repeat: RepeatRule | null) => void;
}

export function RepeatField({ value, onChange }: RepeatFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('todos.editor.repeat');
  return (
    <Column role="radiogroup" aria-label={label}>
      <FieldLabel label={label} />
      <ChipGroup>
        {[null, ...REPEAT_RULES].map((repeat) => (
          <Chip
            key={repeat}
            label={t(`todos.repeat.${repeat ?? 'never'}`)}
            isSelected={repeat === value}
            onPress={() => onChange(repeat)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
