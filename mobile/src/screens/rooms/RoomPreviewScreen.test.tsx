import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { installFakeRoomPage } from '../../../../dev/testing/fakeRoomPage';
import { buildRoomState, buildRoomSummary } from '../../../../dev/testing/rooms';
import { createTestApp } from '../../../../dev/testing/testApp';
import { useBeautyFilterStore } from '../../store/beautyFilterStore';
import { RoomPreviewScreen } from './RoomPreviewScreen';

async function renderPreview({ identity = 'high', deniedPermission = null } = {}) {
  const app = createTestApp();
  const page = installFakeRoomPage(app);
  useBeautyFilterStore.setState({ isEnabled: false });
  if (deniedPermission) app.actions.setPermissionDenied(deniedPermission, true);
  app.services.realtimeClient.handleRequest('room:join', () => buildRoomState());
  await app.render(<RoomPreviewScreen route={{ params: { room: buildRoomSummary() } }} />, {
    user: { identity },
    routeNames: ['StudyRoom'],
  });
  await waitFor(() => expect(page.getLastCommand('setCapture')).toBeDefined());
  return { app, page, getSettings: () => page.getLastCommand('setCapture').settings };
}

it('starts with the camera on and the microphone off', async () => {
  const { getSettings } = await renderPreview();

  expect(getSettings()).toMatchObject({ isCameraOn: true, isMicrophoneOn: false });
});

it("starts with a child's camera off", async () => {
  const { getSettings } = await renderPreview({ identity: 'primary' });

  expect(getSettings().isCameraOn).toBe(false);
});

it('joins with video off and a banner when the camera permission is denied', async () => {
  const { app } = await renderPreview({ deniedPermission: 'camera' });
  expect(screen.getByText('No camera access, so your video is off.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Join room' }));

  await waitFor(() =>
    expect(app.navigation.getCurrentRoute().params?.choices.isCameraOn).toBe(false),
  );
});

it('flips to the back camera', async () => {
  const { getSettings } = await renderPreview();

  fireEvent.press(screen.getByRole('button', { name: 'Flip camera' }));

  expect(getSettings().facingMode).toBe('environment');
});

it("sends the slider's strength to the page", async () => {
  const { getSettings } = await renderPreview();

  fireEvent.press(screen.getByRole('switch'));
  fireEvent(screen.getByLabelText('Beauty strength'), 'valueChange', 0.9);

  expect(getSettings().beautyStrength).toBe(0.9);
});

it('switches off a camera that the page could not open', async () => {
  const { page, getSettings } = await renderPreview();

  act(() => page.props.onEvent({ type: 'captureFailed', device: 'camera' }));

  expect(getSettings().isCameraOn).toBe(false);
});
