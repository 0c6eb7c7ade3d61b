import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCompletedState, getReopenedState } from '../../domain/todos/todoSchedule';
import { reportFailedWrite } from '../../hooks/sync/reportFailedWrite';
import { useLocalStore } from '../../hooks/sync/useLocalStore';
import { useTodo } from '../../hooks/todos/useTodo';
import { useToday } from '../../hooks/ui/useToday';
import { playHaptic } from '../../services/device/haptics';
import { Chip } from '../ui';

/** Completes the session's to-do, or reopens it. Renders nothing if the to-do was deleted. */
export function CompleteTodoButton({ todoId }: { todoId: string }): ReactElement | null {
  const { t } = useTranslation();
  const localStore = useLocalStore();
  const today = useToday();
  const { data: todo } = useTodo(todoId);
  if (!todo) return null;

  const isDone = todo.status === 'done' || todo.completedDate === today;
  const getNextState = isDone ? getReopenedState : getCompletedState;
  return (
    <Chip
      role="checkbox"
      icon="checkmark"
      label={t(isDone ? 'timer.summary.todoCompleted' : 'timer.summary.completeTodo')}
      isSelected={isDone}
      onPress={() => {
        playHaptic(isDone ? 'selection' : 'success');
        void reportFailedWrite(localStore.updateRow('todos', todoId, getNextState(todo, today)));
      }}
    />
  );
}
