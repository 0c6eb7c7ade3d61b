import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasExamEnded } from '../../domain/exams/countdown';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { usePinnedExam } from '../../hooks/exams/usePinnedExam';
import { useToday } from '../../hooks/ui/useToday';
import { radius } from '../../styles/tokens';
import { ListCard, ListRow, Skeleton, Touchable } from '../ui';
import { COUNTDOWN_CARD_HEIGHT, ExamCountdownCard } from './ExamCountdownCard';

/** Home's countdown to the pinned exam, or an invitation to pin one. */
export function PinnedExamBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { pinnedExamId } = useCurrentUser();
  const { data: exam, isPending } = usePinnedExam();
  const openExams = (): void => navigation.navigate('Exams');

  if (isPending && pinnedExamId !== null) {
    return <Skeleton height={COUNTDOWN_CARD_HEIGHT} borderRadius={radius.card} />;
  }
  if (!exam || hasExamEnded(exam, today)) {
    return (
      <ListCard>
        <ListRow
          icon="pin-outline"
          title={t('exams.pinPrompt.title')}
          subtitle={t('exams.pinPrompt.message')}
          onPress={openExams}
        />
      </ListCard>
    );
  }
  return (
    <Touchable onPress={openExams}>
      <ExamCountdownCard exam={exam} isPinned />
    </Touchable>
  );
}
