import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ExamNames } from '../../domain/exams/examList';
import { getExamOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useLanguage } from '../ui/useLanguage';
import { useExams } from './useExams';

/** Returns a function that gives an exam's name in the app's language. */
export function useGetExamName(): (exam: ExamNames) => string {
  const language = useLanguage();
  return useCallback((exam) => (language === 'zh' ? exam.nameZh : exam.nameEn), [language]);
}

/** Returns undefined until the name is known. A deactivated exam is fetched on its own. */
export function useExamName(examId: string | null | undefined): string | undefined {
  const getExamName = useGetExamName();
  const exams = useExams();
  const listedExam = exams.data?.find((exam) => exam.id === examId);
  const unlistedExam = useQuery({
    ...getExamOptions({ path: { exam_id: examId ?? '' } }),
    enabled: Boolean(examId) && exams.isSuccess && !listedExam,
  });
  const exam = listedExam ?? unlistedExam.data;
  return exam && getExamName(exam);
}
