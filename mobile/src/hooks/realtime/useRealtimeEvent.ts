import { useEffect, useEffectEvent } from 'react';

import type { ServerEventListener, ServerEventName } from '../../services/realtime/realtimeClient';
import { useServices } from '../../services/ServicesContext';

/** Calls the latest `listener` for each event `name` while the component is mounted. */
export function useRealtimeEvent<Name extends ServerEventName>(
  name: Name,
  listener: ServerEventListener<Name>,
): void {
  const { realtimeClient } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => realtimeClient.subscribe(name, (payload) => handleEvent(payload)),
    [realtimeClient, name],
  );
}
