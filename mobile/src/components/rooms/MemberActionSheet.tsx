import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoomRequest } from '../../hooks/rooms/useRoomRequest';
import type { RoomMemberState } from '../../services/api/generated';
import { Column, ConfirmDialog, ListRow, Sheet } from '../ui';

interface MemberActionSheetProps {
  roomId: string;
  member: RoomMemberState;
  onOpenProfile: (userId: string) => void;
  onClose: () => void;
}

/** What the host can do about one member. */
export function MemberActionSheet({
  roomId,
  member: { user, isMutedByHost },
  onOpenProfile,
  onClose,
}: MemberActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const sendRequest = useRoomRequest();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const target = { roomId, userId: user.id };

  if (isConfirmingRemoval) {
    return (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('rooms.remove.title', { name: user.nickname })}
        message={t('rooms.remove.message')}
        confirmLabel={t('rooms.remove.confirm')}
        onConfirm={() => {
          onClose();
          sendRequest('room:remove', target);
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet isVisible title={user.nickname} onClose={onClose}>
      <Column>
        <ListRow
          icon={isMutedByHost ? 'mic-outline' : 'mic-off-outline'}
          title={t(isMutedByHost ? 'rooms.members.allowMicrophone' : 'rooms.members.mute')}
          trailing={null}
          onPress={() => {
            onClose();
            sendRequest('room:mute', { ...target, isMuted: !isMutedByHost });
          }}
        />
        <ListRow
          icon="person-outline"
          title={t('rooms.members.openProfile')}
          onPress={() => {
            onClose();
            onOpenProfile(user.id);
          }}
        />
        <ListRow
          isDestructive
          icon="person-remove-outline"
          title={t('rooms.remove.action')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Column>
    </Sheet>
  );
}
