import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Size } from '../../domain/rooms/tileLayout';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { Capture } from '../../hooks/rooms/useCapture';
import { usePlayingTiles } from '../../hooks/rooms/usePlayingTiles';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';
import { createStyles } from '../../styles/createStyles';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Avatar, Column, IconButton, Row, Tag, Text } from '../ui';
import { DeviceButton } from './DeviceButton';
import { RoomPageView } from './RoomPageView';

interface CameraPreviewProps {
  capture: Capture;
  page: RoomPageChannel | null;
  onPageChange: (page: RoomPageChannel | null) => void;
}

/** The user's mirrored picture, filtered as the others will see it, with the device controls. */
export function CameraPreview({ capture, page, onPageChange }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const tiles = useMemo(
    () => [{ userId: user.id, isLocal: true, bounds: { left: 0, top: 0, ...size } }],
    [user.id, size],
  );
  const { isCameraOn, isMicrophoneOn } = capture.settings;
  const isPlaying = usePlayingTiles(page, tiles).length > 0 && isCameraOn;
  const buttonProps = { size: sizes.button, onChange: capture.setDeviceOn };

  return (
    <View
      style={styles.preview}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {capture.grantedDevices && <RoomPageView onPageChange={onPageChange} />}
      <Tag tone="overlay" label={t('rooms.preview.privateNote')} />
      <Column fill gap="sm" align="center" justify="center">
        {!isPlaying && (
          <>
            <Avatar user={user} size={Math.min(96, size.height / 4 + 12)} />
            <Text variant="caption" color="textSecondary">
              {t(isCameraOn ? 'rooms.preview.cameraStarting' : 'rooms.preview.cameraOff')}
            </Text>
          </>
        )}
      </Column>
      <Row gap="md" justify="center">
        <DeviceButton device="microphone" isOn={isMicrophoneOn} {...buttonProps} />
        <DeviceButton device="camera" isOn={isCameraOn} {...buttonProps} />
        <IconButton
          icon="camera-reverse-outline"
          label={t('rooms.capture.flip')}
          size={sizes.button}
          disabled={!isCameraOn}
          onPress={capture.flipCamera}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  preview: {
    flex: 1,
    minHeight: 210,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.surfaceVariant,
    overflow: 'hidden',
  },
}));
