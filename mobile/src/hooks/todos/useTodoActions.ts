import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/dates/localDate';
import type { Todo } from '../../domain/todos/todo';
import { getCompletedState, getReopenedState, getTodoGroup } from '../../domain/todos/todoSchedule';
import { playHaptic } from '../../services/device/haptics';
import { showToast } from '../../store/toastStore';
import { reportFailedWrite } from '../sync/reportFailedWrite';
import { useLocalStore } from '../sync/useLocalStore';

export interface TodoActions {
  /** Opens the timer with the to-do's preset. */
  startTodo(todo: Todo): void;
  /** Completes an open to-do, or reopens a done one. */
  toggleTodo(todo: Todo): Promise<void>;
  deleteTodo(todo: Todo): Promise<void>;
}

export function useTodoActions(today: LocalDate): TodoActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useLocalStore();

  return useMemo(() => {
    function offerUndo(message: string, undoWrite: () => Promise<void>): void {
      showToast(message, {
        label: t('common.actions.undo'),
        onPress: () => void reportFailedWrite(undoWrite()),
      });
    }

    return {
      startTodo: ({ id }) =>
        navigation.navigate('Tabs', { screen: 'Focus', params: { todoId: id } }, { pop: true }),
      async toggleTodo(todo) {
        const { id, title, status, dueDate, completedDate } = todo;
        if (getTodoGroup(todo, today) === 'done') {
          await reportFailedWrite(store.updateRow('todos', id, getReopenedState(todo, today)));
          return;
        }
        if (await reportFailedWrite(store.updateRow('todos', id, getCompletedState(todo, today)))) {
          playHaptic('success');
          offerUndo(t('todos.toasts.completed', { title }), () =>
            store.updateRow('todos', id, { status, dueDate, completedDate }),
          );
        }
      },
      async deleteTodo({ id, title }) {
        if (await reportFailedWrite(store.deleteRow('todos', id))) {
          offerUndo(t('todos.toasts.deleted', { title }), () => store.restoreRow('todos', id));
        }
      },
    };
  }, [t, navigation, store, today]);
}
