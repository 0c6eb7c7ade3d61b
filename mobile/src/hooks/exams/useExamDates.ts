import { isSameMonth } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { parseLocalDate } from '../../domain/dates/localDate';
import type { ExamDates } from '../../domain/exams/countdown';
import { useFormatters } from '../ui/useFormatters';

/** Formats an exam's dates: `Mon 7 June`, `18–19 Dec` or `31 May – 1 Jun`. */
export function useExamDates({ date, endDate }: ExamDates): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (endDate === null || endDate === date) return formatDate(date, 'weekdayDayMonth');

  const [firstDay, lastDay] = [parseLocalDate(date), parseLocalDate(endDate)];
  const start = formatDate(firstDay, 'dayMonthShort');
  const end = formatDate(lastDay, 'dayMonthShort');
  if (!isSameMonth(firstDay, lastDay)) return `${start} – ${end}`;
  return t('exams.datesInMonth', {
    start,
    end,
    startDay: firstDay.getDate(),
    endDay: lastDay.getDate(),
  });
}
