import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildTodo } from '../../../../dev/testing/rows';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { TodayTodos } from '../todos/TodayTodos';
import { SyncBanner } from './SyncBanner';
import { SyncHost } from './SyncHost';
import { SyncStatusRow } from './SyncStatusRow';

async function renderSyncedApp() {
  const app = createTestApp();
  const server = createStandInSyncServer();
  const todo = buildTodo();
  server.handleRequest({ cursor: 0, todos: [todo], sessions: [] });
  app.api.onPost('/sync').reply(({ data }) => [200, server.handleRequest(JSON.parse(data))]);
  await app.render(
    <>
      <SyncHost />
      <SyncBanner />
      <SyncStatusRow />
      <TodayTodos />
    </>,
  );
  await screen.findByText('Chapter 3');
  await screen.findByText('Everything is up to date');
  return { app, server, todo };
}

const triggers: Record<string, (app: TestApp) => void> = {
  'a sync:changed event': (app) =>
    app.services.realtimeClient.emitFromServer('sync:changed', { cursor: 2 }),
  'a return to the foreground': (app) => app.actions.simulateBackground('appSwitched', 5),
  'a new socket': (app) => {
    app.services.realtimeClient.disconnect();
    app.services.realtimeClient.connect('token');
  },
};

it.each(Object.keys(triggers))("shows another device's to-do after %s", async (trigger) => {
  const { app, server } = await renderSyncedApp();
  server.handleRequest({ cursor: 0, todos: [buildTodo({ title: 'Essay' })], sessions: [] });

  await act(async () => triggers[trigger]!(app));

  expect(await screen.findByText('Essay')).toBeOnTheScreen();
});

it('shows no empty state on a new device until the first reply', async () => {
  const app = createTestApp();
  const reply = createStandInSyncServer().handleRequest({ cursor: 0, todos: [], sessions: [] });
  let sendReply: (() => void) | undefined;
  app.api
    .onPost('/sync')
    .replyOnce(() => new Promise((resolve) => (sendReply = () => resolve([200, reply]))));
  await app.render(
    <>
      <SyncHost />
      <TodayTodos />
    </>,
  );
  await waitFor(() => expect(sendReply).toBeDefined());
  expect(screen.queryByText('Nothing planned yet')).toBeNull();

  await act(async () => sendReply?.());

  expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
});

it('sends no request for a sync:changed event with the stored cursor', async () => {
  const { app } = await renderSyncedApp();
  app.api.resetHistory();

  await act(async () => app.services.realtimeClient.emitFromServer('sync:changed', { cursor: 1 }));

  expect(app.api.history.post).toHaveLength(0);
});

it('counts an offline change, and uploads it on reconnection', async () => {
  const { server } = await renderSyncedApp();
  act(() => onlineManager.setOnline(false));
  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByText('1 change is waiting to sync');

  act(() => onlineManager.setOnline(true));

  await screen.findByText('Everything is up to date');
  expect(server.listRows().todos).toMatchObject([{ status: 'done' }]);
});

it('reports a timeout, and retries with a longer one', async () => {
  const { app } = await renderSyncedApp();
  app.api.resetHistory();
  app.api.onPost('/sync').timeout();
  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByText("Can't sync right now. Your changes are safe on this phone.");

  fireEvent.press(screen.getByText('Sync'));

  await waitFor(() => expect(app.api.history.post[1]?.timeout).toBe(60_000));
});

it('lists a rejected row with the reason, and uploads it again on request', async () => {
  const { server, todo } = await renderSyncedApp();
  server.invalidIds.add(todo.id);
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(await screen.findByText('Review'));
  await screen.findByText('Some of its details are not valid.');

  server.invalidIds.clear();
  fireEvent.press(screen.getByText('Try again'));

  await waitFor(() => expect(server.listRows().todos).toMatchObject([{ status: 'done' }]));
});
