import { callApi, captureScreen, expect, runDevAction, test, type TestUser } from '../support';

const WALLPAPER_FADE_MS = 1000;

/** A demo account, whose streak runs through yesterday. */
async function signInDemoUser(name: string): Promise<TestUser> {
  const body = { email: `${name}@example.com`, password: 'deskmate-dev' };
  return { ...(await callApi<TestUser>('POST', '/auth/password', { body })), ...body };
}

/** Demo check-ins are dated in this machine's time zone. */
const context = { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone };
const time = new Date(new Date().setHours(6, 30, 0, 0)).toISOString();

test('check-in', async ({ openApp }) => {
  const page = await openApp({ user: await signInDemoUser('amara'), time, context });
  await expect(page.getByText('21-day streak')).toBeVisible();
  await captureScreen(page, 'check-in-home');

  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByRole('button', { name: "I'm up" })).toBeVisible();
  await page.waitForTimeout(WALLPAPER_FADE_MS);
  await captureScreen(page, 'check-in-open');

  await page.getByRole('button', { name: "I'm up" }).click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await captureScreen(page, 'check-in-done');

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('img', { name: /Up at/ })).toBeVisible();
  await captureScreen(page, 'check-in-share');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Sleep' }).click();
  await captureScreen(page, 'check-in-closed');

  await page.getByRole('button', { name: 'Rankings' }).click();
  await expect(page.getByTestId('own-rank')).toBeVisible();
  await captureScreen(page, 'check-in-rankings');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Open the calendar/ }).click();
  await expect(page.getByText(/A day joins your streak/)).toBeVisible();
  await captureScreen(page, 'check-in-calendar');
});

test('check-in with a wrong clock, then offline', async ({ openApp }) => {
  const user = await signInDemoUser('leo');
  const page = await openApp({ user, time, context, path: '/check-in' });
  await expect(page.getByRole('button', { name: "I'm up" })).toBeVisible();
  await runDevAction(page, 'skewDeviceClock', 600);
  await page.getByRole('button', { name: "I'm up" }).click();
  await expect(page.getByText(/more than 5 minutes off/)).toBeVisible();
  await captureScreen(page, 'check-in-wrong-clock');

  await runDevAction(page, 'setOffline', true);
  await expect(page.getByText("Can't check in right now")).toBeVisible();
  await captureScreen(page, 'check-in-offline');
});

test('check-in and reminder settings', async ({ openApp }) => {
  const page = await openApp({
    user: await signInDemoUser('leo'),
    path: '/settings/check-in',
    controls: { deniedPermissions: ['notifications'] },
  });
  await expect(page.getByText('21:00 – 01:00')).toBeVisible();
  await captureScreen(page, 'check-in-settings');

  await page.getByRole('button', { name: /Sleep window/ }).click();
  await captureScreen(page, 'check-in-window');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expect(page.getByText(/Notifications are off/)).toBeVisible();
  await captureScreen(page, 'reminders-permission-denied');

  await page.getByRole('button', { name: /09:30/ }).click();
  await captureScreen(page, 'reminders-time');
});
