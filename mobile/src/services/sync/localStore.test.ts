import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildSession, buildTodo } from '../../../../dev/testing/rows';
import { createSyncDevice } from '../../../../dev/testing/syncDevice';
import { readTodos } from '../database/todoRepository';

function setUp() {
  const device = createSyncDevice(createStandInSyncServer());
  return { device, store: device.localData.store };
}

describe('writes', () => {
  it('reads back text with quotes, line breaks and emoji unchanged', async () => {
    const { store } = setUp();
    const notes = `第3章, "复习"\n'); DROP TABLE todos; -- \\u0041 📚`;

    await store.saveRow('todos', buildTodo({ title: '007', notes }));

    expect(await readTodos(store)).toMatchObject([{ title: '007', notes }]);
  });

  it('stores one row when the same draft is saved twice', async () => {
    const { device, store } = setUp();
    const session = buildSession();

    await Promise.all([store.saveRow('sessions', session), store.saveRow('sessions', session)]);

    expect((await device.listRows()).sessions).toHaveLength(1);
  });

  it('applies both of two concurrent changes to different fields', async () => {
    const { store } = setUp();
    const todo = buildTodo();
    await store.saveRow('todos', todo);

    await Promise.all([
      store.updateRow('todos', todo.id, { title: 'Renamed' }),
      store.updateRow('todos', todo.id, { color: 'pink' }),
    ]);

    expect(await readTodos(store)).toMatchObject([{ title: 'Renamed', color: 'pink' }]);
  });

  it('rejects a change to an unknown row', async () => {
    const { store } = setUp();

    await expect(store.updateRow('todos', 'unknown', { title: 'Renamed' })).rejects.toThrow(
      'Table todos has no row with id unknown',
    );
  });
});

describe('accounts', () => {
  it('hides the rows and unsynced changes of one account from another', async () => {
    const { device, store } = setUp();
    await store.saveRow('todos', buildTodo());

    device.restart('another-learner');

    expect(await readTodos(device.localData.store)).toEqual([]);
    expect(await device.countPendingRows()).toBe(0);
  });

  it('keeps unsynced changes for the next sign-in', async () => {
    const { device, store } = setUp();
    await store.saveRow('todos', buildTodo());

    await device.localData.storage.close();
    device.restart();

    expect(await device.countPendingRows()).toBe(1);
  });

  it('erases the rows and the outbox', async () => {
    const { device, store } = setUp();
    await store.saveRow('todos', buildTodo());

    await device.localData.storage.erase();
    device.restart();

    expect(await device.listRows()).toEqual({ todos: [], sessions: [] });
    expect(await device.outboxStorage.getAllKeys()).toEqual([]);
  });

  it('rejects a late write instead of recreating an erased database', async () => {
    const { device, store } = setUp();

    await device.localData.storage.erase();

    await expect(store.saveRow('todos', buildTodo())).rejects.toThrow('is closed');
  });
});
