import type { UseQueryResult } from '@tanstack/react-query';

import type { Todo } from '../../domain/todos/todo';
import { readTodo } from '../../services/database/todoRepository';
import { useLocalQuery } from '../sync/useLocalQuery';

/** The data is null when `id` is absent, or the to-do is unknown or deleted. */
export function useTodo(id: string | null | undefined): UseQueryResult<Todo | null> {
  return useLocalQuery({
    key: ['todo', id],
    tables: ['todos'],
    read: async (reader) => (id ? readTodo(reader, id) : null),
  });
}
