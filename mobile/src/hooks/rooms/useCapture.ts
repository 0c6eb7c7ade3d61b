import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaptureDevice, CaptureSettings } from '../../domain/rooms/roomPageProtocol';
import type { GrantedDevices } from '../../services/device/mediaPermissions';
import { useServices } from '../../services/ServicesContext';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';
import { useBeautyFilterStore } from '../../store/beautyFilterStore';
import { showToast } from '../../store/toastStore';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRoomPageEvent } from './useRoomPageEvent';

export type DeviceChoices = Omit<CaptureSettings, 'beautyStrength'>;

export interface Capture {
  /** What the room page should capture. Every device is off while the screen is not visible. */
  settings: CaptureSettings;
  /** Null until the permissions are known. */
  grantedDevices: GrantedDevices | null;
  /** Whether the page has been asked for a device and has not opened it yet. */
  isStarting: boolean;
  setDeviceOn(device: CaptureDevice, isOn: boolean): void;
  flipCamera(): void;
}

const CHOICE_KEYS = { camera: 'isCameraOn', microphone: 'isMicrophoneOn' } as const;

/** The user's choice of camera, microphone and filter, limited by the system's permissions. */
export function useCapture(
  page: RoomPageChannel | null,
  initialChoices: DeviceChoices,
  { promptsForPermissions }: { promptsForPermissions: boolean },
): Capture {
  const { t } = useTranslation();
  const { mediaPermissions, appLifecycle } = useServices();
  const isVisible = useIsScreenVisible();
  const beautyStrength = useBeautyFilterStore((state) => (state.isEnabled ? state.strength : 0));
  const [choices, setChoices] = useState(initialChoices);
  const [grantedDevices, setGrantedDevices] = useState<GrantedDevices | null>(null);
  const [capturingPage, setCapturingPage] = useState<RoomPageChannel | null>(null);

  useEffect(() => {
    const { request, getGranted } = mediaPermissions;
    void (promptsForPermissions ? request() : getGranted()).then(setGrantedDevices);
    // The user can change a permission in the system's settings.
    return appLifecycle.subscribe(() => void getGranted().then(setGrantedDevices));
  }, [mediaPermissions, appLifecycle, promptsForPermissions]);

  const settings = useMemo(
    () => ({
      isCameraOn: isVisible && choices.isCameraOn && grantedDevices?.camera === true,
      isMicrophoneOn: isVisible && choices.isMicrophoneOn && grantedDevices?.microphone === true,
      facingMode: choices.facingMode,
      beautyStrength,
    }),
    [isVisible, choices, grantedDevices, beautyStrength],
  );

  useEffect(() => {
    page?.send({ type: 'setCapture', settings });
  }, [page, settings]);

  useRoomPageEvent(page, (event) => {
    if (event.type === 'captureStarted') {
      setCapturingPage(page);
    } else if (event.type === 'captureFailed') {
      setChoice(event.device, false);
      showToast(t(`rooms.capture.failed.${event.device}`));
    } else if (event.type === 'filterFailed') {
      useBeautyFilterStore.setState({ isEnabled: false });
      showToast(t('rooms.capture.failed.filter'));
    }
  });

  function setChoice(device: CaptureDevice, isOn: boolean): void {
    setChoices((current) => ({ ...current, [CHOICE_KEYS[device]]: isOn }));
  }

  async function requestDevice(device: CaptureDevice): Promise<void> {
    const granted = await mediaPermissions.request();
    setGrantedDevices(granted);
    setChoice(device, granted[device]);
    if (!granted[device]) {
      showToast(t(`rooms.capture.denied.${device}`), {
        label: t('common.actions.openSettings'),
        onPress: () => void mediaPermissions.openSettings(),
      });
    }
  }

  const isCapturing = page !== null && page === capturingPage;
  return {
    settings,
    grantedDevices,
    isStarting: (settings.isCameraOn || settings.isMicrophoneOn) && !isCapturing,
    setDeviceOn: (device, isOn) =>
      isOn && !grantedDevices?.[device] ? void requestDevice(device) : setChoice(device, isOn),
    flipCamera: () =>
      setChoices((current) => ({
        ...current,
        facingMode: current.facingMode === 'user' ? 'environment' : 'user',
      })),
  };
}
