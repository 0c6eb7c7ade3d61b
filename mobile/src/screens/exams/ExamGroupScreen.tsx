import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamGroupMemberRow } from '../../components/exams/ExamGroupMemberRow';
import { ExamGroupSummary } from '../../components/exams/ExamGroupSummary';
import { PinExamButton } from '../../components/exams/PinExamButton';
import { UserProfileSheet } from '../../components/partners/UserProfileSheet';
import { Button, EmptyState, PagedList, QueryView, Screen, StackHeader } from '../../components/ui';
import { useExam, useExamGroupMembers } from '../../hooks/exams/useExamGroup';
import { useSetGroupMembership } from '../../hooks/exams/useExamMutations';
import { usePinnedExam } from '../../hooks/exams/usePinnedExam';
import { showErrorToast } from '../../store/toastStore';

export function ExamGroupScreen({ route }: StaticScreenProps<{ examId: string }>): ReactElement {
  const { examId } = route.params;
  const { t } = useTranslation();
  const examQuery = useExam(examId);
  const members = useExamGroupMembers(examId);
  const setMembership = useSetGroupMembership(examId);
  const isPinned = usePinnedExam().data?.id === examId;
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const exam = examQuery.data;

  const header = (
    <StackHeader
      title={t('exams.group.title')}
      actions={exam && <PinExamButton exam={exam} isPinned={isPinned} unpinnedVariant="outline" />}
    />
  );
  const footer = exam && (exam.isJoined || exam.isActive) && (
    <Button
      variant={exam.isJoined ? 'secondary' : 'primary'}
      label={t(exam.isJoined ? 'exams.group.leave' : 'exams.group.join')}
      isLoading={setMembership.isPending}
      onPress={() => setMembership.mutate(!exam.isJoined, { onError: showErrorToast })}
    />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={!exam}>
      <QueryView query={examQuery} errorTitle={t('exams.group.loadError')}>
        {(loadedExam) => (
          <PagedList
            query={members}
            header={<ExamGroupSummary exam={loadedExam} isPinned={isPinned} />}
            keyExtractor={(member) => member.user.id}
            renderItem={({ item }) => <ExamGroupMemberRow member={item} onOpen={setOpenUserId} />}
            errorTitle={t('exams.group.loadError')}
            emptyState={
              <EmptyState
                icon="people-outline"
                title={t('exams.group.emptyTitle')}
                message={t('exams.group.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      <UserProfileSheet userId={openUserId} onDismiss={() => setOpenUserId(null)} />
    </Screen>
  );
}
