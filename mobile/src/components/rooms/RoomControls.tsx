import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaptureDevice } from '../../domain/rooms/roomPageProtocol';
import type { Capture } from '../../hooks/rooms/useCapture';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { showToast } from '../../store/toastStore';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { IconButton, Row, Text } from '../ui';
import { DeviceButton } from './DeviceButton';

export type RoomPanel = 'camera' | 'timer' | 'discussion' | 'members';

interface RoomControlsProps {
  capture: Capture;
  isMutedByHost: boolean;
  unreadCount: number;
  onOpenPanel: (panel: RoomPanel) => void;
}

const MAX_BADGE_COUNT = 99;

export function RoomControls({
  capture,
  isMutedByHost,
  unreadCount,
  onOpenPanel,
}: RoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTimer = useActiveTimer() !== null;
  const { isMicrophoneOn, isCameraOn } = capture.settings;

  function setMicrophoneOn(device: CaptureDevice, isOn: boolean): void {
    if (isOn && isMutedByHost) showToast(t('rooms.notices.muted'));
    else capture.setDeviceOn(device, isOn);
  }

  return (
    <Row justify="space-between" style={styles.bar}>
      <DeviceButton device="microphone" isOn={isMicrophoneOn} onChange={setMicrophoneOn} />
      <DeviceButton device="camera" isOn={isCameraOn} onChange={capture.setDeviceOn} />
      <IconButton
        icon="sparkles-outline"
        label={t('rooms.camera.title')}
        onPress={() => onOpenPanel('camera')}
      />
      <IconButton
        variant={hasTimer ? 'tonal' : 'outline'}
        icon={hasTimer ? 'timer' : 'timer-outline'}
        label={t('rooms.timer.title')}
        onPress={() => onOpenPanel('timer')}
      />
      <View>
        <IconButton
          icon="chatbubbles-outline"
          label={
            unreadCount > 0
              ? t('rooms.discussion.titleWithUnread', { unreadCount })
              : t('rooms.discussion.title')
          }
          onPress={() => onOpenPanel('discussion')}
        />
        {unreadCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <Text variant="small" color="textInverse" maxFontSizeMultiplier={1.2}>
              {Math.min(unreadCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon="people-outline"
        label={t('rooms.members.title')}
        onPress={() => onOpenPanel('members')}
      />
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { alignSelf: 'center', width: '100%', maxWidth: 330 },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
}));
