import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Returns whether the app is in the foreground and no other screen covers this one. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const lifecycleState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
  return useIsFocused() && lifecycleState === 'foreground';
}
