import type {
  RoomMemberState,
  RoomMessageResponse,
  RoomState,
  RoomSummary,
} from '../../mobile/src/services/api/generated';

const ROOM_DETAILS = {
  id: 'room-0001',
  title: 'Early birds',
  topic: 'Maths',
  examId: null,
  capacity: 16,
  isPrivate: false,
};

export function buildRoomSummary(fields: Partial<RoomSummary> = {}): RoomSummary {
  return { ...ROOM_DETAILS, memberCount: 1, memberPreviews: [], isMember: false, ...fields };
}

/** The member's user id is their nickname. */
export function buildMember(
  nickname: string,
  fields: Partial<RoomMemberState> = {},
): RoomMemberState {
  return {
    user: { id: nickname, nickname },
    isConnected: true,
    isMutedByHost: false,
    status: { isCameraOn: true, isMicrophoneOn: false, timer: null },
    statusAgeSeconds: 0,
    ...fields,
  };
}

export function buildRoomState(fields: Partial<RoomState> = {}): RoomState {
  const members = [buildMember('Jun'), buildMember('Mei')];
  return { ...ROOM_DETAILS, code: '123456', hostId: 'Jun', revision: 1, members, ...fields };
}

export function buildMessage(fields: Partial<RoomMessageResponse> = {}): RoomMessageResponse {
  return {
    id: 'message-1',
    sequence: 1,
    roomId: ROOM_DETAILS.id,
    author: { id: 'Jun', nickname: 'Jun' },
    kind: 'chat',
    parentId: null,
    text: 'Hello',
    helpful: false,
    createdAt: '2027-01-11T01:00:00Z',
    ...fields,
  };
}
