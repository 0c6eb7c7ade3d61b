import { captureScreen, createUser, expect, runDevAction, test } from '../support';

test('account data', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/data' });
  await expect(page.getByText('All your data')).toBeVisible();
  await captureScreen(page, 'account');

  await runDevAction(page, 'setOffline', true);
  await page.getByRole('button', { name: 'All your data' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'account-offline');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'account-deletion');
});
