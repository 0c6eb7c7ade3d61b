import { EventEmitter } from 'node:events';

import { ApiError } from '../../mobile/src/services/api/errors';
import type {
  ClientEventPayloads,
  ClientEventReplies,
  ServerEventPayloads,
} from '../../mobile/src/services/api/generated';
import type {
  ClientEventName,
  RealtimeClient,
  ServerEventName,
} from '../../mobile/src/services/realtime/realtimeClient';
import type { DevControls } from '../devControls';

export interface StandInRealtimeClient extends RealtimeClient {
  emitFromServer<Name extends ServerEventName>(
    name: Name,
    payload: ServerEventPayloads[Name],
  ): void;
  /** Sets the server's side of event `name`. `handler` throws an `ApiError` to refuse. */
  handleRequest<Name extends ClientEventName>(
    name: Name,
    handler: (payload: ClientEventPayloads[Name]) => ClientEventReplies[Name],
  ): void;
}

/** An in-process emitter with the server's event names. It starts connected, and logs requests. */
export function createStandInRealtimeClient(controls: DevControls): StandInRealtimeClient {
  const emitter = new EventEmitter().setMaxListeners(0);
  const handlers = new Map<string, (payload: never) => unknown>();
  let connectionCount = 1;
  let isConnected = true;

  function setConnected(isNowConnected: boolean): void {
    if (isNowConnected && !isConnected) connectionCount += 1;
    isConnected = isNowConnected;
    emitter.emit('connection');
  }

  function addListener(name: string, listener: Parameters<EventEmitter['on']>[1]): () => void {
    emitter.on(name, listener);
    return () => emitter.off(name, listener);
  }

  return {
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    getSocketId: () => (isConnected ? `socket-${connectionCount}` : null),
    subscribeToConnection: (listener) => addListener('connection', listener),
    subscribe: addListener,
    async request(name, payload) {
      if (!isConnected) throw new ApiError('network', `No connection for event ${name}`);
      controls.recordCall(name, payload);
      return (handlers.get(name)?.(payload as never) ?? {}) as never;
    },
    emitFromServer: (name, payload) => emitter.emit(name, payload),
    handleRequest: (name, handler) => handlers.set(name, handler),
  };
}
