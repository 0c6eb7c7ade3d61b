import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamResponse } from '../../services/api/generated';
import { Banner, ListCard, ListRow, SectionHeader, Text } from '../ui';
import { ExamCountdownCard } from './ExamCountdownCard';

interface ExamGroupSummaryProps {
  exam: ExamResponse;
  isPinned: boolean;
}

/** What stands above a prep group's members. */
export function ExamGroupSummary({ exam, isPinned }: ExamGroupSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRooms = (): void =>
    navigation.navigate('Tabs', { screen: 'Rooms', params: { examId: exam.id } }, { pop: true });
  return (
    <>
      <ExamCountdownCard exam={exam} isPinned={isPinned} />
      {!exam.isActive && <Banner message={t('exams.group.deactivated')} />}
      {exam.dateStatus === 'estimated' && (
        <Text variant="caption" color="textSecondary">
          {t('exams.group.estimateNote')}
        </Text>
      )}
      <ListCard>
        <ListRow
          icon="videocam-outline"
          title={t('exams.group.rooms')}
          subtitle={t('exams.group.roomsHint')}
          onPress={openRooms}
        />
      </ListCard>
      <SectionHeader
        variant="label"
        title={t('exams.group.members', { total: exam.memberCount })}
      />
    </>
  );
}
