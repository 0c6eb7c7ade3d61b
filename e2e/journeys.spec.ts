import type { Page } from '@playwright/test';
import { EventEmitter, once } from 'node:events';

import { buildSession, buildTodo } from '../dev/testing/rows';
import { getButton, getRoomCard } from './rooms/members';
import { createUser, expect, runDevAction, signInWithPassword, test } from './support';
import { listExams } from './support/partners';
import { uploadRows } from './todoSupport';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('a minimised session ends in the Summary, which posts its tree', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/focus' });
  await page.getByRole('radio', { name: 'Top student' }).click();
  await getButton(page, 'Start focus').click();
  await getButton(page, 'Minimise').click();
  await openTab(page, 'Notes');
  await expect(page.getByText('Notes can wait')).toBeVisible();

  await runDevAction(page, 'advanceClock', 3300);
  await getButton(page, 'Post to Notes').click();
  await getButton(page, 'Category').click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'Post options')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'I grew a tree' })).toBeVisible();
});

test('a prep group opens a tagged room, where a strict session runs', async ({ openApp }) => {
  const user = await createUser();
  const exam = (await listExams(user)).at(-1)!;
  const title = `Group room ${user.user.id.slice(-8)}`;
  const controls = { deniedPermissions: ['camera' as const] };
  const page = await openApp({ user, path: `/exams/${exam.id}`, controls });

  await test.step('the room is created from the group', async () => {
    await page.getByRole('button', { name: /Study rooms/ }).click();
    await getButton(page, 'New room').click();
    await page.getByLabel('Title').fill(title);
    await page.getByLabel('Topic').fill('Past papers');
    await getButton(page, 'Create room').click();
    await getButton(page, 'Join room').click();
  });

  await test.step('leaving the room moves the session to the full-screen timer', async () => {
    await getButton(page, 'Your timer').click();
    await page.getByRole('radio', { name: 'Strict' }).click();
    await getButton(page, 'Start focus').click();
    await getButton(page, 'Leave').click();
    await expect(getButton(page, 'I got distracted')).toBeVisible();
  });

  await test.step("the room is listed under the group's exam", async () => {
    await runDevAction(page, 'simulateBackground', 'appSwitched', 1);
    await getButton(page, 'Done').click();
    await openTab(page, 'Rooms');
    await expect(getRoomCard(page, { title })).toContainText(exam.nameEn);
  });
});

test('Home waits for the first sync, and the next account starts empty', async ({ openApp }) => {
  const [mei, jun] = await Promise.all([createUser(), createUser()]);
  await uploadRows(mei, { todos: [buildTodo({ title: 'Chapter 3' })], sessions: [buildSession()] });
  const syncEvents = new EventEmitter();
  const [requested, released] = [once(syncEvents, 'request'), once(syncEvents, 'release')];
  const page = await openApp({
    user: mei,
    prepare: (page) =>
      page.route('**/sync', async (route) => {
        syncEvents.emit('request');
        await released;
        await route.continue();
      }),
  });

  await test.step('nothing claims to be empty during the download', async () => {
    await requested;
    await expect(page.getByText('Pin your next exam')).toBeVisible();
    await expect(page.getByText(/Grow your first tree|Nothing planned yet/)).toHaveCount(0);
    syncEvents.emit('release');
    await expect(page.getByText('Chapter 3')).toBeVisible();
  });

  await test.step("the second account sees none of the first one's data", async () => {
    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign out').last().click();
    await signInWithPassword(page, jun);
    await expect(page.getByText('Grow your first tree')).toBeVisible();
    await expect(page.getByText('Nothing planned yet')).toBeVisible();
  });
});
