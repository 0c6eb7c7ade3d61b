import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTodo } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import { SyncHost } from '../../components/sync/SyncHost';
import { readTodos } from '../../services/database/todoRepository';
import { loadOutbox } from '../../services/sync/outbox';
import { useAuthStore } from '../../store/authStore';
import { AccountDataScreen } from './AccountDataScreen';

/** Unmounts the screen on sign-out, as the navigator does. */
function SignedInScreen() {
  return useAuthStore((state) => state.user) && <AccountDataScreen />;
}

async function renderScreen() {
  const app = createTestApp();
  await seedRows(app, { todos: [buildTodo()] });
  const shareFile = jest.spyOn(app.services.shareSheet, 'shareFile').mockResolvedValue();
  await app.render(<SignedInScreen />);
  return { app, shareFile };
}

async function confirmDeletion() {
  fireEvent.press(screen.getByText('Delete my account'));
  fireEvent.press(await screen.findByText('Delete for good'));
}

async function readStoredTodos(app: TestApp) {
  return readTodos(await seedRows(app));
}

describe('export', () => {
  it('shares the JSON export as a dated file', async () => {
    const { app, shareFile } = await renderScreen();
    app.api.onGet('/me/export').reply(200, '{"formatVersion":1}');

    fireEvent.press(screen.getByText('All your data'));

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith({
        fileName: 'deskmate-data-2027-01-11.json',
        mimeType: 'application/json',
        content: '{"formatVersion":1}',
      }),
    );
  });

  it.each(['Date', '\ufeffDate'])('shares CSV %j with one byte order mark', async (body) => {
    const { app, shareFile } = await renderScreen();
    app.api.onGet(/\/me\/export\/sessions/).reply(200, body);

    fireEvent.press(screen.getByText('Study sessions'));

    await waitFor(() => expect(shareFile.mock.calls[0]?.[0].content).toBe('\ufeffDate'));
  });

  it('shows the refusal of the server', async () => {
    const { app } = await renderScreen();
    app.api.onGet('/me/export').reply(429, '{"code":"export_limit","message":"Too many"}');

    fireEvent.press(screen.getByText('All your data'));

    expect(await screen.findByText(/30 times an hour/)).toBeOnTheScreen();
  });

  it('refuses an export that would lack unsynced changes', async () => {
    const outbox = await loadOutbox(AsyncStorage, buildProfile().id);
    await outbox.putRows('todos', [buildTodo()]);
    await renderScreen();

    fireEvent.press(screen.getByText('All your data'));

    expect(await screen.findByText(/the export would miss them/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('signs out and erases the local rows', async () => {
    const { app } = await renderScreen();
    app.api.onDelete('/me').reply(204);

    await confirmDeletion();

    await screen.findByText('Your account has been deleted.');
    expect(useAuthStore.getState().user).toBeNull();
    expect(await readStoredTodos(app)).toEqual([]);
  });

  it("removes only this account's stored values", async () => {
    const { app } = await renderScreen();
    app.api.onDelete('/me').reply(204);
    await AsyncStorage.setItem(`timer:${buildProfile().id}`, '{}');
    await AsyncStorage.setItem('timer:another-account', '{}');

    await confirmDeletion();

    await screen.findByText('Your account has been deleted.');
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.startsWith('timer:'))).toEqual(['timer:another-account']);
  });

  it('keeps the local rows when the server cannot be reached', async () => {
    const { app } = await renderScreen();
    app.api.onDelete('/me').networkError();

    await confirmDeletion();

    await screen.findByText(/Check your connection/);
    expect(await readStoredTodos(app)).toHaveLength(1);
  });

  it('erases the local rows when another device deletes the account', async () => {
    const app = createTestApp();
    await seedRows(app, { todos: [buildTodo()] });
    await app.render(<SyncHost />);

    await act(async () => app.services.realtimeClient.emitFromServer('account:deleted', {}));

    await screen.findByText('Your account has been deleted.');
    expect(await readStoredTodos(app)).toEqual([]);
  });
});
