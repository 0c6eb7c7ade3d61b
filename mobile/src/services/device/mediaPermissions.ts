import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CaptureDevice } from '../../domain/rooms/roomPageProtocol';

export type GrantedDevices = Record<CaptureDevice, boolean>;

export interface MediaPermissions {
  /** Shows the system prompts that the user has not answered yet. */
  request(): Promise<GrantedDevices>;
  /** Reads the permissions without a prompt. */
  getGranted(): Promise<GrantedDevices>;
  openSettings(): Promise<void>;
}

interface SystemDialogRunner {
  runWithSystemDialog<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createMediaPermissions(appLifecycle: SystemDialogRunner): MediaPermissions {
  return {
    request: () =>
      // In sequence: Android cancels a permission request while another one is open.
      appLifecycle.runWithSystemDialog(async () => ({
        camera: (await Camera.requestCameraPermissionsAsync()).granted,
        microphone: (await Camera.requestMicrophonePermissionsAsync()).granted,
      })),
    getGranted: async () => ({
      camera: (await Camera.getCameraPermissionsAsync()).granted,
      microphone: (await Camera.getMicrophonePermissionsAsync()).granted,
    }),
    openSettings: () => Linking.openSettings(),
  };
}
