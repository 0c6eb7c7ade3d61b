import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocalDate } from '../../domain/dates/localDate';
import type { TimerPreset } from '../../domain/focus/presets';
import {
  REPEAT_RULES,
  TODO_COLORS,
  TODO_NOTES_MAX_LENGTH,
  TODO_TITLE_MAX_LENGTH,
  type Todo,
} from '../../domain/todos/todo';
import {
  buildTodoFields,
  getNewTodoValues,
  getTodoValues,
  type TodoFields,
  type TodoFormValues,
} from '../../domain/todos/todoForm';
import { ORDER_SPACING } from '../../domain/todos/todoOrder';
import { getTodoGroup } from '../../domain/todos/todoSchedule';
import { readMaxOrder } from '../../services/database/todoRepository';
import { createTextSchema } from '../../services/forms/textSchema';
import { showToast } from '../../store/toastStore';
import { useLocalStore } from '../sync/useLocalStore';

/** The rows that fit on a small phone. */
const VISIBLE_ROW_COUNT = 5;

const todoFormSchema = z.object({
  title: createTextSchema(1, TODO_TITLE_MAX_LENGTH),
  notes: createTextSchema(0, TODO_NOTES_MAX_LENGTH),
  dueDate: z.string().nullable(),
  color: z.enum(TODO_COLORS),
  repeat: z.enum(REPEAT_RULES).nullable(),
  // The pickers keep the targets within their ranges.
  preset: z.custom<TimerPreset>(),
});

export interface TodoFormOptions {
  /** The to-do to edit. Without it, the form creates one. */
  todo?: Todo;
  /** The number of existing to-dos. */
  todoCount: number;
  today: LocalDate;
  onSaved: () => void;
}

export function useTodoForm({ todo, todoCount, today, onSaved }: TodoFormOptions): {
  form: UseFormReturn<TodoFormValues>;
  submitForm: () => void;
} {
  const { t } = useTranslation();
  const store = useLocalStore();
  // One id for every attempt, so that a double tap or a retry creates one to-do.
  const [newTodoId] = useState(randomUUID);
  const form = useForm<TodoFormValues>({
    resolver: zodResolver(todoFormSchema),
    defaultValues: todo ? getTodoValues(todo) : getNewTodoValues(todoCount),
  });

  function confirmOffScreenTodo(fields: TodoFields): void {
    if (getTodoGroup(fields, today) === 'upcoming') showToast(t('todos.toasts.addedToUpcoming'));
    else if (todoCount >= VISIBLE_ROW_COUNT) showToast(t('todos.toasts.addedToToday'));
  }

  async function saveTodo(values: TodoFormValues): Promise<void> {
    const fields = buildTodoFields(values, todo, today);
    try {
      const order = todo?.order ?? (await readMaxOrder(store)) + ORDER_SPACING;
      await store.saveRow('todos', { ...fields, id: todo?.id ?? newTodoId, order });
      onSaved();
      if (!todo) confirmOffScreenTodo(fields);
    } catch {
      form.setError('root', { message: t('sync.saveFailed') });
    }
  }

  return { form, submitForm: () => void form.handleSubmit(saveTodo)() };
}
