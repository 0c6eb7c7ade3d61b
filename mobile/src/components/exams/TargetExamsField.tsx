import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExamName } from '../../hooks/exams/useExamName';
import { Button, Chip, ChipGroup, Column, FieldLabel, Sheet } from '../ui';
import { TargetExamOptions } from './TargetExamOptions';

interface TargetExamsFieldProps {
  /** Ids of catalogue exams. */
  value: string[];
  onChange: (examIds: string[]) => void;
}

export function TargetExamsField({ value, onChange }: TargetExamsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);
  const toggleExam = (examId: string): void =>
    onChange(value.includes(examId) ? value.filter((id) => id !== examId) : [...value, examId]);
  return (
    <Column gap="xs">
      <FieldLabel label={t('exams.targets.label')} />
      <ChipGroup>
        {value.map((examId) => (
          <TargetExamChip key={examId} examId={examId} onRemove={() => toggleExam(examId)} />
        ))}
        <Chip
          role="button"
          icon="add"
          label={t('exams.targets.choose')}
          onPress={() => setIsChoosing(true)}
        />
      </ChipGroup>
      <Sheet
        isVisible={isChoosing}
        title={t('exams.targets.label')}
        footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <TargetExamOptions selectedIds={value} onToggle={toggleExam} />
      </Sheet>
    </Column>
  );
}

interface TargetExamChipProps {
  examId: string;
  onRemove: () => void;
}

function TargetExamChip({ examId, onRemove }: TargetExamChipProps): ReactElement {
  const { t } = useTranslation();
  const name = useExamName(examId) ?? t('exams.targets.unnamed');
  return (
    <Chip
      role="button"
      isSelected
      label={name}
      aria-label={t('exams.targets.remove', { name })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
