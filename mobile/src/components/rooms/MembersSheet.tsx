import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useRoomRequest } from '../../hooks/rooms/useRoomRequest';
import type { RoomMemberState, RoomState } from '../../services/api/generated';
import { Avatar, Column, ConfirmDialog, ListRow, Sheet, Tag } from '../ui';
import { InviteCodeCard } from './InviteCodeCard';
import { MemberActionSheet } from './MemberActionSheet';

interface MembersSheetProps {
  room: RoomState;
  onOpenProfile: (userId: string) => void;
  onReportRoom: () => void;
  onClose: () => void;
}

export function MembersSheet({
  room,
  onOpenProfile,
  onReportRoom,
  onClose,
}: MembersSheetProps): ReactElement {
  const { t } = useTranslation();
  const ownUserId = useCurrentUser().id;
  const sendRequest = useRoomRequest();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const isHost = room.hostId === ownUserId;
  const selectedMember = room.members.find(({ user }) => user.id === selectedUserId);

  function describeMember(member: RoomMemberState): string | undefined {
    if (!member.isConnected) return t('rooms.tile.away');
    if (member.isMutedByHost) return t('rooms.members.mutedByHost');
    return member.status.timer ? t(`rooms.members.timer.${member.status.timer.status}`) : undefined;
  }

  return (
    <>
      <Sheet isVisible title={t('rooms.members.title')} onClose={onClose}>
        <InviteCodeCard room={room} />
        <Column>
          {room.members.map((member) => {
            const { user } = member;
            const isOwnRow = user.id === ownUserId;
            const selectMember = isHost ? setSelectedUserId : onOpenProfile;
            return (
              <ListRow
                key={user.id}
                leading={<Avatar user={user} size={36} />}
                title={isOwnRow ? t('rooms.you') : user.nickname}
                subtitle={describeMember(member)}
                trailing={
                  user.id === room.hostId ? (
                    <Tag tone="accent" label={t('rooms.host')} style={{ alignSelf: 'center' }} />
                  ) : undefined
                }
                onPress={isOwnRow ? undefined : () => selectMember(user.id)}
              />
            );
          })}
          <ListRow
            isDestructive
            icon={isHost ? 'close-circle-outline' : 'flag-outline'}
            title={t(isHost ? 'rooms.close.action' : 'rooms.members.reportRoom')}
            onPress={isHost ? () => setIsConfirmingClose(true) : onReportRoom}
          />
        </Column>
      </Sheet>
      {selectedMember && (
        <MemberActionSheet
          roomId={room.id}
          member={selectedMember}
          onOpenProfile={onOpenProfile}
          onClose={() => setSelectedUserId(null)}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingClose}
        title={t('rooms.close.title')}
        message={t('rooms.close.message')}
        confirmLabel={t('rooms.close.action')}
        onConfirm={() => {
          setIsConfirmingClose(false);
          sendRequest('room:close', { roomId: room.id });
        }}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </>
  );
}
