import accounts from '../../backend/dev/accounts.json';
import {
  captureScreen,
  createUser,
  expect,
  runDevAction,
  signInWithPassword,
  test,
} from '../support';
import { holdRequests } from './requests';

test('Home of a new account', async ({ openApp }) => {
  const page = await openApp({ user: await createUser({ nickname: 'W'.repeat(20) }) });
  await expect(page.getByText('Grow your first tree')).toBeVisible();
  await captureScreen(page, 'home-first-run');
});

test('Home of a new device before its first sync', async ({ openApp }) => {
  const page = await openApp({
    user: await createUser(),
    prepare: (page) => holdRequests(page, '/sync'),
  });
  await expect(page.getByText('Pin your next exam')).toBeVisible();
  await captureScreen(page, 'home-first-sync');
});

test('Home with a year of data', async ({ openApp }) => {
  const page = await openApp();
  await signInWithPassword(page, accounts[0]!);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(page.getByText(/days to/)).toBeVisible();
  await captureScreen(page, 'home');

  await runDevAction(page, 'setOffline', true);
  await captureScreen(page, 'home-offline');
});
