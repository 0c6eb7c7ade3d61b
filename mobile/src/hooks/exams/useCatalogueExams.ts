import { useMemo } from 'react';

import { hasExamEnded } from '../../domain/exams/countdown';
import type { ExamResponse } from '../../services/api/generated';
import { useToday } from '../ui/useToday';
import { useGetExamName } from './useExamName';
import { useExams } from './useExams';

export type NamedExam = ExamResponse & { name: string };

/** Lists the catalogue exams that have not ended, by date. It is empty until they have loaded. */
export function useCatalogueExams(): NamedExam[] {
  const { data: exams } = useExams();
  const today = useToday();
  const getExamName = useGetExamName();
  return useMemo(
    () =>
      (exams ?? [])
        .filter((exam) => exam.source === 'catalogue' && !hasExamEnded(exam, today))
        .map((exam) => ({ ...exam, name: getExamName(exam) })),
    [exams, today, getExamName],
  );
}
