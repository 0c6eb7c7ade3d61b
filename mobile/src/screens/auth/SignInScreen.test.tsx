import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import { SignInScreen } from './SignInScreen';

async function renderSignIn() {
  const app = createTestApp();
  await app.render(<SignInScreen />, { user: null });
  return app;
}

function requestCode(email = 'lin@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function renderCodeEntry() {
  const app = await renderSignIn();
  app.api.onPost('/auth/code').reply(204);
  requestCode();
  await screen.findByLabelText('6-digit code');
  return app;
}

function submitCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('normalizes the case, width and spaces of the e-mail address', async () => {
  const app = await renderSignIn();
  app.api.onPost('/auth/code').reply(204);

  requestCode(' Ｌｉｎ＠Example。com ');

  await screen.findByLabelText('6-digit code');
  expect(JSON.parse(app.api.history.post[0].data).email).toBe('lin@example.com');
});

it('refuses a malformed e-mail address without a request', async () => {
  const app = await renderSignIn();

  requestCode('lin@example');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(app.api.history.post).toHaveLength(0);
});

it('offers a retry when the server is unreachable', async () => {
  const app = await renderSignIn();
  app.api.onPost('/auth/code').networkError();

  requestCode();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('stores the token after a code in full-width digits', async () => {
  const app = await renderCodeEntry();
  app.api
    .onPost('/auth/verify', { email: 'lin@example.com', code: '123456' })
    .reply(200, { token: 'issued', user: buildProfile() });

  submitCode('１２３ ４５６');

  await waitFor(async () => expect(await app.services.tokenStore.load()).toBe('issued'));
});

it('shows the refusal of a wrong code', async () => {
  const app = await renderCodeEntry();
  app.api.onPost('/auth/verify').reply(400, { code: 'invalid_code', message: 'Refused' });

  submitCode('000000');

  expect(await screen.findByText('Code wrong or expired')).toBeOnTheScreen();
});

it('allows a new code after 60 s', async () => {
  const app = await renderCodeEntry();
  expect(screen.getByRole('button', { name: 'New code in 60 s' })).toBeDisabled();

  act(() => app.actions.advanceClock(60));

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
