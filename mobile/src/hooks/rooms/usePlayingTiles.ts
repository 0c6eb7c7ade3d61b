import { useEffect, useState } from 'react';

import type { VideoTile } from '../../domain/rooms/roomPageProtocol';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';
import { radius } from '../../styles/tokens';
import { useRoomPageEvent } from './useRoomPageEvent';

/** Has the page draw `tiles`, and returns the ids of the members whose tile shows a picture. */
export function usePlayingTiles(page: RoomPageChannel | null, tiles: VideoTile[]): string[] {
  const [playing, setPlaying] = useState({ page, userIds: [] as string[] });

  useEffect(() => {
    page?.send({ type: 'setTiles', tiles, borderRadius: radius.card });
  }, [page, tiles]);

  useRoomPageEvent(page, (event) => {
    if (event.type === 'playingTiles') setPlaying({ page, userIds: event.userIds });
  });
  return playing.page === page ? playing.userIds : [];
}
