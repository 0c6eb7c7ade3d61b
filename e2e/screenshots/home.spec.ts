import { captureScreen, createUser, expect, test } from '../support';

test('Home of a new account', async ({ openApp }) => {
  const page = await openApp({ user: await createUser() });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreen(page, 'home-first-run');
});
