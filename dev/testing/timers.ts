import { DEFAULT_PRESET, type TimerPreset } from '../../mobile/src/domain/focus/presets';
import { createTimer, type Timer, type TimerSetup } from '../../mobile/src/domain/timer/timer';

export function buildTimerSetup(fields?: Partial<TimerSetup>): TimerSetup {
  return {
    id: '00000000-0000-4000-8000-0000000000f1',
    preset: DEFAULT_PRESET,
    noise: 'none',
    todoId: null,
    todoTitle: null,
    coStudyId: null,
    startedAt: Date.parse('2027-01-11T01:00:00.000Z'),
    localDate: '2027-01-11',
    ...fields,
  };
}

/** A timer that has just started. By default it is two Pomodoros in light mode. */
export function buildTimer(preset?: Partial<TimerPreset>): Timer {
  return createTimer(buildTimerSetup({ preset: { ...DEFAULT_PRESET, ...preset } }));
}
