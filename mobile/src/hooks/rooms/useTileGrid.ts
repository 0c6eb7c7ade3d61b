import { useMemo, useState } from 'react';

import type { VideoTile } from '../../domain/rooms/roomPageProtocol';
import {
  getPageCount,
  getPageItems,
  getTileBounds,
  type Size,
} from '../../domain/rooms/tileLayout';
import type { RoomMemberState } from '../../services/api/generated';

export interface MemberTileLayout extends VideoTile {
  member: RoomMemberState;
}

export interface TileGrid {
  tiles: MemberTileLayout[];
  isEnlarged: boolean;
  pageIndex: number;
  pageCount: number;
  setStageSize(size: Size): void;
  turnPage(step: number): void;
  toggleEnlarged(userId: string): void;
}

/** Lays out one page of members, the user first, or one enlarged member. */
export function useTileGrid(members: RoomMemberState[], ownUserId: string): TileGrid {
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [enlargedUserId, setEnlargedUserId] = useState<string | null>(null);
  const enlargedMember = members.find(({ user }) => user.id === enlargedUserId);
  const pageCount = getPageCount(members.length);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);

  const tiles = useMemo(() => {
    if (!stageSize) return [];
    const orderedMembers = [
      ...members.filter(({ user }) => user.id === ownUserId),
      ...members.filter(({ user }) => user.id !== ownUserId),
    ];
    const visible = enlargedMember ? [enlargedMember] : getPageItems(orderedMembers, pageIndex);
    return visible.map((member, index) => ({
      member,
      userId: member.user.id,
      isLocal: member.user.id === ownUserId,
      bounds: getTileBounds(index, visible.length, stageSize),
    }));
  }, [members, ownUserId, enlargedMember, pageIndex, stageSize]);

  return {
    tiles,
    isEnlarged: enlargedMember !== undefined,
    pageIndex,
    pageCount,
    setStageSize,
    turnPage: (step) =>
      setRequestedPageIndex(Math.max(0, Math.min(pageIndex + step, pageCount - 1))),
    toggleEnlarged: (userId) => setEnlargedUserId(enlargedMember ? null : userId),
  };
}
