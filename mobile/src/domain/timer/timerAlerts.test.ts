import { buildTimer } from '../../../../dev/testing/timers';
import { planAlerts } from './timerAlerts';
import { advanceTimer, applyCommand } from './transitions';

function planAfter(seconds, lifecycleState, preset?) {
  return planAlerts({ timer: advanceTimer(buildTimer(preset), seconds * 1000), lifecycleState });
}

it('announces every remaining phase end behind a locked screen', () => {
  expect(planAfter(100, 'screenLocked')).toEqual([
    { kind: 'pomodoroEnded', delayMs: 1_400_000 },
    { kind: 'breakEnded', delayMs: 1_700_000 },
    { kind: 'sessionEnded', delayMs: 3_200_000 },
  ]);
});

it.each([
  ['light', 'pomodoro', { kind: 'paused', delayMs: 15_000 }],
  ['top', 'pomodoro', { kind: 'returnBeforeVoid', delayMs: 0 }],
  ['top', 'countdown', { kind: 'returnBeforePause', delayMs: 0 }],
  ['strict', 'pomodoro', { kind: 'abandoned', delayMs: 15_000 }],
])('announces an app switch from a %s %s', (studyMode, timingMode, expected) => {
  expect(planAfter(100, 'appSwitched', { studyMode, timingMode })).toEqual([expected]);
});

it('announces only the end of the break after an app switch during it', () => {
  expect(planAfter(1560, 'appSwitched')).toEqual([{ kind: 'breakEnded', delayMs: 240_000 }]);
});

it('announces nothing in the foreground', () => {
  expect(planAfter(100, 'foreground')).toEqual([]);
});

it('announces nothing while paused', () => {
  expect(
    planAlerts({ timer: applyCommand(buildTimer(), 'pause'), lifecycleState: 'screenLocked' }),
  ).toEqual([]);
});
