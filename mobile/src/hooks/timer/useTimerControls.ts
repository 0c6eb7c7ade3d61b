import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { toLocalDate } from '../../domain/dates/localDate';
import type { Noise, TimerPreset } from '../../domain/focus/presets';
import { readTodo } from '../../services/database/todoRepository';
import { playHaptic } from '../../services/device/haptics';
import { useServices } from '../../services/ServicesContext';
import { useTimerPreferencesStore } from '../../store/timerPreferencesStore';
import { sendTimerCommand, startTimer, updateTimerDetails } from '../../store/timerStore';
import { showErrorToast } from '../../store/toastStore';
import { useLocalStore } from '../sync/useLocalStore';

export interface StartTimerOptions {
  preset: TimerPreset;
  /** Defaults to the noise that the learner chose last. */
  noise?: Noise;
  todoId?: string | null;
  coStudyId?: string | null;
}

export interface TimerControls {
  /** Returns false if a session is already running. `TimerHost` opens the running timer. */
  start(options: StartTimerOptions): boolean;
  pause(): void;
  resume(): void;
  skipBreak(): void;
  voidPomodoro(): void;
  /** Ends the session at once. `EndTimerDialog` asks first. */
  end(): void;
  changeNoise(noise: Noise): void;
}

export function useTimerControls(): TimerControls {
  const { appLifecycle, clock, notifier } = useServices();
  const localStore = useLocalStore();

  return useMemo(() => {
    async function loadTodoTitle(todoId: string): Promise<void> {
      const todo = await readTodo(localStore, todoId);
      if (todo) updateTimerDetails({ todoTitle: todo.title }, clock);
    }

    function start({
      preset,
      noise = useTimerPreferencesStore.getState().noise,
      todoId = null,
      coStudyId = null,
    }: StartTimerOptions): boolean {
      const startedAt = Math.round(clock.getWallTime());
      const localDate = toLocalDate(startedAt);
      const setup = {
        id: randomUUID(),
        preset,
        noise,
        todoId,
        todoTitle: null,
        coStudyId,
        startedAt,
        localDate,
      };
      if (!startTimer(setup, appLifecycle.getState(), clock)) return false;
      playHaptic('impact');
      notifier.registerDevice().catch(showErrorToast);
      if (todoId) loadTodoTitle(todoId).catch(showErrorToast);
      return true;
    }

    return {
      start,
      pause: () => sendTimerCommand('pause', clock),
      resume: () => sendTimerCommand('resume', clock),
      skipBreak: () => sendTimerCommand('skipBreak', clock),
      voidPomodoro: () => sendTimerCommand('voidPomodoro', clock),
      end: () => sendTimerCommand('end', clock),
      changeNoise(noise) {
        useTimerPreferencesStore.setState({ noise });
        updateTimerDetails({ noise }, clock);
      },
    };
  }, [appLifecycle, clock, localStore, notifier]);
}
