import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/dates/localDate';
import { countDaysLeft } from '../../domain/exams/countdown';
import { useGetExamName } from '../../hooks/exams/useExamName';
import type { ExamResponse } from '../../services/api/generated';
import { spacing } from '../../styles/tokens';
import { Column, ListRow, Row } from '../ui';
import { ExamDateTile } from './ExamDateTile';
import { PinExamButton } from './PinExamButton';

interface ExamRowProps {
  exam: ExamResponse;
  today: LocalDate;
  isPinned: boolean;
  onOpen: (exam: ExamResponse) => void;
}

export const ExamRow = memo(function ExamRow({
  exam,
  today,
  isPinned,
  onOpen,
}: ExamRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useGetExamName()(exam);
  const daysLeft = countDaysLeft(exam, today);
  const details = [
    daysLeft
      ? t('exams.daysLeft', { count: daysLeft })
      : t(daysLeft === 0 ? 'exams.today' : 'exams.ended'),
    exam.source === 'personal' && t('exams.personal'),
    exam.dateStatus === 'estimated' && t('exams.expectedDate'),
    exam.isJoined && t('exams.group.joined'),
  ];
  return (
    <Row style={styles.row}>
      <Column fill>
        <ListRow
          title={name}
          subtitle={details.filter(Boolean).join(' · ')}
          leading={<ExamDateTile date={exam.date} />}
          trailing={null}
          onPress={() => onOpen(exam)}
        />
      </Column>
      {daysLeft !== null && (
        <PinExamButton exam={exam} isPinned={isPinned} unpinnedVariant="plain" />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { marginRight: -spacing.xs } });
