import { DEFAULT_PRESET } from '../focus/presets';
import { parseTargetMinutes, stepTarget } from './presetTarget';

it.each([
  [1, 1, 2],
  [5, 1, 10],
  [8, 1, 10],
  [8, -1, 5],
  [10, -1, 5],
  [5, -1, 4],
  [238, 1, 240],
])('steps %i minutes by %i to %i', (targetMinutes, direction, expected) => {
  const preset = { ...DEFAULT_PRESET, timingMode: 'countdown', targetMinutes };

  expect(stepTarget(preset, direction).targetMinutes).toBe(expected);
});

it.each([
  [{ timingMode: 'countdown', targetMinutes: 1 }, -1],
  [{ timingMode: 'countdown', targetMinutes: 240 }, 1],
  [{ pomodoroTarget: 1 }, -1],
  [{ pomodoroTarget: 12 }, 1],
])('does not step %j by %i', (fields, direction) => {
  expect(stepTarget({ ...DEFAULT_PRESET, ...fields }, direction)).toBeNull();
});

it.each([
  [' ４５ ', 45],
  ['240', 240],
  ['241', null],
  ['0', null],
  ['2.5', null],
  ['', null],
  ['ten', null],
])('parses %j as %j minutes', (text, expected) => {
  expect(parseTargetMinutes(text)).toBe(expected);
});
