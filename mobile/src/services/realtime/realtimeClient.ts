import { io, type Socket } from 'socket.io-client';

import { ApiError } from '../api/errors';
import type {
  ClientEventPayloads,
  ClientEventReplies,
  ServerEventPayloads,
} from '../api/generated';

export type ClientEventName = keyof ClientEventPayloads;
export type ServerEventName = keyof ServerEventPayloads;
export type ServerEventListener<Name extends ServerEventName> = (
  payload: ServerEventPayloads[Name],
) => void;

export interface RealtimeClient {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(token: string): void;
  disconnect(): void;
  /** Null while disconnected. Every connection has a new id. */
  getSocketId(): string | null;
  subscribeToConnection(listener: () => void): () => void;
  subscribe<Name extends ServerEventName>(
    name: Name,
    listener: ServerEventListener<Name>,
  ): () => void;
  /** Resolves with the reply. Rejects with an `ApiError` on refusal, timeout or no connection. */
  request<Name extends ClientEventName>(
    name: Name,
    payload: ClientEventPayloads[Name],
  ): Promise<ClientEventReplies[Name]>;
}

type Acknowledgement<Reply> = { data: Reply } | { error: { code: string; message: string } };

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 5000;
/** An attempt that is closed during its handshake is repeated only after this timeout. */
const CONNECTION_TIMEOUT_MS = 5000;

export function createRealtimeClient(apiUrl: string): RealtimeClient {
  const socket: Socket = io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    timeout: CONNECTION_TIMEOUT_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO gives up when the server itself refuses or closes the socket, as it does while its
  // database is down. A revoked token ends these attempts through the next request's status 401.
  function reconnectAfterRefusal(): void {
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    }
  }
  socket.on('connect_error', reconnectAfterRefusal);
  socket.on('disconnect', reconnectAfterRefusal);

  function addListener(name: string, listener: Parameters<Socket['on']>[1]): () => void {
    socket.on(name, listener);
    return () => socket.off(name, listener);
  }

  return {
    connect(token) {
      socket.auth = { token };
      socket.connect();
    },
    disconnect() {
      socket.disconnect();
      clearTimeout(reconnectTimer);
    },
    getSocketId: () => socket.id ?? null,
    subscribeToConnection(listener) {
      const removers = ['connect', 'disconnect'].map((name) => addListener(name, listener));
      return () => removers.forEach((removeListener) => removeListener());
    },
    subscribe: addListener,
    async request<Name extends ClientEventName>(name: Name, payload: ClientEventPayloads[Name]) {
      if (!socket.connected) throw new ApiError('network', `No connection for event ${name}`);
      const acknowledgement: Acknowledgement<ClientEventReplies[Name]> = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(String(name), payload)
        .catch(() => {
          const code = socket.connected ? 'timeout' : 'network';
          throw new ApiError(code, `No acknowledgement of event ${name}`);
        });
      if ('data' in acknowledgement) return acknowledgement.data;
      throw new ApiError(acknowledgement.error.code, acknowledgement.error.message);
    },
  };
}
