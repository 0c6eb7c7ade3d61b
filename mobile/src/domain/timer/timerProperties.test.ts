import fc from 'fast-check';

import { buildTimer } from '../../../../dev/testing/timers';
import { STUDY_MODES, TIMING_MODES } from '../focus/presets';
import { getCreditedSeconds } from '../sessions/focusSession';
import { toSession } from './timerSession';
import {
  advanceCheckpoint,
  changeLifecycleState,
  LIFECYCLE_STATES,
  restoreSnapshot,
  toSnapshot,
} from './trackedTimer';
import { advanceTimer, applyCommand } from './transitions';

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };

const presets = fc.record({
  timingMode: fc.constantFrom(...TIMING_MODES),
  studyMode: fc.constantFrom(...STUDY_MODES),
  targetMinutes: fc.integer({ min: 1, max: 240 }),
  pomodoroTarget: fc.integer({ min: 1, max: 12 }),
});

const durations = fc.oneof(fc.nat(20_000), fc.nat(2_000_000));

const steps = fc.array(
  fc.record({
    durationMs: durations,
    action: fc.constantFrom(
      'tick',
      'kill',
      'pause',
      'resume',
      'skipBreak',
      'voidPomodoro',
      ...LIFECYCLE_STATES,
    ),
  }),
  { maxLength: 30 },
);

function applyAction(tracked, action, now) {
  if (action === 'kill') return restoreSnapshot(toSnapshot(tracked), now);
  if (LIFECYCLE_STATES.includes(action)) return changeLifecycleState(tracked, action, now);
  const advanced = advanceCheckpoint(tracked, now);
  return action === 'tick'
    ? advanced
    : { ...advanced, timer: applyCommand(advanced.timer, action) };
}

/** Runs the steps, ends the timer, and returns its session with the real time that passed. */
function simulateSession(preset, sessionSteps) {
  let time = 0;
  let tracked = {
    timer: buildTimer(preset),
    lifecycleState: 'foreground',
    checkpoint: { wallTime: 0, monotonicTime: 0 },
  };
  for (const { durationMs, action } of [...sessionSteps, { durationMs: 0, action: 'end' }]) {
    time += durationMs;
    tracked = applyAction(tracked, action, { wallTime: time, monotonicTime: time });
  }
  return { session: toSession(tracked.timer), realMs: time };
}

function assertForEverySession(check) {
  fc.assert(
    fc.property(presets, steps, (preset, sessionSteps) => {
      check({ preset, ...simulateSession(preset, sessionSteps) });
    }),
    RUN_OPTIONS,
  );
}

it('never credits more than the time between its start and end', () => {
  assertForEverySession(({ session }) => {
    const spanMs = Date.parse(session.endedAt) - Date.parse(session.startedAt);
    expect(getCreditedSeconds(session) * 1000).toBeLessThanOrEqual(spanMs);
  });
});

it('never ends later than the real time', () => {
  assertForEverySession(({ session, realMs }) => {
    expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBeLessThanOrEqual(realMs);
  });
});

it('never credits part of a Pomodoro', () => {
  assertForEverySession(({ session }) => {
    fc.pre(session.timingMode === 'pomodoro' || session.state === 'abandoned');
    expect(getCreditedSeconds(session)).toBe(session.pomodorosCompleted * 1500);
  });
});

it('completes a Pomodoro session exactly at its target', () => {
  assertForEverySession(({ session, preset }) => {
    fc.pre(session.timingMode === 'pomodoro');
    expect(session.state === 'completed').toBe(
      session.pomodorosCompleted === preset.pomodoroTarget,
    );
  });
});

it('reaches the same state however the time is split into ticks', () => {
  fc.assert(
    fc.property(presets, fc.array(durations), (preset, ticks) => {
      const totalMs = ticks.reduce((sum, durationMs) => sum + durationMs, 0);
      expect(ticks.reduce(advanceTimer, buildTimer(preset))).toEqual(
        advanceTimer(buildTimer(preset), totalMs),
      );
    }),
    RUN_OPTIONS,
  );
});
