import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import { buildProfile, TEST_START_TIME } from '../../../../dev/testing/testServices';
import { buildTimerSetup } from '../../../../dev/testing/timers';
import { DEFAULT_PRESET } from '../../domain/focus/presets';
import { sendTimerCommand, startTimer, useTimerStore } from '../../store/timerStore';
import { TimerHost } from './TimerHost';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const ROUTE_NAMES = ['RunningTimer', 'SessionSummary'];
let app;
let database;

beforeEach(async () => {
  app = createTestApp();
  database = await seedRows(app);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const renderHost = (user?) => app.render(<TimerHost />, { routeNames: ROUTE_NAMES, user });
const getTimer = () => useTimerStore.getState().tracked?.timer;
const readSessions = () => database.query('SELECT * FROM sessions', []);

async function startSession(preset?, noise = 'none') {
  await renderHost();
  const setup = buildTimerSetup({ preset: { ...DEFAULT_PRESET, ...preset }, noise });
  await act(async () => startTimer(setup, 'foreground', app.services.clock));
}

async function tickAfter(seconds) {
  await act(async () => {
    app.actions.advanceClock(seconds);
    jest.advanceTimersByTime(1015);
  });
}

async function setBackgroundReason(backgroundReason) {
  await act(async () => app.controls.store.setState({ backgroundReason }));
}

async function restartAfter(seconds, user?) {
  await screen.unmountAsync();
  app.actions.advanceClock(seconds);
  await renderHost(user);
}

function getNoiseCalls() {
  return app.controls.store.getState().calls.filter(({ name }) => name.startsWith('noisePlayer.'));
}

describe('storing the session', () => {
  it('stores one 60 s session for ticks at 58 s, 59.4 s and 60.7 s', async () => {
    await startSession({ timingMode: 'countdown', targetMinutes: 1 });

    for (const seconds of [58, 1.4, 1.3, 1]) await tickAfter(seconds);

    expect(await readSessions()).toMatchObject([{ focusSeconds: 60, state: 'completed' }]);
  });

  it('stores nothing for a session under a minute', async () => {
    await startSession({ timingMode: 'countup' });
    await tickAfter(40);

    await act(async () => sendTimerCommand('end', app.services.clock));

    expect(await readSessions()).toEqual([]);
  });

  it('stores a session at the next start if the first attempt failed', async () => {
    await startSession({ pomodoroTarget: 1 });
    const multiSet = jest.mocked(AsyncStorage.multiSet);
    const storeEntries = multiSet.getMockImplementation();
    multiSet.mockImplementation((entries) =>
      entries[0][0].startsWith('timer:')
        ? storeEntries(entries)
        : Promise.reject(new Error('Disk full')),
    );
    await tickAfter(1500);
    multiSet.mockImplementation(storeEntries);
    expect(await readSessions()).toEqual([]);

    await restartAfter(60);

    await waitFor(async () => expect(await readSessions()).toMatchObject([{ focusSeconds: 1500 }]));
  });
});

describe('after a restart', () => {
  it('restores a count-up to within 5 s of the crash', async () => {
    await startSession({ timingMode: 'countup' });
    for (const seconds of [1076, 1, 1, 1]) await tickAfter(seconds);

    await restartAfter(7200);

    expect(getTimer()).toMatchObject({ id: buildTimerSetup().id, phaseMs: 1_076_000 });
  });

  it("does not restore another account's timer", async () => {
    await startSession();

    await restartAfter(1, { id: '00000000-0000-4000-8000-000000000002' });

    expect(getTimer()).toBeUndefined();
  });

  it('starts a session although the stored record is unreadable', async () => {
    await AsyncStorage.setItem(`timer:${buildProfile().id}`, '{"version":1,"snap');

    await startSession();

    expect(getTimer()).toMatchObject({ phaseMs: 0 });
  });
});

describe('notifications', () => {
  it('schedules the phase ends when the screen is locked', async () => {
    await startSession();

    await setBackgroundReason('screenLocked');

    expect(app.services.notifier.getPendingNotifications()).toMatchObject([
      { title: 'Pomodoro complete', fireAt: TEST_START_TIME + 1_500_000 },
      { title: "Break's over", fireAt: TEST_START_TIME + 1_800_000 },
      { title: 'Session complete', fireAt: TEST_START_TIME + 3_300_000 },
    ]);
  });

  it('calls a top student back at once', async () => {
    await startSession({ studyMode: 'top' });

    await setBackgroundReason('appSwitched');

    expect(app.services.notifier.getPendingNotifications()).toMatchObject([
      { title: 'Come back!', fireAt: null },
    ]);
  });

  it('leaves none pending after an immediate return', async () => {
    await startSession();

    await act(async () => app.actions.simulateBackground('screenLocked', 1));

    expect(app.services.notifier.getPendingNotifications()).toEqual([]);
  });

  it('cancels those of an earlier process, and no reminder', async () => {
    await app.services.notifier.schedule({ id: 'timer:0' });
    await app.services.notifier.schedule({ id: 'reminder:0' });

    await renderHost();

    expect(await app.services.notifier.getPendingIds()).toEqual(['reminder:0']);
  });
});

describe('sound', () => {
  it('plays the noise during focus', async () => {
    await startSession({}, 'rain');

    expect(getNoiseCalls().at(-1)).toEqual({ name: 'noisePlayer.play', payload: 'rain' });
  });

  it('stops the noise and chimes when the break begins', async () => {
    await startSession({}, 'rain');

    await tickAfter(1500);

    expect(getNoiseCalls().slice(-2)).toMatchObject([
      { name: 'noisePlayer.stop' },
      { name: 'noisePlayer.playChime' },
    ]);
  });

  it('plays on behind a locked screen until the phase ends', async () => {
    await startSession({}, 'rain');
    await tickAfter(100);

    await setBackgroundReason('screenLocked');

    expect(getNoiseCalls().at(-1)).toEqual({ name: 'noisePlayer.stopAfter', payload: 1_400_000 });
  });

  it('resumes the noise after a call', async () => {
    await startSession({}, 'rain');
    await setBackgroundReason('appSwitched');

    await setBackgroundReason(null);

    expect(getNoiseCalls().at(-1)).toEqual({ name: 'noisePlayer.play', payload: 'rain' });
  });
});

it('keeps the screen awake during a session', async () => {
  await startSession();

  expect(useKeepAwake).toHaveBeenCalled();
});
