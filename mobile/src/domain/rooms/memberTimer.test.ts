import { getDisplaySeconds, isTimerReportStale } from './memberTimer';

const pomodoro = { status: 'focusing', displaySeconds: 1500, isCountingDown: true } as const;

it.each([
  ['counts down', pomodoro, 90.7, 1410],
  ['stops at zero', pomodoro, 2000, 0],
  ['counts up', { ...pomodoro, isCountingDown: false }, 90, 1590],
  ['stands still while paused', { ...pomodoro, status: 'paused' }, 90, 1500],
] as const)('%s', (_, timer, ageSeconds, expectedSeconds) => {
  expect(getDisplaySeconds(timer, ageSeconds)).toBe(expectedSeconds);
});

it.each([
  ['runs as predicted', { ...pomodoro, displaySeconds: 1411 }, false],
  ['restarts after a void Pomodoro', pomodoro, true],
  ['pauses', { ...pomodoro, displaySeconds: 1410, status: 'paused' }, true],
  ['ends', null, true],
] as const)('when the timer %s, staleness after 90 s is decided', (_, current, isStale) => {
  expect(isTimerReportStale(pomodoro, 90, current)).toBe(isStale);
});
