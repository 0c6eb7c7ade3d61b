import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import { useAuthStore } from '../../store/authStore';
import { SettingsScreen } from './SettingsScreen';

it('saves a new daily goal', async () => {
  const app = createTestApp();
  app.api
    .onPatch('/me', { dailyGoalMinutes: 45 })
    .reply(200, buildProfile({ dailyGoalMinutes: 45 }));
  await app.render(<SettingsScreen />);

  fireEvent.press(screen.getByText('Daily goal'));
  fireEvent.press(await screen.findByRole('radio', { name: '45 min' }));

  await waitFor(() => expect(useAuthStore.getState().user.dailyGoalMinutes).toBe(45));
});

it('turns a switch back when saving fails', async () => {
  const app = createTestApp();
  app.api.onPatch('/me').networkError();
  await app.render(<SettingsScreen />);

  fireEvent.press(screen.getByText('Hide me from rankings'));

  await screen.findByText(/Check your connection/);
  expect(
    await screen.findByRole('switch', { name: /Hide me from rankings/, checked: false }),
  ).toBeOnTheScreen();
});

it('says that no app can lock a phone', async () => {
  await createTestApp().render(<SettingsScreen />);

  fireEvent.press(screen.getByText('How study modes work'));

  expect(await screen.findByText(/No app can truly lock a phone/)).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['learner', 0],
])('shows a user with role %s %i links to the admin console', async (role, linkCount) => {
  await createTestApp().render(<SettingsScreen />, { user: { role } });

  expect(screen.queryAllByText('Admin console')).toHaveLength(linkCount);
});
