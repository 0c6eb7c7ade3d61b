import type { TodoWithProgress } from './todo';
import { TODO_GROUPS, type TodoGroup } from './todoSchedule';

export type TodoGroups = Record<TodoGroup, TodoWithProgress[]>;

export interface HeaderItem {
  kind: 'header';
  group: TodoGroup;
  groupSize: number;
}

export interface TodoItem {
  kind: 'todo';
  group: TodoGroup;
  groupSize: number;
  indexInGroup: number;
  todo: TodoWithProgress;
}

export type TodoListItem = HeaderItem | TodoItem;

/** Flattens the groups for one virtualised list. An empty group has no header. */
export function buildTodoListItems(groups: TodoGroups): TodoListItem[] {
  return TODO_GROUPS.flatMap((group): TodoListItem[] => {
    const groupSize = groups[group].length;
    const todoItems = groups[group].map((todo, indexInGroup): TodoItem => ({
      kind: 'todo',
      group,
      groupSize,
      indexInGroup,
      todo,
    }));
    return groupSize === 0 ? [] : [{ kind: 'header', group, groupSize }, ...todoItems];
  });
}

/** Returns the index that `item` gets when moved by `offset`. It never leaves its group. */
export function getMoveTargetIndex(item: TodoItem, offset: number): number {
  return Math.min(Math.max(item.indexInGroup + offset, 0), item.groupSize - 1);
}
