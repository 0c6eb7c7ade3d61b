import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import type { LocalDate } from '../../domain/dates/localDate';
import {
  buildTodoListItems,
  getMoveTargetIndex,
  type TodoGroups,
  type TodoItem,
  type TodoListItem,
} from '../../domain/todos/todoListItems';
import { computeOrderChanges, moveItem } from '../../domain/todos/todoOrder';
import { groupTodos } from '../../domain/todos/todoSchedule';
import { TABLE_NAMES } from '../../services/database/syncedTables';
import { readTodosWithProgress } from '../../services/database/todoRepository';
import { reportFailedWrite } from '../sync/reportFailedWrite';
import { useLocalQuery } from '../sync/useLocalQuery';
import { useLocalStore } from '../sync/useLocalStore';

export interface TodoList {
  query: UseQueryResult<TodoGroups>;
  items: TodoListItem[];
  /** Moves a to-do by `offset` rows within its group. */
  moveTodo: (item: TodoItem, offset: number) => void;
}

/** The result of a move, shown in place of `storedGroups` until the database is read again. */
interface OptimisticMove {
  storedGroups: TodoGroups | undefined;
  groups: TodoGroups;
}

export function useTodoList(today: LocalDate): TodoList {
  const store = useLocalStore();
  const query = useLocalQuery({
    key: ['todoGroups', today],
    tables: TABLE_NAMES,
    read: async (reader) => groupTodos(await readTodosWithProgress(reader, today), today),
    keepsPreviousData: true,
  });
  const storedGroups = query.data;
  const [move, setMove] = useState<OptimisticMove | null>(null);
  const groups = move && move.storedGroups === storedGroups ? move.groups : storedGroups;
  const items = useMemo(() => (groups ? buildTodoListItems(groups) : []), [groups]);

  const moveTodo = useCallback(
    async (item: TodoItem, offset: number) => {
      if (!groups) return;
      const targetIndex = getMoveTargetIndex(item, offset);
      const movedTodos = moveItem(groups[item.group], item.indexInGroup, targetIndex);
      const changes =
        targetIndex === item.indexInGroup ? [] : computeOrderChanges(movedTodos, targetIndex);
      const changesById = new Map(changes.map((change) => [change.id, change]));
      const todos = movedTodos.map((todo) => ({ ...todo, ...changesById.get(todo.id) }));
      setMove({ storedGroups, groups: { ...groups, [item.group]: todos } });
      const writes = changes.map(({ id, order }) => store.updateRow('todos', id, { order }));
      if (!(await reportFailedWrite(Promise.all(writes)))) setMove(null);
    },
    [groups, storedGroups, store],
  );

  return { query, items, moveTodo };
}
