import { buildTimer } from '../../../../dev/testing/timers';
import { advanceTimer, applyAppSwitch, applyCommand } from './transitions';

function runFor(seconds, preset?) {
  return advanceTimer(buildTimer(preset), seconds * 1000);
}

describe('advanceTimer', () => {
  it('does not complete a Pomodoro 1 ms early', () => {
    expect(advanceTimer(buildTimer(), 1_499_999)).toMatchObject({
      phase: 'focus',
      completedCount: 0,
    });
  });

  it('starts the break at 1,500 s', () => {
    expect(runFor(1500)).toMatchObject({ phase: 'break', phaseMs: 0, completedCount: 1 });
  });

  it('measures a phase from the previous boundary when a tick is late', () => {
    expect(runFor(1807)).toMatchObject({ phase: 'focus', phaseMs: 7000 });
  });

  it('has no break after the last Pomodoro', () => {
    expect(runFor(9000)).toMatchObject({
      outcome: 'completed',
      completedCount: 2,
      elapsedMs: 3_300_000,
    });
  });

  it('completes a count-up at 12 hours', () => {
    expect(runFor(50_000, { timingMode: 'countup' })).toMatchObject({
      outcome: 'completed',
      focusMs: 43_200_000,
    });
  });

  it('counts no focus time while paused', () => {
    const paused = applyCommand(runFor(100), 'pause');

    expect(advanceTimer(paused, 60_000)).toMatchObject({ focusMs: 100_000, elapsedMs: 160_000 });
  });
});

describe('applyAppSwitch', () => {
  it.each([5000, 600_000])('does not count %i ms in light mode, and resumes', (intervalMs) => {
    expect(applyAppSwitch(runFor(100), intervalMs)).toMatchObject({
      phaseMs: 100_000,
      isPaused: false,
      voidCount: 0,
    });
  });

  it('keeps a manual pause', () => {
    expect(applyAppSwitch(applyCommand(runFor(100), 'pause'), 60_000).isPaused).toBe(true);
  });

  it('counts 10 s in top-student mode', () => {
    expect(applyAppSwitch(runFor(100, { studyMode: 'top' }), 10_000)).toMatchObject({
      phaseMs: 110_000,
      voidCount: 0,
    });
  });

  it.each([10_001, 11_000, -1])('voids a top-student Pomodoro after %i ms', (intervalMs) => {
    expect(applyAppSwitch(runFor(100, { studyMode: 'top' }), intervalMs)).toMatchObject({
      phase: 'focus',
      phaseMs: 0,
      voidCount: 1,
      isPaused: false,
    });
  });

  it('voids a top-student Pomodoro that would have ended in the background', () => {
    expect(applyAppSwitch(runFor(1497, { studyMode: 'top' }), 15_000)).toMatchObject({
      completedCount: 0,
      voidCount: 1,
    });
  });

  it('completes a top-student Pomodoro that ends within the grace period', () => {
    expect(applyAppSwitch(runFor(1497, { studyMode: 'top' }), 8000)).toMatchObject({
      completedCount: 1,
      phase: 'break',
      phaseMs: 5000,
    });
  });

  it.each(['countdown', 'countup'])(
    'pauses a top-student %s from the moment of leaving',
    (timingMode) => {
      expect(applyAppSwitch(runFor(100, { studyMode: 'top', timingMode }), 11_000)).toMatchObject({
        phaseMs: 100_000,
        isPaused: true,
      });
    },
  );

  it.each(['light', 'top'])('lets a break run on in %s mode', (studyMode) => {
    expect(applyAppSwitch(runFor(1500, { studyMode }), 60_000)).toMatchObject({
      phase: 'break',
      phaseMs: 60_000,
    });
  });

  it.each(['light', 'top'])('holds the next Pomodoro until the return in %s mode', (studyMode) => {
    expect(applyAppSwitch(runFor(1500, { studyMode }), 3_600_000)).toMatchObject({
      phase: 'focus',
      phaseMs: 0,
      voidCount: 0,
    });
  });

  it('abandons a strict session and voids its Pomodoro after 1 ms', () => {
    expect(applyAppSwitch(runFor(100, { studyMode: 'strict' }), 1)).toMatchObject({
      outcome: 'strictExit',
      voidCount: 1,
    });
  });

  it('abandons a strict session without a void during a break', () => {
    expect(applyAppSwitch(runFor(1510, { studyMode: 'strict' }), 1000)).toMatchObject({
      outcome: 'strictExit',
      completedCount: 1,
      voidCount: 0,
    });
  });

  it('ends a strict session at the moment of leaving', () => {
    expect(applyAppSwitch(runFor(100, { studyMode: 'strict' }), 600_000).elapsedMs).toBe(100_000);
  });
});

describe('applyCommand', () => {
  it.each(['top', 'strict'])('does not pause in %s mode', (studyMode) => {
    expect(applyCommand(runFor(100, { studyMode }), 'pause').isPaused).toBe(false);
  });

  it('resumes a top-student countdown that leaving paused', () => {
    const paused = applyAppSwitch(
      runFor(100, { studyMode: 'top', timingMode: 'countdown' }),
      60_000,
    );

    expect(applyCommand(paused, 'resume')).toMatchObject({ isPaused: false, interruption: null });
  });

  it('starts the next Pomodoro when the break is skipped', () => {
    expect(applyCommand(runFor(1510), 'skipBreak')).toMatchObject({ phase: 'focus', phaseMs: 0 });
  });

  it.each(['light', 'top', 'strict'])('voids and restarts a Pomodoro in %s mode', (studyMode) => {
    expect(applyCommand(runFor(700, { studyMode }), 'voidPomodoro')).toMatchObject({
      phaseMs: 0,
      voidCount: 1,
      outcome: null,
    });
  });

  it('does not count a void Pomodoro toward the target', () => {
    const restarted = applyCommand(runFor(700, { pomodoroTarget: 1 }), 'voidPomodoro');

    expect(advanceTimer(restarted, 1_499_000).outcome).toBeNull();
  });

  it.each([
    ['countup', 'completed'],
    ['countdown', 'cancelled'],
    ['pomodoro', 'cancelled'],
  ])('ends a %s as %s', (timingMode, outcome) => {
    expect(applyCommand(runFor(100, { timingMode }), 'end').outcome).toBe(outcome);
  });
});
