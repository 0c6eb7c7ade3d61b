import { screen, userEvent } from '@testing-library/react-native';

import { buildSession } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import { StatisticsScreen } from './StatisticsScreen';

async function renderStatistics(sessions) {
  const app = createTestApp();
  await seedRows(app, { sessions });
  await app.render(<StatisticsScreen />, { routeNames: ['ShareCard'] });
  await screen.findByTestId('year-heatmap');
  return app;
}

it('shows 25 min, and then no study time for the week before', async () => {
  await renderStatistics([buildSession()]);
  expect(screen.getByTestId('total-duration')).toHaveTextContent('25 min');

  await userEvent.press(screen.getByRole('button', { name: 'Previous period' }));

  expect(await screen.findByText('No study time in this range')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('rounds the total once, after summing seconds', async () => {
  const sessions = [1, 2, 3].map(() => buildSession({ focusSeconds: 80, pomodorosCompleted: 0 }));

  await renderStatistics(sessions);

  expect(screen.getByTestId('total-duration')).toHaveTextContent('4 min');
});

it('compares a week in progress with the same days of the week before', async () => {
  await renderStatistics([
    buildSession({ localDate: '2027-01-04', focusSeconds: 3000 }),
    buildSession({ localDate: '2027-01-07', focusSeconds: 36_000 }),
    buildSession({ localDate: '2027-01-11', focusSeconds: 3360 }),
  ]);

  expect(
    await screen.findByLabelText('12% more than the same days of the previous period'),
  ).toBeOnTheScreen();
});

it.each([
  ['Pie', 'Focus by to-do; Essay · 25 min'],
  ['Bar', 'Focus by day; Mon 11 January · 25 min'],
  ['Line', 'Focus by day; Mon 11 January · 25 min'],
])('gives the %s chart a text equivalent', async (name, description) => {
  await renderStatistics([buildSession({ todoId: 'essay', todoTitle: 'Essay' })]);

  await userEvent.press(screen.getByRole('tab', { name }));

  expect(screen.getByLabelText(description)).toBeOnTheScreen();
});

it('refuses a custom range that ends before it starts', async () => {
  await renderStatistics([]);

  await userEvent.press(screen.getByRole('radio', { name: 'Custom' }));
  await userEvent.press(screen.getByLabelText('20 January 2027'));

  expect(screen.getByText(/The range ends before it starts/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show statistics' })).toBeDisabled();
});

it('shares the chosen chart and range', async () => {
  const app = await renderStatistics([buildSession()]);

  await userEvent.press(screen.getByRole('tab', { name: 'Pie' }));
  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'ShareCard',
    params: { kind: 'week', start: '2027-01-11', end: '2027-01-17', subject: 'pie' },
  });
});
