import { randomUUID } from 'expo-crypto';

import type { ConnectionEvent } from '../../domain/rooms/roomPageProtocol';
import { getErrorCode } from '../api/errors';
import type { TileLayer } from '../api/generated';
import type { RealtimeClient } from '../realtime/realtimeClient';
import type { RoomPageChannel } from './roomPageChannel';

export type VideoStatus = 'connecting' | 'connected' | 'reconnecting' | 'unavailable';

interface VideoConnectionOptions {
  roomId: string;
  realtimeClient: RealtimeClient;
  page: RoomPageChannel;
  onStatusChange(status: VideoStatus): void;
}

export interface VideoConnection {
  /** Names the visible tiles. The server forwards no other member's video. */
  setLayers(layers: TileLayer[]): void;
  close(): void;
}

const CONNECT_TIMEOUT_MS = 20_000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;

/** Relays signalling between the room page and the server, and starts over after any failure. */
export function openVideoConnection({
  roomId,
  realtimeClient,
  page,
  onStatusChange,
}: VideoConnectionOptions): VideoConnection {
  /** The id of the attempt in progress. Events about any other attempt are ignored. */
  let connectionId: string | null = null;
  let layers: TileLayer[] = [];
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startAttempt(): void {
    const id = (connectionId = randomUUID());
    timer = setTimeout(() => handleFailure(id), CONNECT_TIMEOUT_MS);
    realtimeClient.request('video:configuration', { roomId }).then(
      ({ iceServers }) => {
        if (id === connectionId) page.send({ type: 'connect', connectionId: id, iceServers });
      },
      (error) => handleFailure(id, error),
    );
  }

  function endAttempt(): void {
    clearTimeout(timer);
    connectionId = null;
    page.send({ type: 'disconnect' });
  }

  function handleFailure(id: string, error?: unknown): void {
    if (id !== connectionId) return;
    endAttempt();
    if (getErrorCode(error) === 'video_unavailable') {
      onStatusChange('unavailable');
      return;
    }
    onStatusChange('reconnecting');
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    timer = setTimeout(startAttempt, delayMs);
  }

  const sendRequest: (...args: Parameters<RealtimeClient['request']>) => void = (name, payload) => {
    const id = connectionId;
    if (id) realtimeClient.request(name, payload).catch((error) => handleFailure(id, error));
  };

  function handlePageEvent(id: string, event: ConnectionEvent): void {
    switch (event.type) {
      case 'publisherOffer':
        return sendRequest('video:start', { roomId, connectionId: id, sdp: event.sdp, layers });
      case 'subscriberAnswer':
        return sendRequest('video:subscriberAnswer', { sdp: event.sdp });
      case 'connected':
        clearTimeout(timer);
        failureCount = 0;
        return onStatusChange('connected');
      case 'connectionFailed':
        return handleFailure(id);
    }
  }

  const unsubscribers = [
    page.subscribe((event) => {
      if ('connectionId' in event && event.connectionId === connectionId) {
        handlePageEvent(event.connectionId, event);
      }
    }),
    realtimeClient.subscribe('video:publisherAnswer', ({ connectionId: id, sdp }) => {
      if (id === connectionId) page.send({ type: 'setPublisherAnswer', sdp });
    }),
    realtimeClient.subscribe('video:subscriberOffer', ({ connectionId: id, sdp, streams }) => {
      if (id === connectionId) page.send({ type: 'setSubscriberOffer', sdp, streams });
    }),
    realtimeClient.subscribe('video:closed', ({ connectionId: id }) => handleFailure(id)),
  ];
  startAttempt();

  return {
    setLayers(nextLayers) {
      // Each request makes the media server ask the visible members for a key frame.
      if (JSON.stringify(nextLayers) === JSON.stringify(layers)) return;
      layers = nextLayers;
      sendRequest('video:layers', { layers });
    },
    close() {
      sendRequest('video:stop', {});
      endAttempt();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
