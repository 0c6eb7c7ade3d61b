import fc from 'fast-check';

import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildTodo } from '../../../../dev/testing/rows';
import { createSyncDevice, type SyncDevice } from '../../../../dev/testing/syncDevice';
import { readRows } from '../database/syncedTables';

const PAGE_SIZE = 2;
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'syncLosingReply',
    'editDuringSync',
    'restart',
    'createBackup',
    'restoreBackup',
  ),
  deviceIndex: fc.constantFrom(0, 1, 2),
  rowId: fc.constantFrom('a', 'b', 'c', 'd'),
  // Zero produces ties, and the others produce wrong clocks.
  clockChangeMs: fc.constantFrom(0, 0, 1, -HOUR_MS, HOUR_MS),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `steps` on three devices, then lets each of them sync twice without faults. */
async function runScenario(steps: Step[]) {
  const server = createStandInSyncServer(PAGE_SIZE);
  const devices = [0, 1, 2].map(() => createSyncDevice(server));
  const latestVersions: Record<string, string> = {};
  let restoreBackup = server.createBackup();
  let editCount = 0;

  async function writeRow(device: SyncDevice, id: string, isDeletion = false) {
    const { store } = device.localData;
    editCount += 1;
    await store.saveRow('todos', buildTodo({ id, title: `Edit ${editCount}`, order: 0 }));
    if (isDeletion) {
      await store.deleteRow('todos', id);
    }
    const [row] = await readRows(store, 'todos', [id]);
    if (row!.updatedAt > (latestVersions[id] ?? '')) {
      latestVersions[id] = row!.updatedAt;
    }
  }

  for (const { action, deviceIndex, rowId, clockChangeMs } of steps) {
    const device = devices[deviceIndex]!;
    device.time += clockChangeMs;
    const actions = {
      edit: () => writeRow(device, rowId),
      delete: () => writeRow(device, rowId, true),
      sync: () => device.sync(),
      async syncLosingReply() {
        device.networkMode = 'losingReplies';
        await device.sync();
        device.networkMode = 'online';
      },
      editDuringSync() {
        device.beforeReply = () => {
          device.beforeReply = async () => undefined;
          return writeRow(device, rowId);
        };
        return device.sync();
      },
      restart: () => device.restart(),
      createBackup() {
        restoreBackup = server.createBackup();
      },
      restoreBackup: () => restoreBackup(),
    };
    await actions[action]();
  }

  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
  return { server, devices, latestVersions };
}

it('converges three devices on the latest version of every row under random edits and faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { server, devices, latestVersions } = await runScenario(steps);

      const serverRows = server.listRows();
      const serverVersions = serverRows.todos.map((todo) => [todo.id, todo.updatedAt]);
      expect(Object.fromEntries(serverVersions)).toEqual(latestVersions);
      for (const device of devices) {
        expect(await device.listRows()).toEqual(serverRows);
        expect(await device.countPendingRows()).toBe(0);
      }
    }),
    { seed: 20270111, numRuns: 60 },
  );
});
