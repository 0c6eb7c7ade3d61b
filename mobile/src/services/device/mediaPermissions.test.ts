import { Camera } from 'expo-camera';

import { createMediaPermissions } from './mediaPermissions';

jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
  },
}));

const runWithSystemDialog = jest.fn((task) => task());
const permissions = createMediaPermissions({ runWithSystemDialog });

it('still requests the microphone after the camera is denied', async () => {
  expect(await permissions.request()).toEqual({ camera: false, microphone: true });
});

it('marks the prompts as a system dialog', async () => {
  await permissions.request();

  expect(runWithSystemDialog).toHaveBeenCalledTimes(1);
});

it('reads the permissions without a prompt', async () => {
  expect(await permissions.getGranted()).toEqual({ camera: true, microphone: false });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
