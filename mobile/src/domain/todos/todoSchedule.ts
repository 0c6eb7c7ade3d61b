import { isWeekend } from 'date-fns';

import {
  addCalendarDays,
  countCalendarDays,
  parseLocalDate,
  type LocalDate,
} from '../dates/localDate';
import type { RepeatRule, Todo } from './todo';

export const TODO_GROUPS = ['today', 'upcoming', 'done'] as const;

export type TodoGroup = (typeof TODO_GROUPS)[number];
export type TodoSchedule = Pick<Todo, 'status' | 'dueDate' | 'repeat' | 'completedDate'>;
export type CompletionState = Pick<Todo, 'status' | 'dueDate' | 'completedDate'>;

const DAYS_PER_WEEK = 7;

export function getTodoGroup(todo: TodoSchedule, today: LocalDate): TodoGroup {
  if (todo.status === 'done' || todo.completedDate === today) {
    return 'done';
  }
  return todo.dueDate !== null && todo.dueDate > today ? 'upcoming' : 'today';
}

/** Open groups keep the order of `todos`. Done lists the latest completion first. */
export function groupTodos<Item extends TodoSchedule>(
  todos: readonly Item[],
  today: LocalDate,
): Record<TodoGroup, Item[]> {
  const groups: Record<TodoGroup, Item[]> = { today: [], upcoming: [], done: [] };
  for (const todo of todos) {
    groups[getTodoGroup(todo, today)].push(todo);
  }
  groups.done.sort((left, right) => {
    const [leftDate, rightDate] = [left.completedDate ?? '', right.completedDate ?? ''];
    return Number(leftDate < rightDate) - Number(leftDate > rightDate);
  });
  return groups;
}

/** Returns the first occurrence after both `dueDate` and `today`. Weekly keeps the due weekday. */
export function getNextOccurrence(
  repeat: RepeatRule,
  dueDate: LocalDate,
  today: LocalDate,
): LocalDate {
  const overdueDayCount = Math.max(0, countCalendarDays(dueDate, today));
  if (repeat === 'weekly') {
    const weekCount = Math.floor(overdueDayCount / DAYS_PER_WEEK) + 1;
    return addCalendarDays(dueDate, weekCount * DAYS_PER_WEEK);
  }
  let nextDate = addCalendarDays(dueDate, overdueDayCount + 1);
  while (repeat === 'weekdays' && isWeekend(parseLocalDate(nextDate))) {
    nextDate = addCalendarDays(nextDate, 1);
  }
  return nextDate;
}

export function getCompletedState(todo: TodoSchedule, today: LocalDate): CompletionState {
  if (todo.repeat === null) {
    return { status: 'done', dueDate: todo.dueDate, completedDate: today };
  }
  const dueDate = getNextOccurrence(todo.repeat, todo.dueDate ?? today, today);
  return { status: 'open', dueDate, completedDate: today };
}

/** A repeating to-do becomes due again: today, or if weekly, on the occurrence it completed. */
export function getReopenedState(todo: TodoSchedule, today: LocalDate): CompletionState {
  const reopened = { status: 'open', completedDate: null } as const;
  if (todo.repeat === null || todo.status === 'done' || todo.dueDate === null) {
    return { ...reopened, dueDate: todo.dueDate };
  }
  const dueDate = todo.repeat === 'weekly' ? addCalendarDays(todo.dueDate, -DAYS_PER_WEEK) : today;
  return { ...reopened, dueDate };
}
