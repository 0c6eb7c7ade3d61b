import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { matchesExamSearch, MAX_TARGET_EXAM_COUNT } from '../../domain/exams/examList';
import { useCatalogueExams } from '../../hooks/exams/useCatalogueExams';
import { useExams } from '../../hooks/exams/useExams';
import { Banner, Column, EmptyState, Icon, ListRow, QueryView, SearchField } from '../ui';
import { ExamDateTile } from './ExamDateTile';

interface TargetExamOptionsProps {
  selectedIds: string[];
  onToggle: (examId: string) => void;
}

/** The searchable catalogue, as checkboxes. */
export function TargetExamOptions(props: TargetExamOptionsProps): ReactElement {
  return <QueryView query={useExams()}>{() => <LoadedOptions {...props} />}</QueryView>;
}

function LoadedOptions({ selectedIds, onToggle }: TargetExamOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const exams = useCatalogueExams();
  const [searchText, setSearchText] = useState('');

  if (exams.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('exams.targets.emptyTitle')}
        message={t('exams.targets.hint')}
      />
    );
  }

  const matches = exams.filter((exam) => matchesExamSearch(exam, searchText));
  const isAtLimit = selectedIds.length >= MAX_TARGET_EXAM_COUNT;
  return (
    // The minimum height keeps the sheet from shrinking as the search narrows.
    <Column gap="sm" style={{ minHeight: height * 0.75 }}>
      <SearchField label={t('exams.search')} value={searchText} onChangeText={setSearchText} />
      {isAtLimit && <Banner message={t('exams.targets.limit', { max: MAX_TARGET_EXAM_COUNT })} />}
      {matches.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('exams.noMatches.title')}
          message={t('exams.targets.hint')}
        />
      )}
      <Column>
        {matches.map((exam) => {
          const isSelected = selectedIds.includes(exam.id);
          return (
            <ListRow
              key={exam.id}
              role="checkbox"
              aria-checked={isSelected}
              disabled={isAtLimit && !isSelected}
              title={exam.name}
              subtitle={t(`exams.categories.${exam.category}`)}
              leading={<ExamDateTile date={exam.date} />}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'accent' : 'textSecondary'}
                  size={24}
                />
              }
              onPress={() => onToggle(exam.id)}
            />
          );
        })}
      </Column>
    </Column>
  );
}
