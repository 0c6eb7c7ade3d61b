import { useRef, useState, type ComponentProps, type ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { Capture } from '../../hooks/rooms/useCapture';
import { useRoomMessages } from '../../hooks/rooms/useRoomMessages';
import type { RoomState } from '../../services/api/generated';
import { ReportSheet } from '../moderation/ReportSheet';
import { UserProfileSheet } from '../partners/UserProfileSheet';
import { CameraSheet } from './CameraSheet';
import { DiscussionPanel } from './DiscussionPanel';
import { MembersSheet } from './MembersSheet';
import { RoomControls, type RoomPanel } from './RoomControls';
import { RoomTimerSheet } from './RoomTimerSheet';

interface RoomToolsProps {
  room: RoomState;
  joinedSocketId: string | null;
  capture: Capture;
  isMutedByHost: boolean;
}

type ReportTarget = ComponentProps<typeof ReportSheet>['target'];

/** The control bar, and the panels and sheets that it opens. */
export function RoomTools({
  room,
  joinedSocketId,
  capture,
  isMutedByHost,
}: RoomToolsProps): ReactElement {
  const ownUserId = useCurrentUser().id;
  const { query, messages } = useRoomMessages(room.id, joinedSocketId);
  const [panel, setPanel] = useState<RoomPanel | null>(null);
  const [profileUserId, setProfileUserId] = useState<string | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget>(null);
  const [lastReadSequence, setLastReadSequence] = useState(0);
  const draftRef = useRef('');
  const unreadMessages = messages.filter(
    ({ sequence, author }) => sequence > lastReadSequence && author.id !== ownUserId,
  );
  const closePanel = (): void => setPanel(null);

  function closeDiscussion(): void {
    setLastReadSequence(Math.max(lastReadSequence, ...messages.map(({ sequence }) => sequence)));
    closePanel();
  }

  return (
    <>
      <RoomControls
        capture={capture}
        isMutedByHost={isMutedByHost}
        unreadCount={panel === 'discussion' ? 0 : unreadMessages.length}
        onOpenPanel={setPanel}
      />
      {panel === 'camera' && <CameraSheet capture={capture} onClose={closePanel} />}
      {panel === 'timer' && <RoomTimerSheet onClose={closePanel} />}
      {panel === 'discussion' && (
        <DiscussionPanel
          roomId={room.id}
          ownUserId={ownUserId}
          query={query}
          messages={messages}
          getDraft={() => draftRef.current}
          onDraftChange={(text) => (draftRef.current = text)}
          onOpenProfile={setProfileUserId}
          onReportMessage={(targetId) => setReportTarget({ targetType: 'message', targetId })}
          onClose={closeDiscussion}
        />
      )}
      {panel === 'members' && (
        <MembersSheet
          room={room}
          onOpenProfile={setProfileUserId}
          onReportRoom={() => setReportTarget({ targetType: 'room', targetId: room.id })}
          onClose={closePanel}
        />
      )}
      <UserProfileSheet userId={profileUserId} onDismiss={() => setProfileUserId(null)} />
      <ReportSheet target={reportTarget} onDismiss={() => setReportTarget(null)} />
    </>
  );
}
