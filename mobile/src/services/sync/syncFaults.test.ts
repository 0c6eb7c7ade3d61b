import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildSession, buildTodo } from '../../../../dev/testing/rows';
import { createSyncDevice, type SyncDevice } from '../../../../dev/testing/syncDevice';

/** Longer than a page, so that it cannot be written to a full database. */
const LONG_NOTES = '复'.repeat(20_000);

function setUp() {
  const server = createStandInSyncServer();
  return { server, phone: createSyncDevice(server), tablet: createSyncDevice(server) };
}

/** Makes SQLite itself raise SQLITE_FULL, and returns a function that frees the space. */
async function fillDatabase(device: SyncDevice) {
  const setPageLimit = (pageCount: number) =>
    device.localData.store.query(`PRAGMA max_page_count = ${pageCount}`);
  await setPageLimit(1);
  return () => setPageLimit(1_000_000);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('a lost reply', () => {
  it('leaves the row in the outbox', async () => {
    const { phone } = setUp();
    await phone.localData.store.saveRow('sessions', buildSession());
    phone.networkMode = 'losingReplies';

    await phone.sync();

    expect(await phone.countPendingRows()).toBe(1);
  });

  it('is reported as a server failure', async () => {
    const { phone } = setUp();
    phone.networkMode = 'losingReplies';

    await phone.sync();

    expect(phone.localData.syncEngine.status.getState().failure).toBe('server');
  });

  it('is retried unaided, without a duplicate', async () => {
    const { server, phone } = setUp();
    await phone.localData.store.saveRow('sessions', buildSession());
    jest.useFakeTimers();
    phone.networkMode = 'losingReplies';
    await phone.localData.syncEngine.start();

    phone.networkMode = 'online';
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.listRows().sessions).toHaveLength(1);
    expect(await phone.countPendingRows()).toBe(0);
  });

  it('is retried at intervals that double up to a minute', async () => {
    const { phone } = setUp();
    await phone.listRows();
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    phone.networkMode = 'losingReplies';
    await phone.localData.syncEngine.start();

    await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 16 + 32 + 60 + 60) * 1000);

    expect(phone.requests).toHaveLength(9);
    jest.mocked(Math.random).mockRestore();
  });

  it('is not retried after the engine stops', async () => {
    const { phone } = setUp();
    await phone.listRows();
    jest.useFakeTimers();
    phone.networkMode = 'losingReplies';

    await phone.sync();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(phone.requests).toHaveLength(1);
  });
});

describe('a slow reply', () => {
  it('does not delay local writes and reads', async () => {
    const { phone } = setUp();
    phone.beforeReply = () => new Promise(() => undefined);
    void phone.localData.syncEngine.start();

    await phone.localData.store.saveRow('todos', buildTodo());

    expect((await phone.listRows()).todos).toHaveLength(1);
  });
});

describe('a restored backup', () => {
  it('gets back the rows written after it', async () => {
    const { server, phone } = setUp();
    const restoreBackup = server.createBackup();
    await phone.localData.store.saveRow('sessions', buildSession());
    await phone.sync();

    restoreBackup();
    await phone.sync();

    expect(server.listRows().sessions).toHaveLength(1);
  });

  it('does not revert an edit made after it', async () => {
    const { server, phone } = setUp();
    const todo = buildTodo({ title: 'Before the backup' });
    await phone.localData.store.saveRow('todos', todo);
    await phone.sync();
    const restoreBackup = server.createBackup();
    await phone.localData.store.updateRow('todos', todo.id, { title: 'After the backup' });
    await phone.sync();

    restoreBackup();
    await phone.sync();

    expect(server.listRows().todos).toMatchObject([{ title: 'After the backup' }]);
  });

  it('does not hide new rows whose revision is below the old cursor', async () => {
    const { server, phone, tablet } = setUp();
    const restoreBackup = server.createBackup();
    await phone.localData.store.saveRow('sessions', buildSession());
    await phone.sync();
    restoreBackup();
    await tablet.localData.store.saveRow('todos', buildTodo());
    await tablet.sync();

    await phone.sync();

    expect((await phone.listRows()).todos).toHaveLength(1);
  });

  it('gets back a history of several requests across an app restart', async () => {
    const { server, phone } = setUp();
    const restoreBackup = server.createBackup();
    const sessions = Array.from({ length: 1200 }, () => buildSession());
    server.handleRequest({ cursor: 0, todos: [], sessions });
    await phone.sync();
    restoreBackup();
    phone.beforeReply = async (request) => {
      phone.networkMode = request.sessions.length > 0 ? 'offline' : 'online';
    };
    await phone.sync();

    phone.restart();
    phone.networkMode = 'online';
    phone.beforeReply = async () => undefined;
    await phone.sync();

    expect(server.listRows().sessions).toHaveLength(1200);
  });
});

describe('full storage', () => {
  it('rejects a write that the outbox cannot hold, and stores nothing', async () => {
    const { phone } = setUp();
    jest.spyOn(phone.outboxStorage, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await expect(phone.localData.store.saveRow('todos', buildTodo())).rejects.toThrow('full');

    expect((await phone.listRows()).todos).toEqual([]);
  });

  it('completes on the next start a write that reached only the outbox', async () => {
    const { phone } = setUp();
    const freeSpace = await fillDatabase(phone);
    const todo = buildTodo({ notes: LONG_NOTES });
    await expect(phone.localData.store.saveRow('todos', todo)).rejects.toThrow('full');

    await freeSpace();
    phone.restart();

    expect((await phone.listRows()).todos).toMatchObject([{ id: todo.id }]);
  });

  it('still opens the stored rows while the outbox cannot be applied', async () => {
    const { phone } = setUp();
    await phone.localData.store.saveRow('todos', buildTodo({ title: 'Stored' }));
    await fillDatabase(phone);
    const todo = buildTodo({ notes: LONG_NOTES });
    await expect(phone.localData.store.saveRow('todos', todo)).rejects.toThrow('full');

    phone.restart();

    expect((await phone.listRows()).todos).toMatchObject([{ title: 'Stored' }]);
  });

  it('is reported as a storage failure during a download', async () => {
    const { server, phone } = setUp();
    server.handleRequest({ cursor: 0, todos: [buildTodo({ notes: LONG_NOTES })], sessions: [] });
    await fillDatabase(phone);

    await phone.sync();

    expect(phone.localData.syncEngine.status.getState().failure).toBe('storage');
  });

  it('downloads the page that did not fit once there is space', async () => {
    const { server, phone } = setUp();
    server.handleRequest({ cursor: 0, todos: [buildTodo({ notes: LONG_NOTES })], sessions: [] });
    const freeSpace = await fillDatabase(phone);
    await phone.sync();

    await freeSpace();
    await phone.sync();

    expect(await phone.listRows()).toEqual(server.listRows());
  });

  it('opens the database on the next use after a failure to open', async () => {
    const { phone } = setUp();
    jest.spyOn(phone.database, 'open').mockRejectedValueOnce(new Error('disk is full'));
    await expect(phone.listRows()).rejects.toThrow('full');

    expect(await phone.listRows()).toEqual({ todos: [], sessions: [] });
  });
});
