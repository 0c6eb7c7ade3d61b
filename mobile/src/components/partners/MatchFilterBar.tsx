import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCatalogueExams } from '../../hooks/exams/useCatalogueExams';
import { Grade, Interest, type ListMatchesData } from '../../services/api/generated';
import { showToast } from '../../store/toastStore';
import { Chip, ChipRow, OptionSheet } from '../ui';

export type MatchFilters = Omit<NonNullable<ListMatchesData['query']>, 'cursor' | 'limit'>;

interface MatchFilterBarProps {
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
}

export function MatchFilterBar({ filters, onChange }: MatchFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const exams = useCatalogueExams();

  function toggleSameSchool(): void {
    if (!viewer.school) showToast(t('partners.filters.schoolMissing'));
    else onChange({ ...filters, sameSchool: filters.sameSchool ? undefined : true });
  }

  return (
    <ChipRow>
      <FilterChip
        label={t('partners.filters.exam')}
        options={exams.map(({ id, name }) => ({ value: id, label: name }))}
        ownValues={viewer.targetExamIds}
        value={filters.examId}
        onChange={(examId) => onChange({ ...filters, examId })}
      />
      <FilterChip
        label={t('partners.filters.grade')}
        options={Object.values(Grade).map((value) => ({
          value,
          label: t(`profile.grades.${value}`),
        }))}
        ownValues={viewer.grade ? [viewer.grade] : []}
        value={filters.grade}
        onChange={(grade) => onChange({ ...filters, grade })}
      />
      <FilterChip
        label={t('partners.filters.interest')}
        options={Object.values(Interest).map((value) => ({
          value,
          label: t(`profile.interests.${value}`),
        }))}
        ownValues={viewer.interests}
        value={filters.interest}
        onChange={(interest) => onChange({ ...filters, interest })}
      />
      <Chip
        role="checkbox"
        label={t('partners.match.sameSchool')}
        isSelected={filters.sameSchool}
        onPress={toggleSameSchool}
      />
    </ChipRow>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** The values in the viewer's own profile, which are listed first. */
  ownValues: readonly Value[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string>({
  label,
  options,
  ownValues,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const ownOptions = options
    .filter((option) => ownValues.includes(option.value))
    .map((option) => ({ ...option, subtitle: t('partners.filters.inProfile') }));
  const otherOptions = options.filter((option) => !ownValues.includes(option.value));
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        isSelected={Boolean(selectedOption)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        isVisible={isOpen}
        title={label}
        options={[
          { value: undefined, label: t('partners.filters.any') },
          ...ownOptions,
          ...otherOptions,
        ]}
        value={selectedOption?.value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
