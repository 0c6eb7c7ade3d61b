import { useEffect, useEffectEvent } from 'react';

import type { RoomPageEvent } from '../../domain/rooms/roomPageProtocol';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';

export function useRoomPageEvent(
  page: RoomPageChannel | null,
  listener: (event: RoomPageEvent) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => page?.subscribe((event) => handleEvent(event)), [page]);
}
