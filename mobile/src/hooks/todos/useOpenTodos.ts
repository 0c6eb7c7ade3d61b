import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '../../domain/dates/localDate';
import type { Todo } from '../../domain/todos/todo';
import { groupTodos } from '../../domain/todos/todoSchedule';
import { readTodos } from '../../services/database/todoRepository';
import { useLocalQuery } from '../sync/useLocalQuery';

/** Lists today's to-dos, then the upcoming ones, each in the learner's order. */
export function useOpenTodos(today: LocalDate): UseQueryResult<Todo[]> {
  return useLocalQuery({
    key: ['openTodos', today],
    tables: ['todos'],
    async read(reader) {
      const groups = groupTodos(await readTodos(reader), today);
      return [...groups.today, ...groups.upcoming];
    },
  });
}
