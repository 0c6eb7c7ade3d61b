import { randomUUID } from 'node:crypto';

import {
  createUser,
  expect,
  signInAgain,
  signInWithCode,
  signInWithPassword,
  test,
} from './support';

test('a new e-mail address leads through Profile Setup to Home', async ({ openApp }) => {
  const page = await openApp();

  await signInWithCode(page, `${randomUUID()}@example.com`);
  await page.getByLabel('Nickname').fill('Noor');
  await page.getByRole('radio', { name: 'High school' }).click();
  await page.getByRole('radio', { name: 'Grade 12' }).click();
  await page.getByRole('button', { name: 'Start studying' }).click();

  await expect(page.getByRole('heading', { name: /^Good .*, Noor$/ })).toBeVisible();
});

test('a password sign-in survives a restart without a connection', async ({ openApp }) => {
  const page = await openApp();
  await signInWithPassword(page, await createUser({ nickname: 'Kai' }));

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('heading', { name: /^Good .*, Kai$/ })).toBeVisible();
});

test('a password change signs the other device out', async ({ openApp }) => {
  const user = await createUser();
  const otherPage = await openApp({ user: await signInAgain(user) });
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(user.password);
  await page.getByLabel('New password').fill('a longer password');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(otherPage.getByText('You were signed out.')).toBeVisible();
});

test('the chosen language survives a restart', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings' });

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
});
