import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamResponse } from '../../services/api/generated';
import { Button, Column, Row, Text } from '../ui';
import { ExamCountdownCard } from './ExamCountdownCard';

interface PinnedExamCardProps {
  exam: ExamResponse;
  onOpen: () => void;
}

/** The countdown at the top of the calendar, with the way to the prep group or the editor. */
export function PinnedExamCard({ exam, onOpen }: PinnedExamCardProps): ReactElement {
  const { t } = useTranslation();
  const isPersonal = exam.source === 'personal';
  return (
    <ExamCountdownCard exam={exam} isPinned>
      <Row gap="sm">
        <Column fill>
          <Text variant="caption">
            {isPersonal
              ? t('exams.privateNote')
              : t('exams.group.memberSummary', { count: exam.memberCount })}
          </Text>
        </Column>
        <Button
          size="small"
          label={t(isPersonal ? 'common.actions.edit' : 'exams.group.open')}
          onPress={onOpen}
        />
      </Row>
    </ExamCountdownCard>
  );
}
