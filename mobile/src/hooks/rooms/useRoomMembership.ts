import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorCode } from '../../services/api/errors';
import type { LeaveReason, RoomState } from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { useRealtimeEvent } from '../realtime/useRealtimeEvent';
import { useSocketId } from '../realtime/useSocketId';

export type EndReason = LeaveReason | 'full';

export interface RoomSnapshot {
  room: RoomState;
  /** The monotonic time at which `room` arrived, from which its members' timers advance. */
  receivedAt: number;
}

export interface RoomMembership extends RoomSnapshot {
  /** The current socket once it has joined the room, and null while reconnecting. */
  joinedSocketId: string | null;
  isReconnecting: boolean;
  endReason: EndReason | null;
}

const REJOIN_DELAY_MS = 2000;

/** The refusals that another attempt cannot change. */
const END_REASONS_BY_ERROR_CODE: Record<string, EndReason> = {
  room_closed: 'closed',
  room_full: 'full',
  removed_from_room: 'removed',
  room_unavailable: 'blocked',
};

/** Joins again on every new socket, follows the room's state, and leaves with the screen. */
export function useRoomMembership(initialRoom: RoomState): RoomMembership {
  const { id: roomId, code } = initialRoom;
  const { realtimeClient, clock } = useServices();
  const socketId = useSocketId();
  const [snapshot, setSnapshot] = useState(() => ({
    room: initialRoom,
    receivedAt: clock.getMonotonicTime(),
  }));
  const [lastJoinedSocketId, setLastJoinedSocketId] = useState<string | null>(null);
  const [endReason, setEndReason] = useState<EndReason | null>(null);

  function receiveRoom(room: RoomState): void {
    if (room.id !== roomId) return;
    const receivedAt = clock.getMonotonicTime();
    setSnapshot((current) =>
      room.revision > current.room.revision ? { room, receivedAt } : current,
    );
  }
  const receiveJoinReply = useEffectEvent(receiveRoom);
  useRealtimeEvent('room:state', receiveRoom);
  useRealtimeEvent('room:leave', (event) => {
    if (event.roomId === roomId) setEndReason(event.reason);
  });

  useEffect(() => {
    if (!socketId || endReason) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function joinRoom(): Promise<void> {
      try {
        receiveJoinReply(await realtimeClient.request('room:join', { roomId, code }));
        if (!isCancelled) setLastJoinedSocketId(socketId);
      } catch (error) {
        const reason = END_REASONS_BY_ERROR_CODE[getErrorCode(error)];
        if (reason) setEndReason(reason);
        else if (!isCancelled) retryTimer = setTimeout(joinRoom, REJOIN_DELAY_MS);
      }
    }
    void joinRoom();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [realtimeClient, roomId, code, socketId, endReason]);

  const leaveRoom = useEffectEvent(() => {
    // An ended membership may now be another device's. Without a socket it expires by itself.
    if (!endReason) realtimeClient.request('room:leave', { roomId }).catch(() => {});
  });
  useEffect(() => () => leaveRoom(), []);

  const isJoined = socketId !== null && socketId === lastJoinedSocketId;
  return {
    ...snapshot,
    joinedSocketId: isJoined ? socketId : null,
    isReconnecting: socketId === null || (!isJoined && lastJoinedSocketId !== null),
    endReason,
  };
}
