import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import type { CoStudyDetail } from '../../services/api/generated';
import { sendStatus } from '../../services/realtime/sendStatus';
import { useServices } from '../../services/ServicesContext';
import { useTimerControls } from '../timer/useTimerControls';

interface CommonStartOptions {
  coStudy: CoStudyDetail;
  todoId?: string | null;
}

/**
 * Closes the lobby and starts the learner's own timer once the host has started. If the lobby
 * closes in any other way, the learner leaves the co-study.
 */
export function useCommonStart({ coStudy, todoId }: CommonStartOptions): void {
  const { appLifecycle, realtimeClient } = useServices();
  const navigation = useNavigation();
  const timerControls = useTimerControls();
  const isFocused = useIsFocused();
  // A strict session that started while another app is in front would be abandoned at once.
  const lifecycleState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
  const canStart = coStudy.startedAt !== null && isFocused && lifecycleState === 'foreground';
  const hasTimerStarted = useRef(false);
  const coStudyId = coStudy.id;

  const startTimer = useEffectEvent(() => {
    navigation.goBack();
    hasTimerStarted.current = timerControls.start({ preset: coStudy.preset, coStudyId, todoId });
  });
  useEffect(() => {
    if (canStart && !hasTimerStarted.current) startTimer();
  }, [canStart]);

  useEffect(
    () => () => {
      if (hasTimerStarted.current) return;
      sendStatus(realtimeClient, 'costudy:status', { coStudyId, status: 'left' });
    },
    [realtimeClient, coStudyId],
  );
}
