import { useEffect, useRef, useState } from 'react';

import type { VideoTile } from '../../domain/rooms/roomPageProtocol';
import { INITIAL_LAYER_LIMIT, selectLayer, updateLayerLimit } from '../../domain/rooms/videoLayers';
import { useServices } from '../../services/ServicesContext';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';
import {
  openVideoConnection,
  type VideoConnection,
  type VideoStatus,
} from '../../services/video/videoConnection';
import { useRoomPageEvent } from './useRoomPageEvent';

interface RoomVideoOptions {
  roomId: string;
  /** The socket that has joined the room. The server ties a video session to it. */
  socketId: string | null;
  page: RoomPageChannel | null;
  tiles: VideoTile[];
}

/** Keeps the page connected to the room's media, receiving the video of `tiles` only. */
export function useRoomVideo({ roomId, socketId, page, tiles }: RoomVideoOptions): VideoStatus {
  const { realtimeClient } = useServices();
  const [status, setStatus] = useState<VideoStatus>('connecting');
  const [maxLayer, setMaxLayer] = useState(INITIAL_LAYER_LIMIT.maxLayer);
  const layerLimitRef = useRef(INITIAL_LAYER_LIMIT);
  const connectionRef = useRef<VideoConnection | null>(null);

  useEffect(() => {
    if (!page || !socketId) return;
    const connection = openVideoConnection({
      roomId,
      realtimeClient,
      page,
      onStatusChange: setStatus,
    });
    connectionRef.current = connection;
    return () => connection.close();
  }, [roomId, realtimeClient, page, socketId]);

  // `page` and `socketId` are dependencies so that each new connection gets the layers.
  useEffect(() => {
    connectionRef.current?.setLayers(
      tiles
        .filter((tile) => !tile.isLocal)
        .map(({ userId, bounds }) => ({
          userId,
          layer: selectLayer(bounds, tiles.length, maxLayer),
        })),
    );
  }, [tiles, maxLayer, page, socketId]);

  useRoomPageEvent(page, (event) => {
    if (event.type !== 'packetLoss') return;
    layerLimitRef.current = updateLayerLimit(layerLimitRef.current, event.ratio);
    setMaxLayer(layerLimitRef.current.maxLayer);
  });
  return status;
}
