import type { LocalDate } from '../dates/localDate';
import { normalizeText } from '../text/textInput';
import { hasExamEnded, type ExamDates } from './countdown';

export const EXAM_NAME_MAX_LENGTH = 60;
export const MAX_TARGET_EXAM_COUNT = 10;

export interface ExamNames {
  nameEn: string;
  nameZh: string;
}

export interface ExamMonth<Exam> {
  /** The first day of the month. */
  month: LocalDate;
  exams: Exam[];
}

function toSearchKey(text: string): string {
  return normalizeText(text).replace(/[\s,()-]/g, '');
}

/** Matches each word of `searchText` in either language, so that `cet6` finds `CET-6`. */
export function matchesExamSearch(exam: ExamNames, searchText: string): boolean {
  const examKey = toSearchKey(`${exam.nameEn}|${exam.nameZh}`);
  return searchText.split(/\s+/).every((word) => examKey.includes(toSearchKey(word)));
}

/** Groups the exams that have not ended by month. `exams` must be in date order. */
export function groupUpcomingExams<Exam extends ExamDates>(
  exams: readonly Exam[],
  today: LocalDate,
): ExamMonth<Exam>[] {
  const months: ExamMonth<Exam>[] = [];
  for (const exam of exams.filter((candidate) => !hasExamEnded(candidate, today))) {
    const month = `${exam.date.slice(0, 7)}-01`;
    const lastMonth = months.at(-1);
    if (lastMonth?.month === month) lastMonth.exams.push(exam);
    else months.push({ month, exams: [exam] });
  }
  return months;
}
