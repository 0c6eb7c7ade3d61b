import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetExamName } from '../../hooks/exams/useExamName';
import { usePinExam } from '../../hooks/exams/usePinnedExam';
import type { ExamResponse } from '../../services/api/generated';
import { IconButton } from '../ui';

interface PinExamButtonProps {
  exam: ExamResponse;
  isPinned: boolean;
  unpinnedVariant: 'plain' | 'outline';
}

export function PinExamButton({
  exam,
  isPinned,
  unpinnedVariant,
}: PinExamButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useGetExamName()(exam);
  const pinExam = usePinExam();
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      variant={isPinned ? 'tonal' : unpinnedVariant}
      label={t(isPinned ? 'exams.unpin' : 'exams.pin', { name })}
      disabled={pinExam.isPending}
      onPress={() => pinExam.mutate(isPinned ? null : exam.id)}
    />
  );
}
