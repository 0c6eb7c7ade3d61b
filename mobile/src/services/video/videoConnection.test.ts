import { createDevControls } from '../../../../dev/devControls';
import { createStandInRealtimeClient } from '../../../../dev/standIns/realtimeClient';
import { ApiError } from '../api/errors';
import { createRoomPageChannel } from './roomPageChannel';
import { openVideoConnection } from './videoConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openConnection(getConfiguration = () => ({ iceServers: [] })) {
  const controls = createDevControls();
  const realtimeClient = createStandInRealtimeClient(controls);
  realtimeClient.handleRequest('video:configuration', getConfiguration);
  const commands = [];
  const page = createRoomPageChannel((command) => commands.push(command));
  const statuses = [];
  const connection = openVideoConnection({
    roomId: 'room',
    realtimeClient,
    page,
    onStatusChange: (status) => statuses.push(status),
  });
  await jest.advanceTimersByTimeAsync(0);
  const getAttemptIds = () =>
    commands.filter(({ type }) => type === 'connect').map(({ connectionId }) => connectionId);
  return {
    connection,
    realtimeClient,
    commands,
    statuses,
    getAttemptIds,
    getLastRequest: () => controls.store.getState().calls.at(-1),
    sendFromPage: (event) => page.dispatchEvent({ connectionId: getAttemptIds().at(-1), ...event }),
  };
}

it("starts video with the page's offer and the visible tiles", async () => {
  const { connection, sendFromPage, getLastRequest } = await openConnection();
  connection.setLayers([{ userId: 'Jun', layer: 1 }]);

  sendFromPage({ type: 'publisherOffer', sdp: 'offer' });

  expect(getLastRequest()).toMatchObject({
    name: 'video:start',
    payload: { roomId: 'room', sdp: 'offer', layers: [{ userId: 'Jun', layer: 1 }] },
  });
});

it('doubles the delay after each consecutive failure', async () => {
  const { sendFromPage, getAttemptIds } = await openConnection();

  sendFromPage({ type: 'connectionFailed' });
  await jest.advanceTimersByTimeAsync(500);
  sendFromPage({ type: 'connectionFailed' });
  await jest.advanceTimersByTimeAsync(999);
  expect(getAttemptIds()).toHaveLength(2);

  await jest.advanceTimersByTimeAsync(1);
  expect(getAttemptIds()).toHaveLength(3);
});

it('reconnects when the server closes the session', async () => {
  const { realtimeClient, sendFromPage, getAttemptIds, statuses } = await openConnection();
  sendFromPage({ type: 'connected' });

  realtimeClient.emitFromServer('video:closed', { connectionId: getAttemptIds()[0] });
  await jest.advanceTimersByTimeAsync(500);
  sendFromPage({ type: 'connected' });

  expect(statuses).toEqual(['connected', 'reconnecting', 'connected']);
});

it('starts over when an attempt has not connected after 20 s', async () => {
  const { getAttemptIds } = await openConnection();

  await jest.advanceTimersByTimeAsync(20_500);

  expect(getAttemptIds()).toHaveLength(2);
});

it('ignores an answer to an earlier attempt', async () => {
  const { realtimeClient, commands } = await openConnection();

  realtimeClient.emitFromServer('video:publisherAnswer', { connectionId: 'earlier', sdp: 'old' });

  expect(commands.map(({ type }) => type)).toEqual(['connect']);
});

it('does not retry on a server without video', async () => {
  const { statuses } = await openConnection(() => {
    throw new ApiError('video_unavailable', 'Video is unavailable');
  });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(statuses).toEqual(['unavailable']);
});

it('does not retry after it is closed', async () => {
  const { connection, sendFromPage, getAttemptIds } = await openConnection();
  sendFromPage({ type: 'connectionFailed' });

  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAttemptIds()).toHaveLength(1);
});
