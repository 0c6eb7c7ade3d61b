import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { installFakeRoomPage } from '../../../../dev/testing/fakeRoomPage';
import { buildMember, buildMessage, buildRoomState } from '../../../../dev/testing/rooms';
import { createTestApp } from '../../../../dev/testing/testApp';
import { ApiError } from '../../services/api/errors';
import { StudyRoomScreen } from './StudyRoomScreen';

function refuseWith(code) {
  return () => {
    throw new ApiError(code, code);
  };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Renders the room as Mei, with her microphone on. */
async function renderRoom(room = buildRoomState(), getConfiguration = () => ({ iceServers: [] })) {
  const app = createTestApp();
  const page = installFakeRoomPage(app);
  const client = app.services.realtimeClient;
  client.handleRequest('room:join', () => room);
  client.handleRequest('video:configuration', getConfiguration);
  app.api.onGet(/messages/).reply(200, { items: [], nextCursor: null });
  const choices = { isCameraOn: true, isMicrophoneOn: true, facingMode: 'user' };
  await app.render(<StudyRoomScreen route={{ params: { room, choices } }} />, {
    user: { id: 'Mei' },
  });
  await waitFor(() => expect(app.api.history.get).toHaveLength(1));
  const layout = { width: 366, height: 620 };
  await act(async () =>
    fireEvent(screen.getByTestId('room-stage'), 'layout', { nativeEvent: { layout } }),
  );
  return {
    app,
    page,
    client,
    emit: (name, payload) => act(async () => client.emitFromServer(name, payload)),
    getRequests: (name) =>
      app.controls.store
        .getState()
        .calls.filter((call) => call.name === name)
        .map((call) => call.payload),
  };
}

it('requests only the video of the visible page of 16 members', async () => {
  const others = Array.from({ length: 15 }, (_, index) => buildMember(`User${index + 1}`));
  const room = buildRoomState({ members: [...others, buildMember('Mei')] });
  const { getRequests } = await renderRoom(room);

  pressButton('Next page');
  pressButton('Next page');

  const { layers } = getRequests('video:layers').at(-1);
  expect(layers.map(({ userId }) => userId)).toEqual(['User12', 'User13', 'User14', 'User15']);
});

it("advances a member's timer by the age of their report", async () => {
  const timer = { status: 'break', displaySeconds: 300, isCountingDown: true };
  const status = { isCameraOn: false, isMicrophoneOn: false, timer };

  await renderRoom(
    buildRoomState({ members: [buildMember('Jun', { status, statusAgeSeconds: 108 })] }),
  );

  expect(screen.getByText('Break 03:12')).toBeOnTheScreen();
});

it('ignores a state that a newer one has overtaken', async () => {
  const { emit } = await renderRoom(buildRoomState({ revision: 5 }));

  await emit('room:state', buildRoomState({ revision: 4, members: [buildMember('Mei')] }));

  expect(screen.getByText('Jun · Host')).toBeOnTheScreen();
});

it("keeps the microphone off when the host's mute is lifted", async () => {
  const { emit, page } = await renderRoom();
  const members = [buildMember('Jun'), buildMember('Mei', { isMutedByHost: true })];

  await emit('room:state', buildRoomState({ revision: 2, members }));
  await emit('room:state', buildRoomState({ revision: 3 }));

  expect(page.getLastCommand('setCapture').settings.isMicrophoneOn).toBe(false);
});

it('shows Reconnecting, then joins and reports its status again', async () => {
  const { client, getRequests } = await renderRoom();
  const reportCount = getRequests('room:status').length;

  await act(async () => client.disconnect());
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  await act(async () => client.connect('token'));

  expect(screen.queryByText('Reconnecting')).toBeNull();
  expect(getRequests('room:status')).toHaveLength(reportCount + 1);
});

it('ends when the room closed while the socket was down', async () => {
  const { client, page } = await renderRoom();
  client.handleRequest('room:join', refuseWith('room_closed'));

  await act(async () => client.disconnect());
  await act(async () => client.connect('token'));

  expect(screen.getByText('This room has closed')).toBeOnTheScreen();
  expect(page.props).toBeNull();
});

it('does not end the membership that another device has taken over', async () => {
  const { emit, getRequests } = await renderRoom();
  await emit('room:leave', { roomId: 'room-0001', reason: 'otherDevice' });

  await screen.unmountAsync();

  expect(getRequests('room:leave')).toEqual([]);
});

it('shows a banner on a server without video', async () => {
  await renderRoom(buildRoomState(), refuseWith('video_unavailable'));

  expect(await screen.findByText(/^Video is unavailable/)).toBeOnTheScreen();
});

it('counts unread messages until the panel has been opened', async () => {
  const { emit } = await renderRoom();

  await emit('room:message', buildMessage());
  fireEvent.press(await screen.findByRole('button', { name: 'Questions and chat, 1 unread' }));
  pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Questions and chat' })).toBeOnTheScreen();
});

it('keeps a refused message in the field, also after the panel closes', async () => {
  const { client } = await renderRoom();
  client.handleRequest('room:message', refuseWith('too_many_room_messages'));
  pressButton('Questions and chat');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

  pressButton('Send');
  await screen.findByText(/30 messages in a minute/);
  pressButton('Close');
  pressButton('Questions and chat');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('offers a guest Report room instead of Close room', async () => {
  await renderRoom();

  pressButton('Members');

  expect(screen.getByText('Report room')).toBeOnTheScreen();
  expect(screen.queryByText('Close room')).toBeNull();
});
