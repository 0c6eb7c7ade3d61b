import { TODO_COLORS, type TodoColor } from '../todos/todo';
import { sumSeconds, type TodoTotal } from './rangeStatistics';

export type SliceColor = TodoColor | 'noTodo' | 'remainder';

export interface TodoSlice {
  key: string;
  /** Null unless the slice is a single to-do. */
  title: string | null;
  color: SliceColor;
  seconds: number;
  /** How many to-dos the slice holds. */
  todoCount: number;
}

/**
 * Returns one slice per total, in the same order. The five largest to-dos get distinct colours:
 * their own unless a larger to-do has it too. Smaller ones share the colour `remainder`.
 */
export function createTodoSlices(totals: readonly TodoTotal[]): TodoSlice[] {
  const largestTodos = totals.filter(({ todoId }) => todoId !== null).slice(0, TODO_COLORS.length);
  const spareColors = TODO_COLORS.filter(
    (color) => !largestTodos.some((total) => total.color === color),
  );
  function chooseColor(total: TodoTotal): SliceColor {
    if (total.todoId === null) return 'noTodo';
    if (!largestTodos.includes(total)) return 'remainder';
    const isFirstWithColor = largestTodos.find(({ color }) => color === total.color) === total;
    return (isFirstWithColor ? total.color : null) ?? spareColors.shift() ?? 'remainder';
  }
  return totals.map((total) => ({
    key: total.todoId ?? 'noTodo',
    title: total.title,
    color: chooseColor(total),
    seconds: total.seconds,
    todoCount: total.todoId === null ? 0 : 1,
  }));
}

/** Returns at most seven slices: those of `createTodoSlices`, with the remainder merged into one. */
export function createPieSlices(totals: readonly TodoTotal[]): TodoSlice[] {
  const slices = createTodoSlices(totals);
  const remainder = slices.filter(({ color }) => color === 'remainder');
  if (remainder.length <= 1) return slices;
  return [
    ...slices.filter(({ color }) => color !== 'remainder'),
    {
      key: 'remainder',
      title: null,
      color: 'remainder',
      seconds: sumSeconds(remainder),
      todoCount: remainder.length,
    },
  ];
}
