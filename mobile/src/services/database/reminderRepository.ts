import type { LocalDate } from '../../domain/dates/localDate';
import type { DueTodo } from '../../domain/reminders/planReminders';
import type { DatabaseReader } from '../device/database';

/** Includes a repeating to-do that is done for today, with its next due date. */
export function readDueTodos(reader: DatabaseReader, today: LocalDate): Promise<DueTodo[]> {
  return reader.query(
    `SELECT title, dueDate FROM todos
     WHERE deletedAt IS NULL AND status = 'open' AND dueDate >= ?
     ORDER BY "order", id`,
    [today],
  );
}
