import { findPeakWindow, sumSecondsByHour } from './hourlySeconds';

function buildSpan(start, end, creditedSeconds) {
  return { startTime: Date.parse(start), endTime: Date.parse(end), creditedSeconds };
}

function buildHours(secondsByHour) {
  return Array.from({ length: 24 }, (_, hour) => secondsByHour[hour] ?? 0);
}

it('spreads a session over the hours that it spans', () => {
  const span = buildSpan('2027-01-11T09:30', '2027-01-11T11:10', 6000);

  expect(sumSecondsByHour([span])).toEqual(buildHours({ 9: 1800, 10: 3600, 11: 600 }));
});

it('puts time after midnight in hour 0', () => {
  const span = buildSpan('2027-01-11T23:30', '2027-01-12T00:30', 3000);

  expect(sumSecondsByHour([span])).toEqual(buildHours({ 23: 1500, 0: 1500 }));
});

it('finds a peak window that crosses midnight', () => {
  expect(findPeakWindow(buildHours({ 9: 500, 23: 400, 0: 300 }))).toEqual({
    startHour: 23,
    endHour: 1,
    seconds: 700,
  });
});

it('names a single hour when its neighbours are empty', () => {
  expect(findPeakWindow(buildHours({ 9: 500 }))).toMatchObject({ startHour: 9, endHour: 10 });
});
