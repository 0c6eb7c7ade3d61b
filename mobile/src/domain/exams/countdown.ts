import { countCalendarDays, type LocalDate } from '../dates/localDate';

export interface ExamDates {
  date: LocalDate;
  endDate: LocalDate | null;
}

export function hasExamEnded(exam: ExamDates, today: LocalDate): boolean {
  return (exam.endDate ?? exam.date) < today;
}

/** Returns 0 from `date` through `endDate`, and null once the exam has ended. */
export function countDaysLeft(exam: ExamDates, today: LocalDate): number | null {
  return hasExamEnded(exam, today) ? null : Math.max(0, countCalendarDays(today, exam.date));
}
