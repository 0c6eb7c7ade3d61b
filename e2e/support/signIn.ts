import { expect, type Page } from '@playwright/test';

import { callApi, type TestUser } from './api';

/** Signs in through the Sign-in screen, and waits for Home. */
export async function signInWithPassword(
  page: Page,
  { email, password }: Pick<TestUser, 'email' | 'password'>,
): Promise<void> {
  await page.getByRole('tab', { name: 'Password' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Signs in through the Sign-in screen with the code that the dev mailer received. */
export async function signInWithCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  const { code } = await callApi<{ code: string }>('GET', `/dev/sign-in-code?email=${email}`);
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
