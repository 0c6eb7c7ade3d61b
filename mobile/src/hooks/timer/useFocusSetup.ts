import { useState } from 'react';

import type { TimerPreset } from '../../domain/focus/presets';
import { getTodoPreset, type Todo } from '../../domain/todos/todo';
import { useTimerPreferencesStore } from '../../store/timerPreferencesStore';
import { useOpenTodos } from '../todos/useOpenTodos';
import { useToday } from '../ui/useToday';

interface FocusSetup {
  openTodos: Todo[];
  /** Null also when `todoId` names a to-do that is done or deleted. */
  todo: Todo | null;
  isTodoLoading: boolean;
  preset: TimerPreset;
  changePreset: (preset: TimerPreset) => void;
}

/** A to-do supplies the preset, and a change to it holds only until that to-do changes. */
export function useFocusSetup(todoId: string | undefined): FocusSetup {
  const { data: openTodos = [], isPending } = useOpenTodos(useToday());
  const standalonePreset = useTimerPreferencesStore((state) => state.preset);
  const [override, setOverride] = useState<{ todoVersion: string; preset: TimerPreset }>();
  const todo = openTodos.find(({ id }) => id === todoId);

  if (!todo) {
    return {
      openTodos,
      todo: null,
      isTodoLoading: isPending && todoId !== undefined,
      preset: standalonePreset,
      changePreset: (preset) => useTimerPreferencesStore.setState({ preset }),
    };
  }
  const todoVersion = `${todo.id} ${todo.updatedAt}`;
  return {
    openTodos,
    todo,
    isTodoLoading: false,
    preset: override?.todoVersion === todoVersion ? override.preset : getTodoPreset(todo),
    changePreset: (preset) => setOverride({ todoVersion, preset }),
  };
}
