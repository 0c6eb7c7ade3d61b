import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BeautyControls } from '../../components/rooms/BeautyControls';
import { CameraPreview } from '../../components/rooms/CameraPreview';
import { PermissionBanner } from '../../components/rooms/PermissionBanner';
import { RoomHeadcount } from '../../components/rooms/RoomHeadcount';
import { Banner, Button, DarkThemeScope, ListCard, Screen, StackHeader } from '../../components/ui';
import { isChildIdentity } from '../../domain/rooms/roomRules';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCapture } from '../../hooks/rooms/useCapture';
import { getErrorMessage } from '../../services/api/errors';
import type { RoomSummary } from '../../services/api/generated';
import { playHaptic } from '../../services/device/haptics';
import { useServices } from '../../services/ServicesContext';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';

type RoomPreviewScreenProps = StaticScreenProps<{
  room: RoomSummary;
  /** Admits the user to a private room. */
  code?: string;
  /** The user has just created the room, which made them its first member. */
  isNew?: boolean;
}>;

export function RoomPreviewScreen({ route }: RoomPreviewScreenProps): ReactElement {
  const { room, code, isNew = false } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { realtimeClient } = useServices();
  const user = useCurrentUser();
  const [page, setPage] = useState<RoomPageChannel | null>(null);
  const capture = useCapture(
    page,
    { isCameraOn: !isChildIdentity(user.identity), isMicrophoneOn: false, facingMode: 'user' },
    { promptsForPermissions: true },
  );
  const joining = useMutation({
    mutationFn: () => realtimeClient.request('room:join', { roomId: room.id, code }),
  });
  const holdsMembership = isNew || joining.isPending;

  // Going back ends a membership that the creation, or a pending join, has started.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (holdsMembership && data.action.type !== 'REPLACE') {
          // Without a socket the membership expires by itself.
          realtimeClient.request('room:leave', { roomId: room.id }).catch(() => {});
        }
      }),
    [navigation, realtimeClient, room.id, holdsMembership],
  );

  function joinRoom(): void {
    const { isCameraOn, isMicrophoneOn, facingMode } = capture.settings;
    const choices = { isCameraOn, isMicrophoneOn, facingMode };
    joining.mutate(undefined, {
      onSuccess: (state) => {
        playHaptic('impact');
        navigation.dispatch(StackActions.replace('StudyRoom', { room: state, choices }));
      },
    });
  }

  return (
    <DarkThemeScope>
      <Screen
        header={<StackHeader title={room.title} />}
        footer={
          <>
            {joining.error && <Banner tone="error" message={getErrorMessage(joining.error)} />}
            <Button
              label={t('rooms.preview.join')}
              isLoading={joining.isPending}
              disabled={capture.grantedDevices === null}
              onPress={joinRoom}
            />
          </>
        }
      >
        <PermissionBanner granted={capture.grantedDevices} />
        <CameraPreview capture={capture} page={page} onPageChange={setPage} />
        <ListCard>
          <BeautyControls />
        </ListCard>
        <RoomHeadcount initialRoom={room} />
      </Screen>
    </DarkThemeScope>
  );
}
