import { captureScreen, expect, runDevAction, test } from '../support';

test('Sign-in and its states', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('Focus on your own.')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('E-mail address').fill('new.learner@example.com');
  await runDevAction(page, 'setOffline', true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sign-in-retry');

  await runDevAction(page, 'setOffline', false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Code wrong or expired')).toBeVisible();
  await captureScreen(page, 'sign-in-code-refused');

  await page.getByRole('button', { name: 'Change e-mail' }).click();
  await page.getByRole('tab', { name: 'Password' }).click();
  await captureScreen(page, 'sign-in-password');
});
