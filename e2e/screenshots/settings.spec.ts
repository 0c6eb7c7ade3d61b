import { captureScreen, createUser, expect, signInWithCode, test } from '../support';

test('Profile Setup', async ({ openApp }) => {
  const page = await openApp();
  await signInWithCode(page, 'first.profile@example.com');
  await page.getByRole('button', { name: 'Start studying' }).click();
  await expect(page.getByText('Use 2 to 20 characters.')).toBeVisible();
  await captureScreen(page, 'profile-setup-invalid');
});

test('Settings and its sheets', async ({ openApp }) => {
  const user = await createUser({ role: 'admin', grade: 'grade12', interests: ['math', 'music'] });
  const page = await openApp({ user, path: '/settings' });
  await expect(page.getByText('Daily goal')).toBeVisible();
  await captureScreen(page, 'settings');

  const sheets = {
    'Daily goal': 'settings-daily-goal',
    'How study modes work': 'settings-study-modes',
    'Change password': 'settings-password',
  };
  for (const [rowName, screenshotName] of Object.entries(sheets)) {
    await page.getByRole('button', { name: rowName }).click();
    await captureScreen(page, screenshotName);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'profile-edit');
});
