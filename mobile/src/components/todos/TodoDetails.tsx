import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countCalendarDays, type LocalDate } from '../../domain/dates/localDate';
import { getTodoPreset, type TodoWithProgress } from '../../domain/todos/todo';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Text } from '../ui';

const NO_BREAK_SPACE = '\u00a0';
const SEPARATOR = `${NO_BREAK_SPACE}· `;
const DAYS_PER_WEEK = 7;

interface TodoDetailsProps {
  todo: TodoWithProgress;
  today: LocalDate;
  isDone: boolean;
}

/** The caption of a row: "Wed · 90 min countdown · Strict", or "50 min studied" once done. */
export function TodoDetails({ todo, today, isDone }: TodoDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { dueDate, repeat, creditedSeconds, pomodorosCompleted } = todo;
  const dayCount = dueDate === null ? 0 : countCalendarDays(today, dueDate);

  function formatDueDate(): string | null {
    if (dueDate === null || dayCount === 0) return null;
    if (dayCount === -1) return t('todos.details.dueYesterday');
    if (dayCount === 1) return t('todos.dates.tomorrow');
    if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return formatDate(dueDate, 'weekday');
    const isThisYear = dueDate.slice(0, 4) === today.slice(0, 4);
    const date = formatDate(dueDate, isThisYear ? 'dayMonthShort' : 'dayMonthYear');
    return dayCount < 0 ? t('todos.details.dueOn', { date }) : date;
  }

  function formatTarget(): string {
    const { timingMode, targetMinutes, pomodoroTarget } = getTodoPreset(todo);
    if (timingMode === 'countdown') return t('todos.details.countdown', { targetMinutes });
    if (timingMode === 'countup') return t('todos.details.countup');
    if (pomodorosCompleted > pomodoroTarget) {
      return t('todos.details.pomodorosToday', { pomodorosCompleted });
    }
    return pomodorosCompleted > 0
      ? t('todos.details.pomodoroProgress', { pomodorosCompleted, count: pomodoroTarget })
      : t('todos.details.pomodoros', { count: pomodoroTarget });
  }

  const dueLabel = isDone ? null : formatDueDate();
  const repeatLabel = repeat && t(`todos.repeat.${repeat}`);
  const studiedLabel =
    creditedSeconds > 0 &&
    t('todos.details.studied', { duration: formatDuration(creditedSeconds) });
  const labels = isDone
    ? [studiedLabel, repeatLabel]
    : [formatTarget(), t(`timer.studyModes.${todo.studyMode}`), repeatLabel];
  // Lines break between labels, never inside one.
  const caption = labels
    .flatMap((label) => (label ? [label.replaceAll(' ', NO_BREAK_SPACE)] : []))
    .join(SEPARATOR);
  if (caption === '') return null;

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {dueLabel && (
        <Text variant="caption" color={dayCount < 0 ? 'error' : 'textSecondary'}>
          {dueLabel}
        </Text>
      )}
      {dueLabel && SEPARATOR}
      {caption}
    </Text>
  );
}
