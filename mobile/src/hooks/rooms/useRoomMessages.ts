import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { orderByThread } from '../../domain/rooms/threads';
import type { ListRoomMessagesResponse, RoomMessageResponse } from '../../services/api/generated';
import { listRoomMessagesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { useRealtimeEvent } from '../realtime/useRealtimeEvent';

type MessagePages = InfiniteData<ListRoomMessagesResponse>;

export interface RoomMessages {
  query: UseInfiniteQueryResult<MessagePages, unknown>;
  /** Oldest first, with each answer below its question. */
  messages: RoomMessageResponse[];
}

const PAGE_SIZE = 50;

/** The room's history, kept current by socket events and fetched anew on each join. */
export function useRoomMessages(roomId: string, joinedSocketId: string | null): RoomMessages {
  const queryClient = useQueryClient();
  const options = listRoomMessagesInfiniteOptions({
    path: { room_id: roomId },
    query: { limit: PAGE_SIZE },
  });
  const { queryKey } = options;
  const query = useInfiniteQuery({
    ...options,
    ...KEYSET_PAGING,
    enabled: joinedSocketId !== null,
  });

  async function refetchMessages(): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function updatePages(
    updateItems: (items: RoomMessageResponse[], pageIndex: number) => RoomMessageResponse[],
  ): void {
    // A fetch in progress may have been answered before the event, and would overwrite it.
    const isFetching = queryClient.isFetching({ queryKey }) > 0;
    queryClient.setQueryData<MessagePages>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            items: updateItems(page.items, index),
          })),
        },
    );
    if (isFetching) void refetchMessages();
  }

  useRealtimeEvent('room:message', (message) => {
    if (message.roomId !== roomId) return;
    updatePages((items, pageIndex) =>
      pageIndex === 0 ? [message, ...items.filter(({ id }) => id !== message.id)] : items,
    );
  });
  useRealtimeEvent('room:helpful', ({ messageId }) =>
    updatePages((items) =>
      items.map((item) => (item.id === messageId ? { ...item, helpful: true } : item)),
    ),
  );
  useRealtimeEvent('room:messageRemoved', () => void refetchMessages());

  const messages = useMemo(
    () => orderByThread(query.data?.pages.flatMap((page) => page.items) ?? []),
    [query.data],
  );
  return { query, messages };
}
