import type { Todo } from '../../domain/todos/todo';
import type { DatabaseReader } from '../device/database';

export function readTodos(reader: DatabaseReader): Promise<Todo[]> {
  return reader.query('SELECT * FROM todos WHERE deletedAt IS NULL ORDER BY "order", id');
}

export async function readTodo(reader: DatabaseReader, id: string): Promise<Todo | null> {
  const [todo] = await reader.query<Todo>(
    'SELECT * FROM todos WHERE id = ? AND deletedAt IS NULL',
    [id],
  );
  return todo ?? null;
}
