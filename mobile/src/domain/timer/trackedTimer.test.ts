import { buildTimer } from '../../../../dev/testing/timers';
import { getPhaseRemainingMs } from './timer';
import {
  advanceCheckpoint,
  changeLifecycleState,
  restoreSnapshot,
  toSnapshot,
} from './trackedTimer';

function createReading(seconds, monotonicSeconds = seconds) {
  return {
    wallTime: Math.round(seconds * 1000),
    monotonicTime: Math.round(monotonicSeconds * 1000),
  };
}

function startTracking(preset?) {
  return { timer: buildTimer(preset), lifecycleState: 'foreground', checkpoint: createReading(0) };
}

/** Applies `[seconds, lifecycleState]` pairs in order. */
function applyLifecycle(preset, changes) {
  return changes.reduce(
    (tracked, [seconds, state]) => changeLifecycleState(tracked, state, createReading(seconds)),
    startTracking(preset),
  ).timer;
}

describe('in the foreground', () => {
  it('completes a Pomodoro when only 900 ticks arrive in 25 minutes', () => {
    let tracked = startTracking({ pomodoroTarget: 1 });

    for (let tick = 1; tick <= 900; tick += 1) {
      tracked = advanceCheckpoint(tracked, createReading((tick * 1500) / 900));
    }

    expect(tracked.timer).toMatchObject({ outcome: 'completed', focusMs: 1_500_000 });
  });

  it.each([3600, -3600])('ignores a device clock jump of %i s', (jumpSeconds) => {
    const tracked = startTracking({ timingMode: 'countdown', targetMinutes: 60 });

    const { timer } = advanceCheckpoint(tracked, createReading(120 + jumpSeconds, 120));

    expect(getPhaseRemainingMs(timer)).toBe(3_480_000);
  });
});

describe('with the screen locked', () => {
  it.each(['light', 'top', 'strict'])('counts the time in %s mode', (studyMode) => {
    const timer = applyLifecycle({ studyMode }, [
      [5, 'screenLocked'],
      [605, 'foreground'],
    ]);

    expect(timer).toMatchObject({ phaseMs: 605_000, voidCount: 0, outcome: null });
  });

  it('ends an 8-minute countdown 480 s after its start', () => {
    const timer = applyLifecycle({ timingMode: 'countdown', targetMinutes: 8 }, [
      [5, 'screenLocked'],
      [1205, 'foreground'],
    ]);

    expect(timer).toMatchObject({ outcome: 'completed', focusMs: 480_000, elapsedMs: 480_000 });
  });

  it('counts wall time while the monotonic clock is stopped', () => {
    const locked = changeLifecycleState(startTracking(), 'screenLocked', createReading(5));

    expect(changeLifecycleState(locked, 'foreground', createReading(605, 6)).timer.phaseMs).toBe(
      605_000,
    );
  });

  it('counts nothing when the device clock was set back', () => {
    const locked = changeLifecycleState(startTracking(), 'screenLocked', createReading(5));

    expect(changeLifecycleState(locked, 'foreground', createReading(-3600, 6)).timer.phaseMs).toBe(
      5000,
    );
  });

  it('keeps a strict session when the lock is reported 10 s late', () => {
    const timer = applyLifecycle({ studyMode: 'strict' }, [
      [5, 'appSwitched'],
      [15, 'screenLocked'],
      [605, 'foreground'],
    ]);

    expect(timer).toMatchObject({ phaseMs: 605_000, outcome: null });
  });

  it('stops counting when the phone is unlocked into another app', () => {
    const timer = applyLifecycle({}, [
      [5, 'screenLocked'],
      [305, 'appSwitched'],
      [905, 'foreground'],
    ]);

    expect(timer.phaseMs).toBe(305_000);
  });
});

describe('after the process is killed', () => {
  it.each([
    ['light', { phaseMs: 600_000, voidCount: 0, outcome: null }],
    ['top', { phaseMs: 0, voidCount: 1, outcome: null }],
    ['strict', { outcome: 'strictExit' }],
  ])('judges the gap as an app switch in %s mode', (studyMode, expected) => {
    const snapshot = toSnapshot(
      advanceCheckpoint(startTracking({ studyMode }), createReading(600)),
    );

    expect(restoreSnapshot(snapshot, createReading(900, 1)).timer).toMatchObject(expected);
  });

  it('counts the gap if the screen was locked', () => {
    const locked = changeLifecycleState(
      startTracking({ studyMode: 'strict' }),
      'screenLocked',
      createReading(600),
    );

    expect(restoreSnapshot(toSnapshot(locked), createReading(900, 1)).timer).toMatchObject({
      phaseMs: 900_000,
      outcome: null,
    });
  });
});
