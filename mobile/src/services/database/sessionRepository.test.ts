import { createStandInSyncServer } from '../../../../dev/standIns/syncServer';
import { buildSession } from '../../../../dev/testing/rows';
import { createSyncDevice } from '../../../../dev/testing/syncDevice';
import { getCreditedSeconds } from '../../domain/sessions/focusSession';
import { readCreditedSeconds } from './sessionRepository';

const createStore = () => createSyncDevice(createStandInSyncServer()).localData.store;

it.each([
  ['completed', 480, 0, 480],
  ['abandoned', 2400, 1, 1500],
  ['abandoned', 1400, 0, 0],
] as const)(
  'credits a session that is %s after %i s and %i Pomodoros with %i s, in SQL and TypeScript',
  async (state, focusSeconds, pomodorosCompleted, expectedSeconds) => {
    const store = createStore();
    const session = buildSession({ state, focusSeconds, pomodorosCompleted });

    await store.saveRow('sessions', session);

    expect(await readCreditedSeconds(store, '2027-01-11')).toBe(expectedSeconds);
    expect(getCreditedSeconds(session)).toBe(expectedSeconds);
  },
);

it('leaves out deleted sessions and other dates', async () => {
  const store = createStore();
  await store.saveRow('sessions', buildSession({ localDate: '2027-01-10' }));
  await store.saveRow('sessions', buildSession({ id: 'deleted' }));
  await store.deleteRow('sessions', 'deleted');

  expect(await readCreditedSeconds(store, '2027-01-11')).toBe(0);
});
