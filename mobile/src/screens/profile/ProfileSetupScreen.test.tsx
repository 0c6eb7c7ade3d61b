import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import { useAuthStore } from '../../store/authStore';
import { ProfileSetupScreen } from './ProfileSetupScreen';

async function renderProfileSetup() {
  const app = createTestApp();
  const user = { nickname: '', identity: null, grade: null, isProfileComplete: false };
  await app.render(<ProfileSetupScreen />, { user });
  return app;
}

function submitProfile(nickname) {
  fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
  fireEvent.press(screen.getByRole('radio', { name: 'College' }));
  fireEvent.press(screen.getByRole('button', { name: 'Start studying' }));
}

it('saves the trimmed nickname and the identity', async () => {
  const { api } = await renderProfileSetup();
  api.onPatch('/me').reply(200, buildProfile());

  submitProfile('  Noor ');

  await waitFor(() => expect(useAuthStore.getState().user.isProfileComplete).toBe(true));
  expect(JSON.parse(api.history.patch[0].data)).toMatchObject({
    nickname: 'Noor',
    identity: 'college',
  });
});

it.each(['N', 'N'.repeat(21)])('names the limit for the nickname %s', async (nickname) => {
  await renderProfileSetup();

  submitProfile(nickname);

  expect(await screen.findByText('Use 2 to 20 characters.')).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  const { api } = await renderProfileSetup();
  api.onPatch('/me').networkError();

  submitProfile('Noor');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Noor');
});

it('refuses a sixth interest', async () => {
  await renderProfileSetup();

  for (const name of ['Maths', 'Physics', 'Chemistry', 'Biology', 'English', 'Music']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }

  expect(await screen.findByText(/Pick up to 5 interests/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Music' })).not.toBeChecked();
});
