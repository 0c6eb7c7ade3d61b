import { buildCoStudyReport, buildPresenceReport } from './statusReports';

const TIMER = {
  status: 'focusing',
  lifecycleState: 'foreground',
  startedAt: 0,
  expectedEndAt: 1_500_000,
} as const;

describe('buildPresenceReport', () => {
  it('reports the elapsed time of a running session', () => {
    expect(buildPresenceReport(TIMER, 600_000)).toEqual({
      isFocusing: true,
      elapsedSeconds: 600,
      lockedSeconds: null,
    });
  });

  it('reports the remaining time while the screen is locked', () => {
    const timer = { ...TIMER, lifecycleState: 'screenLocked' } as const;

    expect(buildPresenceReport(timer, 600_000).lockedSeconds).toBe(900);
  });

  it('reports a paused session as not focusing', () => {
    expect(buildPresenceReport({ ...TIMER, status: 'paused' }, 0)).toEqual({ isFocusing: false });
  });

  it('reports a Pomodoro break as focusing', () => {
    expect(buildPresenceReport({ ...TIMER, status: 'break' }, 0).isFocusing).toBe(true);
  });

  it.each([
    [-3_600_000, 0],
    [100 * 3_600_000, 43_200],
  ])('stays within the limits when the device clock jumps to %d ms', (wallTime, expected) => {
    expect(buildPresenceReport(TIMER, wallTime).elapsedSeconds).toBe(expected);
  });
});

describe('buildCoStudyReport', () => {
  it('reports a Pomodoro break as paused', () => {
    expect(buildCoStudyReport({ ...TIMER, status: 'break' }, 0).status).toBe('paused');
  });

  it('does not extend the membership of a paused, locked phone', () => {
    const timer = { ...TIMER, status: 'paused', lifecycleState: 'screenLocked' } as const;

    expect(buildCoStudyReport(timer, 0).lockedSeconds).toBeNull();
  });
});
