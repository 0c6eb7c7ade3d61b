import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamAgenda } from '../../components/exams/ExamAgenda';
import { PersonalExamSheet } from '../../components/exams/PersonalExamSheet';
import { PinnedExamCard } from '../../components/exams/PinnedExamCard';
import { IconButton, OfflineBanner, QueryView, Screen, StackHeader } from '../../components/ui';
import { hasExamEnded } from '../../domain/exams/countdown';
import { useExams } from '../../hooks/exams/useExams';
import { usePinnedExam } from '../../hooks/exams/usePinnedExam';
import { useToday } from '../../hooks/ui/useToday';
import type { ExamResponse } from '../../services/api/generated';

export function ExamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const exams = useExams();
  const { data: pinnedExam, refetch: refetchPinnedExam } = usePinnedExam();
  const [editor, setEditor] = useState<{ exam?: ExamResponse } | null>(null);

  const addExam = (): void => setEditor({});
  const openExam = useCallback(
    (exam: ExamResponse) => {
      if (exam.source === 'personal') setEditor({ exam });
      else navigation.navigate('ExamGroup', { examId: exam.id });
    },
    [navigation],
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('exams.title')}
          actions={
            <IconButton variant="filled" icon="add" label={t('exams.add')} onPress={addExam} />
          }
        />
      }
      onRefresh={() => Promise.all([exams.refetch(), refetchPinnedExam()])}
    >
      {exams.data && <OfflineBanner message={t('common.offline.showingSaved')} />}
      {pinnedExam && !hasExamEnded(pinnedExam, today) && (
        <PinnedExamCard exam={pinnedExam} onOpen={() => openExam(pinnedExam)} />
      )}
      <QueryView query={exams} errorTitle={t('exams.loadError')}>
        {(items) => (
          <ExamAgenda
            exams={items}
            pinnedExamId={pinnedExam?.id}
            onOpen={openExam}
            onAdd={addExam}
          />
        )}
      </QueryView>
      {editor && <PersonalExamSheet exam={editor.exam} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
