import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useRealtimeEvent } from '../../hooks/realtime/useRealtimeEvent';
import { useCapture, type DeviceChoices } from '../../hooks/rooms/useCapture';
import type { RoomMembership } from '../../hooks/rooms/useRoomMembership';
import { useRoomVideo } from '../../hooks/rooms/useRoomVideo';
import { useTileGrid } from '../../hooks/rooms/useTileGrid';
import { useTimerInRoom } from '../../hooks/timer/useTimerInRoom';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';
import { showToast } from '../../store/toastStore';
import { Banner, Screen } from '../ui';
import { MemberGrid } from './MemberGrid';
import { PermissionBanner } from './PermissionBanner';
import { RoomHeader } from './RoomHeader';
import { RoomTools } from './RoomTools';
import { StatusReporter } from './StatusReporter';

interface ActiveRoomProps {
  membership: RoomMembership;
  initialChoices: DeviceChoices;
}

/** The Study Room for as long as the user is a member. */
export function ActiveRoom({ membership, initialChoices }: ActiveRoomProps): ReactElement {
  const { t } = useTranslation();
  const { room, receivedAt, joinedSocketId } = membership;
  const ownUserId = useCurrentUser().id;
  const [page, setPage] = useState<RoomPageChannel | null>(null);
  const capture = useCapture(page, initialChoices, { promptsForPermissions: false });
  const grid = useTileGrid(room.members, ownUserId);
  const videoStatus = useRoomVideo({
    roomId: room.id,
    socketId: joinedSocketId,
    page,
    tiles: grid.tiles,
  });
  const isMutedByHost = room.members.some(
    (member) => member.user.id === ownUserId && member.isMutedByHost,
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useTimerInRoom({ isNoiseHeld: capture.isStarting });

  useRealtimeEvent('room:host', ({ hostId }) => {
    if (hostId === ownUserId) showToast(t('rooms.notices.becameHost'));
  });

  // Switching the microphone off here keeps it off when the host lifts the mute.
  const handleMute = useEffectEvent(() => {
    capture.setDeviceOn('microphone', false);
    showToast(t('rooms.notices.muted'));
  });
  useEffect(() => {
    if (isMutedByHost) handleMute();
  }, [isMutedByHost]);

  function renderBanner(): ReactElement {
    if (membership.isReconnecting || videoStatus === 'reconnecting') {
      return <Banner icon="sync-outline" message={t('common.reconnecting')} />;
    }
    if (videoStatus === 'unavailable') {
      return <Banner icon="videocam-off-outline" message={t('rooms.notices.videoUnavailable')} />;
    }
    return <PermissionBanner granted={capture.grantedDevices} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <RoomHeader room={room} isHost={room.hostId === ownUserId} />
          {renderBanner()}
        </>
      }
      footer={
        <RoomTools
          room={room}
          joinedSocketId={joinedSocketId}
          capture={capture}
          isMutedByHost={isMutedByHost}
        />
      }
    >
      <MemberGrid
        room={room}
        receivedAt={receivedAt}
        grid={grid}
        page={page}
        onPageChange={setPage}
      />
      {joinedSocketId && (
        <StatusReporter
          key={joinedSocketId}
          roomId={room.id}
          isCameraOn={capture.settings.isCameraOn}
          isMicrophoneOn={capture.settings.isMicrophoneOn}
        />
      )}
    </Screen>
  );
}
