import type { RoomPageCommand, RoomPageEvent } from '../../domain/rooms/roomPageProtocol';

/** The app's end of one loaded room page. A reloaded page gets a new channel. */
export interface RoomPageChannel {
  send(command: RoomPageCommand): void;
  subscribe(listener: (event: RoomPageEvent) => void): () => void;
  dispatchEvent(event: RoomPageEvent): void;
}

export function createRoomPageChannel(send: RoomPageChannel['send']): RoomPageChannel {
  const listeners = new Set<(event: RoomPageEvent) => void>();
  return {
    send,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispatchEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}
