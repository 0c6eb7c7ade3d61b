import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/launcher/paths';
import type {
  ListCatalogueExamsResponse,
  ListWallpapersResponse,
} from '../mobile/src/services/api/generated';
import { callApi, createUser, expect, signInAgain, test } from './support';
import { createReportedPost } from './support/reports';

function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

function pressInDialog(page: Page, name: string) {
  return page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
}

test('an admin adds a catalogue exam', async ({ openApp }) => {
  const user = await createUser({ role: 'admin' });
  const nameEn = createUniqueName('Mock exam');
  const page = await openApp({ user, path: '/admin/exams', time: '2027-01-11T09:00:00+08:00' });

  await page.getByRole('button', { name: 'Add an exam' }).click();
  await page.getByRole('textbox', { name: 'Name in English' }).fill(nameEn);
  await page.getByRole('textbox', { name: 'Name in Chinese' }).fill('模拟考试');
  await pressInDialog(page, 'First day: Pick a date');
  await page.getByRole('radio', { name: '25 January 2027' }).click();
  await pressInDialog(page, 'Save');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const exams = await callApi<ListCatalogueExamsResponse>('GET', '/admin/exams', { as: user });
  expect(exams.items).toContainEqual(expect.objectContaining({ nameEn, date: '2027-01-25' }));
});

test('an admin uploads a wallpaper', async ({ openApp }) => {
  const user = await createUser({ role: 'admin' });
  const page = await openApp({ user, path: '/admin/wallpapers' });
  await page.getByRole('button', { name: 'Add a wallpaper' }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await pressInDialog(page, 'Upload a photo');
  await (
    await fileChooser
  ).setFiles(path.join(ROOT_DIRECTORY, 'mobile/assets/wallpapers/lake.jpg'));
  await expect(page.getByRole('radio', { name: 'Dawn' })).not.toBeChecked();
  // An active wallpaper would join the rotation that other tests see.
  await page.getByRole('switch').click();
  await pressInDialog(page, 'Save');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const wallpapers = await callApi<ListWallpapersResponse>('GET', '/admin/wallpapers', {
    as: user,
  });
  expect(wallpapers.items).toContainEqual(
    expect.objectContaining({ uploadId: expect.any(String), isActive: false }),
  );
});

test("an admin suspends a reported post's author, then lifts the suspension", async ({
  openApp,
}) => {
  const nickname = createUniqueName('Jun');
  const author = await createUser({ nickname });
  const title = createUniqueName('Answers for sale');
  await createReportedPost(author, title, ['cheating']);
  const page = await openApp({ user: await createUser({ role: 'admin' }), path: '/admin/reports' });

  await page.getByRole('group', { name: title }).getByRole('button', { name: 'Suspend' }).click();
  await pressInDialog(page, 'Suspend');
  await expect(page.getByText('Reports resolved')).toBeVisible();
  await expect(signInAgain(author)).rejects.toThrow('account_suspended');

  await page.goto('/admin/suspensions');
  await page.getByRole('button', { name: `Lift the suspension of ${nickname}` }).click();
  await pressInDialog(page, 'Lift');
  await expect(page.getByText(nickname)).toHaveCount(0);
  expect((await signInAgain(author)).user.nickname).toBe(nickname);
});
