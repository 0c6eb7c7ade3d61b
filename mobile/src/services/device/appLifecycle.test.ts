import { AppState, Platform } from 'react-native';

import { loadScreenLockModule } from '../../../modules/screen-lock';
import { createAppLifecycle } from './appLifecycle';

jest.mock('../../../modules/screen-lock');
jest.useFakeTimers();

function setUpLifecycle({ hasModule = true, isScreenLocked = false } = {}) {
  const screenLock = { isScreenLocked: () => isScreenLocked, addListener: jest.fn() };
  jest.mocked(loadScreenLockModule).mockReturnValue(hasModule ? screenLock : null);
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const lifecycle = createAppLifecycle();
  const states = [];
  lifecycle.subscribe((state) => states.push(state));
  return {
    lifecycle,
    states,
    emitAppState: addEventListener.mock.lastCall[1],
    emitLockChange: (isLocked) => screenLock.addListener.mock.lastCall[1]({ isLocked }),
  };
}

it('reports an app switch and the return', () => {
  const { states, emitAppState } = setUpLifecycle();

  emitAppState('background');
  emitAppState('active');

  expect(states).toEqual(['appSwitched', 'foreground']);
});

it('ignores the inactive state', () => {
  const { states, emitAppState } = setUpLifecycle();

  emitAppState('inactive');
  jest.advanceTimersByTime(200);
  emitAppState('active');

  expect(states).toEqual([]);
});

it('reports a lock that is known on entering the background', () => {
  const { states, emitAppState } = setUpLifecycle({ isScreenLocked: true });

  emitAppState('background');

  expect(states).toEqual(['screenLocked']);
});

it('corrects an app switch when the lock is reported late', () => {
  const { states, emitAppState, emitLockChange } = setUpLifecycle();

  emitAppState('background');
  emitLockChange(true);

  expect(states).toEqual(['appSwitched', 'screenLocked']);
});

it('reports an unlock into another app as an app switch', () => {
  const { states, emitAppState, emitLockChange } = setUpLifecycle({ isScreenLocked: true });

  emitAppState('background');
  emitLockChange(false);

  expect(states).toEqual(['screenLocked', 'appSwitched']);
});

it('ignores a lock report in the foreground', () => {
  const { states, emitLockChange } = setUpLifecycle();

  emitLockChange(false);

  expect(states).toEqual([]);
});

it('reports an app switch without the native module', () => {
  const { states, emitAppState } = setUpLifecycle({ hasModule: false });

  emitAppState('background');

  expect(states).toEqual(['appSwitched']);
});

it('ignores the background behind a system dialog on Android only', async () => {
  const { lifecycle, emitAppState } = setUpLifecycle();

  await lifecycle.runWithSystemDialog(async () => emitAppState('background'));

  expect(lifecycle.getState()).toBe(Platform.select({ android: 'foreground', ios: 'appSwitched' }));
});

it('reports app switches again after a system dialog fails', async () => {
  const { lifecycle, emitAppState } = setUpLifecycle();
  await expect(
    lifecycle.runWithSystemDialog(() => Promise.reject(new Error('No picker'))),
  ).rejects.toThrow();

  jest.advanceTimersByTime(1000);
  emitAppState('background');

  expect(lifecycle.getState()).toBe('appSwitched');
});
