import type { Page } from '@playwright/test';

import { callApi, createUser, expect, runDevAction, signInWithPassword, test } from './support';

const TIME = '2027-01-11T09:00:00+08:00';

async function addPersonalExam(page: Page, name: string, date: string) {
  await page.getByRole('button', { name: 'Add an exam' }).click();
  await page.getByRole('textbox', { name: 'Exam name' }).fill(name);
  await page.getByRole('radio', { name: date, exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance 06: a pinned exam 10 days ahead reads "10 days" after signing in again', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, time: TIME });
  await page.getByRole('button', { name: /Pin your next exam/ }).click();
  await addPersonalExam(page, 'Mock exam', '21 January 2027');
  await page.getByRole('button', { name: 'Pin Mock exam', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unpin Mock exam' })).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInWithPassword(page, user);

  await expect(page.getByText('10 days to Mock exam')).toBeVisible();
});

test('the banner counts down after a restart without a connection', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, time: TIME, path: '/exams' });
  await page.getByRole('button', { name: 'Pin Gaokao' }).click();
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('"exam":{'),
    `queryCache:${user.user.id}`,
  );

  await runDevAction(page, 'setOffline', true);
  await runDevAction(page, 'advanceClock', 24 * 3600);
  await page.goto('/');

  await expect(page.getByText('146 days to Gaokao')).toBeVisible();
});

test('a learner edits and deletes a personal exam', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), time: TIME, path: '/exams' });
  await addPersonalExam(page, 'IELTS', '12 January 2027');

  await page.getByRole('button', { name: /IELTS 1 day · Personal/ }).click();
  await page.getByRole('radio', { name: '11 January 2027', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /IELTS Today · Personal/ }).click();
  await page.getByRole('button', { name: 'Delete exam' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Add an exam' })).toBeVisible();
  await expect(page.getByRole('button', { name: /IELTS/ })).toHaveCount(0);
});

test('a learner finds an exam, joins its prep group and opens its rooms', async ({ openApp }) => {
  const [admin, member] = await Promise.all([
    createUser({ role: 'admin' }),
    createUser({ nickname: 'Mei' }),
  ]);
  const name = `Pilot licence ${member.user.id.slice(0, 8)}`;
  const { id } = await callApi<{ id: string }>('POST', '/admin/exams', {
    as: admin,
    body: {
      nameEn: name,
      nameZh: name,
      category: 'other',
      date: '2027-03-01',
      dateStatus: 'confirmed',
    },
  });
  await callApi('PUT', `/exams/${id}/membership`, { as: member });
  const page = await openApp({ user: await createUser(), time: TIME, path: '/exams' });

  await page.getByRole('textbox', { name: 'Search exams' }).fill(name.toUpperCase());
  await page.getByRole('button', { name: `${name} 49 days` }).click();
  await page.getByRole('button', { name: 'Join prep group' }).click();
  await expect(page.getByText('Members · 2')).toBeVisible();
  await expect(page.getByRole('button', { name: /Mei/ })).toBeVisible();
  await page.getByRole('button', { name: /Study rooms/ }).click();

  await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
});
