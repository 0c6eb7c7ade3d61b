import { buildTimer } from '../../../../dev/testing/timers';
import { getCreditedSeconds } from '../sessions/focusSession';
import { isDiscarded, toSession } from './timerSession';
import { advanceTimer, applyAppSwitch, applyCommand } from './transitions';

function endAfter(seconds, preset?) {
  return applyCommand(advanceTimer(buildTimer(preset), seconds * 1000), 'end');
}

describe('toSession', () => {
  it('credits 50 minutes for two Pomodoros, and ends after the break between them', () => {
    expect(toSession(advanceTimer(buildTimer(), 4_000_000))).toMatchObject({
      state: 'completed',
      focusSeconds: 3000,
      pomodorosCompleted: 2,
      startedAt: '2027-01-11T01:00:00.000Z',
      endedAt: '2027-01-11T01:55:00.000Z',
    });
  });

  it('records 1 completed and 1 void when cancelled 900 s into the second Pomodoro', () => {
    expect(toSession(endAfter(2700))).toMatchObject({
      state: 'abandoned',
      focusSeconds: 1500,
      pomodorosCompleted: 1,
      pomodorosVoid: 1,
    });
  });

  it.each([
    [1499, 0],
    [1500, 1500],
    [3599, 3000],
  ])('credits a countdown cancelled at %i s with %i s', (seconds, expected) => {
    const session = toSession(endAfter(seconds, { timingMode: 'countdown', targetMinutes: 60 }));

    expect(getCreditedSeconds(session)).toBe(expected);
  });

  it.each(['countdown', 'countup'])('credits nothing for a strict exit from a %s', (timingMode) => {
    const running = advanceTimer(
      buildTimer({ timingMode, targetMinutes: 60, studyMode: 'strict' }),
      3_000_000,
    );

    expect(getCreditedSeconds(toSession(applyAppSwitch(running, 1000)))).toBe(0);
  });

  it('credits every whole second of a count-up', () => {
    expect(getCreditedSeconds(toSession(endAfter(754.9, { timingMode: 'countup' })))).toBe(754);
  });
});

describe('isDiscarded', () => {
  it.each([
    [59.999, true],
    [60, false],
  ])('after %d s is %s', (seconds, expected) => {
    expect(isDiscarded(endAfter(seconds))).toBe(expected);
  });

  it('counts the time in void Pomodoros', () => {
    const restarted = applyCommand(advanceTimer(buildTimer(), 40_000), 'voidPomodoro');

    expect(isDiscarded(advanceTimer(restarted, 30_000))).toBe(false);
  });

  it('does not count paused time', () => {
    const paused = applyCommand(advanceTimer(buildTimer(), 40_000), 'pause');

    expect(isDiscarded(advanceTimer(paused, 600_000))).toBe(true);
  });
});
