import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaptureDevice } from '../../domain/rooms/roomPageProtocol';
import { IconButton, type IconButtonProps } from '../ui';

interface DeviceButtonProps extends Pick<IconButtonProps, 'size'> {
  device: CaptureDevice;
  isOn: boolean;
  onChange: (device: CaptureDevice, isOn: boolean) => void;
}

const icons = {
  camera: { on: 'videocam', off: 'videocam-off-outline' },
  microphone: { on: 'mic', off: 'mic-off-outline' },
} as const;

export function DeviceButton({ device, isOn, onChange, size }: DeviceButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      size={size}
      variant={isOn ? 'filled' : 'outline'}
      icon={icons[device][isOn ? 'on' : 'off']}
      label={t(`rooms.capture.${isOn ? 'turnOff' : 'turnOn'}.${device}`)}
      onPress={() => onChange(device, !isOn)}
    />
  );
}
