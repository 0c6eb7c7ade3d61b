import { POMODORO_TARGET_RANGE, TARGET_MINUTES_RANGE, type TimerPreset } from '../focus/presets';

const MINUTE_STEP = 5;

function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

/** Steps by one minute up to five, and then from one multiple of five to the next. */
function stepMinutes(minutes: number, direction: 1 | -1): number {
  if (minutes + direction <= MINUTE_STEP) return minutes + direction;
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  return (roundToStep(minutes / MINUTE_STEP) + direction) * MINUTE_STEP;
}

/** Returns the preset with its target one step higher or lower, or null at the target's limit. */
export function stepTarget(preset: TimerPreset, direction: 1 | -1): TimerPreset | null {
  if (preset.timingMode === 'pomodoro') {
    const pomodoroTarget = clampToRange(preset.pomodoroTarget + direction, POMODORO_TARGET_RANGE);
    return pomodoroTarget === preset.pomodoroTarget ? null : { ...preset, pomodoroTarget };
  }
  const minutes = stepMinutes(preset.targetMinutes, direction);
  const targetMinutes = clampToRange(minutes, TARGET_MINUTES_RANGE);
  return targetMinutes === preset.targetMinutes ? null : { ...preset, targetMinutes };
}

/** Parses typed minutes, which may have full-width digits. Returns null unless they are in range. */
export function parseTargetMinutes(text: string): number | null {
  const minutes = Number(text.normalize('NFKC'));
  const isValid =
    Number.isInteger(minutes) && clampToRange(minutes, TARGET_MINUTES_RANGE) === minutes;
  return isValid ? minutes : null;
}
