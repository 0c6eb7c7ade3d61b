import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestApp } from '../../../dev/testing/testApp';
import { buildProfile } from '../../../dev/testing/testServices';
import { getProfile } from '../services/api/generated';
import { clearSignIn, restoreSignIn, saveSignIn, useAuthStore } from './authStore';

async function signIn() {
  const app = createTestApp();
  await saveSignIn(app.services, { token: 'secret-token', user: buildProfile() });
  return app;
}

it('attaches the token to requests', async () => {
  const { api } = await signIn();
  api.onGet('/me').reply(200, buildProfile());

  await getProfile();

  expect(api.history.get[0].headers.Authorization).toBe('Bearer secret-token');
});

it('keeps the token out of the persisted state', async () => {
  await signIn();

  expect(await AsyncStorage.getItem('auth')).not.toContain('secret-token');
});

it('signs out when the server refuses the token', async () => {
  const { api } = await signIn();
  api.onGet('/me').reply(401, { code: 'unauthorized', message: 'Unauthorized' });

  await expect(getProfile()).rejects.toThrow();

  expect(useAuthStore.getState()).toEqual({ token: null, user: null, wasTokenRefused: true });
});

it('stays signed in when the server is unreachable', async () => {
  const { api } = await signIn();
  api.onGet('/me').networkError();

  await expect(getProfile()).rejects.toThrow();

  expect(useAuthStore.getState().token).toBe('secret-token');
});

it('ignores a token that outlived an uninstall', async () => {
  const { services } = await signIn();
  await clearSignIn(services);
  await services.tokenStore.save('leftover-token');

  await restoreSignIn(services);

  expect(useAuthStore.getState().token).toBeNull();
});

it('cancels pending notifications at sign-out', async () => {
  const { services } = await signIn();
  await services.notifier.schedule({ id: 'exam', channel: 'reminders', title: 'Exam', fireAt: 1 });

  await clearSignIn(services);

  expect(await services.notifier.getPendingIds()).toEqual([]);
});
