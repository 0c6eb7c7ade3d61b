import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROOM_POLL_INTERVAL_MS } from '../../domain/rooms/roomRules';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { RoomSummary } from '../../services/api/generated';
import { getRoomOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { AvatarStack, Row, Text } from '../ui';

/** Who else is in the room. A private room stays as it was found, since only members can poll it. */
export function RoomHeadcount({ initialRoom }: { initialRoom: RoomSummary }): ReactElement {
  const { t } = useTranslation();
  const ownUserId = useCurrentUser().id;
  const { data: room = initialRoom } = useQuery({
    ...getRoomOptions({ path: { room_id: initialRoom.id } }),
    enabled: !initialRoom.isPrivate || initialRoom.isMember,
    refetchInterval: ROOM_POLL_INTERVAL_MS,
  });
  const count = room.memberCount - (room.isMember ? 1 : 0);
  const otherMembers = room.memberPreviews.filter(({ id }) => id !== ownUserId);

  return (
    <Row gap="sm" justify="center">
      {otherMembers.length > 0 && <AvatarStack users={otherMembers} size={24} />}
      <Text variant="caption" color="textSecondary" style={{ flexShrink: 1 }}>
        {count > 0 ? t('rooms.preview.memberCount', { count }) : t('rooms.preview.noMembers')}
      </Text>
    </Row>
  );
}
