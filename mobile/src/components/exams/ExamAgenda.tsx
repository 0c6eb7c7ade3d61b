import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasExamEnded } from '../../domain/exams/countdown';
import { groupUpcomingExams, matchesExamSearch } from '../../domain/exams/examList';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { ExamCategory, type ExamResponse } from '../../services/api/generated';
import { Chip, ChipRow, EmptyState, ListCard, SearchField, SectionHeader } from '../ui';
import { ExamRow } from './ExamRow';

type ExamFilter = 'all' | 'personal' | ExamCategory;

const FILTERS: ExamFilter[] = ['all', 'personal', ...Object.values(ExamCategory)];

interface ExamAgendaProps {
  exams: ExamResponse[];
  pinnedExamId: string | undefined;
  onOpen: (exam: ExamResponse) => void;
  onAdd: () => void;
}

function matchesFilter(exam: ExamResponse, filter: ExamFilter): boolean {
  return filter === 'all' || filter === (exam.source === 'personal' ? 'personal' : exam.category);
}

/** The exams by month, under a search field and category chips. */
export function ExamAgenda({ exams, pinnedExamId, onOpen, onAdd }: ExamAgendaProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ExamFilter>('all');
  const addAction = { label: t('exams.add'), onPress: onAdd };

  // A personal exam stays listed after its date, until its owner moves or deletes it.
  const listedExams = exams.filter(
    (exam) => exam.source === 'personal' || !hasExamEnded(exam, today),
  );
  if (listedExams.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('exams.empty.title')}
        message={t('exams.empty.message')}
        action={addAction}
      />
    );
  }

  const filters = FILTERS.filter(
    (option) => option === filter || listedExams.some((exam) => matchesFilter(exam, option)),
  );
  const matches = listedExams.filter(
    (exam) => matchesFilter(exam, filter) && matchesExamSearch(exam, searchText),
  );
  const sections = [
    ...groupUpcomingExams(matches, today).map((group) => ({
      title: formatDate(group.month, 'monthYear'),
      exams: group.exams,
    })),
    { title: t('exams.past'), exams: matches.filter((exam) => hasExamEnded(exam, today)) },
  ].filter((section) => section.exams.length > 0);

  return (
    <>
      <SearchField label={t('exams.search')} value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        {filters.map((option) => (
          <Chip
            key={option}
            label={t(`exams.categories.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      {sections.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('exams.noMatches.title')}
          message={t('exams.noMatches.message')}
          action={addAction}
        />
      )}
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionHeader variant="label" title={section.title} />
          <ListCard>
            {section.exams.map((exam) => (
              <ExamRow
                key={exam.id}
                exam={exam}
                today={today}
                isPinned={exam.id === pinnedExamId}
                onOpen={onOpen}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
