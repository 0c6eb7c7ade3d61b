import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActiveRoom } from '../../components/rooms/ActiveRoom';
import { RoomEndedView } from '../../components/rooms/RoomEndedView';
import { DarkThemeScope } from '../../components/ui';
import type { DeviceChoices } from '../../hooks/rooms/useCapture';
import { useRoomMembership } from '../../hooks/rooms/useRoomMembership';
import type { RoomState } from '../../services/api/generated';

type StudyRoomScreenProps = StaticScreenProps<{
  /** The reply to the preview's join. */
  room: RoomState;
  choices: DeviceChoices;
}>;

export function StudyRoomScreen({ route: { params } }: StudyRoomScreenProps): ReactElement {
  const membership = useRoomMembership(params.room);
  return (
    <DarkThemeScope>
      {membership.endReason ? (
        <RoomEndedView reason={membership.endReason} />
      ) : (
        <ActiveRoom membership={membership} initialChoices={params.choices} />
      )}
    </DarkThemeScope>
  );
}
