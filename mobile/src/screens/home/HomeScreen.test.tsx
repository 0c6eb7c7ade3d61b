import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { HomeScreen } from './HomeScreen';

it('greets by the time of day', async () => {
  const app = createTestApp();
  app.actions.advanceClock(10 * 3600);

  await app.render(<HomeScreen />);

  expect(screen.getByText('Good evening, Lin')).toBeOnTheScreen();
});

it("shows today's minutes against the daily goal", async () => {
  await createTestApp().render(<HomeScreen />, { user: { dailyGoalMinutes: 90 } });

  expect(await screen.findByLabelText('Focus today: 0 of 90 minutes')).toBeOnTheScreen();
});

it('leads a new learner to the Focus tab', async () => {
  const app = createTestApp();
  await app.render(<HomeScreen />, { routeNames: ['Tabs'] });

  fireEvent.press(await screen.findByRole('button', { name: 'Start focusing' }));

  expect(app.navigation.getCurrentRoute().params).toMatchObject({ screen: 'Focus' });
});
