import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { FocusInterval, ReminderSources } from '../../domain/reminders/planReminders';
import { readDueTodos } from '../../services/database/reminderRepository';
import { useReminderSettingsStore } from '../../store/reminderSettingsStore';
import { useTimerStore, type TimerStoreState } from '../../store/timerStore';
import { useCheckInStatus } from '../checkIns/useCheckInStatus';
import { useGetExamName } from '../exams/useExamName';
import { usePinnedExam } from '../exams/usePinnedExam';
import { useLocalQuery } from '../sync/useLocalQuery';
import { useToday } from '../ui/useToday';

/** A paused session holds nothing back, since it may never be resumed. */
function selectFocusInterval({ activeTimer, endedTimer }: TimerStoreState): FocusInterval | null {
  if (activeTimer?.status === 'paused') return null;
  if (activeTimer) return { startAt: activeTimer.startedAt, endAt: activeTimer.expectedEndAt };
  if (!endedTimer) return null;
  return { startAt: endedTimer.startedAt, endAt: endedTimer.startedAt + endedTimer.elapsedMs };
}

/** Returns null until every source has loaded, and then a new object whenever one changes. */
export function useReminderSources(): ReminderSources | null {
  const today = useToday();
  const settings = useReminderSettingsStore();
  const focusInterval = useTimerStore(useShallow(selectFocusInterval));
  const getExamName = useGetExamName();
  const { data: status } = useCheckInStatus();
  const { data: exam } = usePinnedExam();
  const { data: dueTodos } = useLocalQuery({
    key: ['dueTodos', today],
    tables: ['todos'],
    read: (reader) => readDueTodos(reader, today),
  });
  return useMemo(() => {
    if (!status || !dueTodos || exam === undefined) return null;
    const pinnedExam = exam && { name: getExamName(exam), date: exam.date };
    const { windows, checkIns } = status;
    return { settings, windows, checkIns, dueTodos, pinnedExam, focusInterval };
  }, [settings, status, dueTodos, exam, getExamName, focusInterval]);
}
