import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildSession, buildTodo } from '../../../../dev/testing/rows';
import { createSyncDevice } from '../../../../dev/testing/syncDevice';
import { readRejectedRows } from '../database/syncRepository';

const HOUR_MS = 3_600_000;

function setUp(pageSize?: number) {
  const server = createStandInSyncServer(pageSize);
  return { server, phone: createSyncDevice(server), tablet: createSyncDevice(server) };
}

async function setUpSharedTodo() {
  const context = setUp();
  const todo = buildTodo({ title: 'Original' });
  await context.phone.localData.store.saveRow('todos', todo);
  await context.phone.sync();
  await context.tablet.sync();
  return { ...context, id: todo.id };
}

describe('exchange', () => {
  it('delivers a to-do created offline to a second device', async () => {
    const { phone, tablet } = setUp();
    phone.networkMode = 'offline';
    await phone.localData.store.saveRow('todos', buildTodo({ title: 'Chapter 3' }));
    await phone.sync();

    phone.networkMode = 'online';
    await phone.sync();
    await tablet.sync();

    expect((await tablet.listRows()).todos).toMatchObject([{ title: 'Chapter 3' }]);
  });

  it('delivers a deletion to a second device', async () => {
    const { phone, tablet, id } = await setUpSharedTodo();

    await phone.localData.store.deleteRow('todos', id);
    await phone.sync();
    await tablet.sync();

    expect((await tablet.listRows()).todos[0]?.deletedAt).toBe('2027-01-11T12:00:00.000Z');
  });

  it('empties the outbox once the server has answered', async () => {
    const { phone } = await setUpSharedTodo();

    expect(await phone.outboxStorage.getAllKeys()).toEqual([]);
  });

  it('keeps and uploads an edit made while a request is in flight', async () => {
    const { server, phone } = setUp();
    const todo = buildTodo({ title: 'First' });
    await phone.localData.store.saveRow('todos', todo);
    phone.beforeReply = async () => {
      if (phone.requests.length === 1) {
        await phone.localData.store.updateRow('todos', todo.id, { title: 'Second' });
      }
    };

    await phone.sync();

    expect(server.listRows().todos).toMatchObject([{ title: 'Second' }]);
    expect(await phone.listRows()).toEqual(server.listRows());
  });

  it('splits an upload of long notes into requests of under 1 MB', async () => {
    const { server, phone } = setUp();
    for (let index = 0; index < 200; index += 1) {
      await phone.localData.store.saveRow('todos', buildTodo({ notes: '复'.repeat(2000) }));
    }

    await phone.sync();

    const byteCounts = phone.requests.map((request) => Buffer.byteLength(JSON.stringify(request)));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(server.listRows().todos).toHaveLength(200);
  });

  it('loads all of 20,000 downloaded sessions after an offline restart', async () => {
    const { server, phone } = setUp();
    const sessions = Array.from({ length: 20_000 }, () => buildSession());
    server.handleRequest({ cursor: 0, todos: [], sessions });
    await phone.sync();

    phone.networkMode = 'offline';
    phone.restart();

    const counts = await phone.localData.store.query('SELECT count(*) AS rowCount FROM sessions');
    expect(counts).toEqual([{ rowCount: 20_000 }]);
  });

  it('resumes an interrupted download from the last stored page', async () => {
    const { server, phone } = setUp(2);
    server.handleRequest({ cursor: 0, todos: [1, 2, 3].map(() => buildTodo()), sessions: [] });
    phone.beforeReply = async ({ cursor }) => {
      phone.networkMode = cursor === 0 ? 'online' : 'losingReplies';
    };
    await phone.sync();

    phone.restart();
    phone.requests = [];
    await phone.sync();

    expect(phone.requests.map((request) => request.cursor)).toEqual([2]);
  });
});

describe('conflicts', () => {
  it('keeps the later edit even when it is uploaded first', async () => {
    const { phone, tablet, id } = await setUpSharedTodo();
    phone.time += 1000;
    tablet.time += 2000;
    await phone.localData.store.updateRow('todos', id, { title: 'Earlier' });
    await tablet.localData.store.updateRow('todos', id, { title: 'Later' });

    await tablet.sync();
    await phone.sync();

    expect((await phone.listRows()).todos).toMatchObject([{ title: 'Later' }]);
  });

  it('keeps an edit made after a download on a device whose clock is an hour slow', async () => {
    const { phone, tablet, id } = await setUpSharedTodo();
    tablet.time -= HOUR_MS;

    await tablet.localData.store.updateRow('todos', id, { title: 'From the slow device' });
    await tablet.sync();
    await phone.sync();

    expect((await phone.listRows()).todos).toMatchObject([{ title: 'From the slow device' }]);
  });

  it('settles a tie on the version that the server stored first', async () => {
    const { phone, tablet, id } = await setUpSharedTodo();
    await phone.localData.store.updateRow('todos', id, { title: 'Stored first' });
    await tablet.localData.store.updateRow('todos', id, { title: 'Stored second' });

    await phone.sync();
    await tablet.sync();

    expect((await tablet.listRows()).todos).toMatchObject([{ title: 'Stored first' }]);
  });
});

describe('rejected rows', () => {
  async function setUpRejectedTodo() {
    const context = setUp();
    const todo = buildTodo({ title: 'Refused' });
    context.server.invalidIds.add(todo.id);
    await context.phone.localData.store.saveRow('todos', todo);
    await context.phone.localData.store.saveRow('sessions', buildSession());
    await context.phone.sync();
    return { ...context, id: todo.id };
  }

  it('keeps a rejected row on the device with the reason', async () => {
    const { phone } = await setUpRejectedTodo();

    expect(await readRejectedRows(phone.localData.store)).toMatchObject([
      { tableName: 'todos', title: 'Refused', code: 'invalid_row' },
    ]);
  });

  it('does not upload a rejected row again', async () => {
    const { phone } = await setUpRejectedTodo();

    expect(await phone.countPendingRows()).toBe(0);
  });

  it('uploads the valid rows of the same request', async () => {
    const { server } = await setUpRejectedTodo();

    expect(server.listRows().sessions).toHaveLength(1);
  });

  it('clears the rejection when the row is edited', async () => {
    const { phone, id } = await setUpRejectedTodo();

    await phone.localData.store.updateRow('todos', id, { title: 'Corrected' });

    expect(await readRejectedRows(phone.localData.store)).toEqual([]);
  });
});
