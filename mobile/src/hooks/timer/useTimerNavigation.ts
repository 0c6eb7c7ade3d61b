import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useEffect } from 'react';

import { useTimerStore } from '../../store/timerStore';
import { showToast } from '../../store/toastStore';
import { useActiveTimer } from './useActiveTimer';

const OPEN_RUNNING_TIMER = CommonActions.navigate('RunningTimer', undefined, { pop: true });

/** Removes the running timer wherever it is in the stack, since a link can open a screen over it. */
function openSummary(state: NavigationState): NavigationAction {
  const routes = state.routes.filter(
    ({ name }) => name !== 'RunningTimer' && name !== 'SessionSummary',
  );
  return CommonActions.reset({
    ...state,
    index: routes.length,
    routes: [...routes, { name: 'SessionSummary' }],
  });
}

/** Opens the running timer and the Summary, and keeps a strict session on its screen. */
export function useTimerNavigation(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const activeTimer = useActiveTimer();
  const endedTimerId = useTimerStore((state) => state.endedTimer?.id);
  const isInRoom = useTimerStore((state) => state.isInRoom);
  const timerId = activeTimer?.id;
  const interruption = activeTimer?.interruption;
  const voidCount = activeTimer?.voidCount;
  const isFullScreen = activeTimer?.preset.studyMode === 'strict' && !isInRoom;

  useEffect(() => {
    if (timerId && !useTimerStore.getState().isInRoom) navigation?.dispatch(OPEN_RUNNING_TIMER);
  }, [navigation, timerId]);

  useEffect(() => {
    if (!interruption) return;
    if (useTimerStore.getState().isInRoom) showToast(t(`timer.interruptions.${interruption}`));
    else navigation?.dispatch(OPEN_RUNNING_TIMER);
  }, [interruption, navigation, voidCount]);

  useEffect(() => {
    if (!isFullScreen) return;
    function returnToTimer(): void {
      const isTimerShown = navigation?.getCurrentRoute()?.name === 'RunningTimer';
      if (!isTimerShown && useTimerStore.getState().tracked)
        navigation?.dispatch(OPEN_RUNNING_TIMER);
    }
    returnToTimer();
    return navigation?.addListener('state', returnToTimer);
  }, [isFullScreen, navigation]);

  useEffect(() => {
    // A function action would get the innermost state, which is the tabs' while minimised.
    const rootState = endedTimerId && navigation?.getRootState();
    if (rootState) navigation?.dispatch(openSummary(rootState));
  }, [endedTimerId, navigation]);
}
