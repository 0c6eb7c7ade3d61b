import { countLongestStreak, createHeatmapCells } from './heatmap';

const YEAR = { start: '2027-01-01', end: '2027-12-31' };

it('starts a new column on the first Monday', () => {
  const [friday, , , monday] = createHeatmapCells(YEAR, {});

  expect(friday).toMatchObject({ column: 0, row: 4 });
  expect(monday).toMatchObject({ column: 1, row: 0 });
});

it.each([
  [0, 0],
  [60, 1],
  [3600, 2],
  [7200, 3],
  [14_400, 4],
])('gives %i s level %i', (seconds, level) => {
  expect(createHeatmapCells(YEAR, { '2027-01-01': seconds })[0].level).toBe(level);
});

it('counts the longest run of days with credit', () => {
  const dailySeconds = { '2027-01-29': 60, '2027-01-31': 60, '2027-02-01': 60 };

  expect(countLongestStreak(createHeatmapCells(YEAR, dailySeconds))).toBe(2);
});
