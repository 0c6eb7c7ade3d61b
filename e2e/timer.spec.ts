import type { Page } from '@playwright/test';

import type { SyncResponse } from '../mobile/src/services/api/generated';
import { callApi, createUser, expect, runDevAction, test, type TestUser } from './support';

async function listStoredSessions(user: TestUser) {
  const reply = await callApi<SyncResponse>('POST', '/sync', { as: user, body: { cursor: 0 } });
  return reply.sessions;
}

async function startSession(page: Page, timingMode: string, studyMode: string) {
  await page.getByRole('tab', { name: timingMode }).click();
  await page.getByRole('radio', { name: studyMode }).click();
  await page.getByRole('button', { name: 'Start focus' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

async function endSession(page: Page) {
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await page.getByRole('button', { name: 'End session' }).click();
}

test('acceptance 01: two Pomodoros on a new to-do credit 50 minutes', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/todos' });
  await page.getByRole('button', { name: 'Add a to-do' }).first().click();
  const editor = page.getByRole('dialog', { name: 'New to-do' });
  await editor.getByRole('textbox', { name: 'Title' }).fill('Chapter 3');
  await editor.getByRole('tab', { name: 'Pomodoro' }).click();
  await editor.getByRole('radio', { name: 'Light' }).click();
  await editor.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Start Chapter 3' }).click();
  await page.getByRole('button', { name: 'Start focus' }).click();
  await expect(page.getByRole('heading', { name: 'Chapter 3' })).toBeVisible();
  await runDevAction(page, 'advanceClock', 1500);
  await expect(page.getByRole('button', { name: 'Skip break' })).toBeVisible();
  await runDevAction(page, 'advanceClock', 300 + 1500);

  await expect(page.getByRole('group', { name: 'Pomodoros: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Focused: 50 min' })).toBeVisible();
  await page.getByRole('textbox', { name: 'What did you get done?' }).fill('Exercises 1 to 9');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'To-dos' })).toBeVisible();
  await expect
    .poll(() => listStoredSessions(user))
    .toMatchObject([{ todoTitle: 'Chapter 3', focusSeconds: 3000, note: 'Exercises 1 to 9' }]);
});

test('acceptance 02: 15 s in another app voids a top-student Pomodoro', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/focus' });
  await startSession(page, 'Pomodoro', 'Top student');
  await runDevAction(page, 'advanceClock', 600);
  await expect(page.getByRole('timer')).toHaveText(/^1[45]:/);

  await runDevAction(page, 'simulateBackground', 'appSwitched', 15);

  await expect(page.getByRole('alert').filter({ hasText: 'Pomodoro void' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^2[45]:/);
  await runDevAction(page, 'advanceClock', 3300);
  await expect(page.getByRole('group', { name: 'Void: 1' })).toBeVisible();
});

test('acceptance 03: switching apps abandons a strict countdown', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/focus' });
  await startSession(page, 'Countdown', 'Strict');
  await runDevAction(page, 'advanceClock', 1600);

  await runDevAction(page, 'simulateBackground', 'appSwitched', 2);

  await expect(page.getByRole('heading', { name: 'Session abandoned' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Pomodoros: 0' })).toBeVisible();
  await expect
    .poll(() => listStoredSessions(user))
    .toMatchObject([{ state: 'abandoned', pomodorosCompleted: 0 }]);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Statistics' }).click();
  await expect(page.getByText('No study time in this range')).toBeVisible();
});

test('acceptance 04: a session stopped after 40 s is not stored', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/focus' });
  await startSession(page, 'Count-up', 'Light');
  await runDevAction(page, 'advanceClock', 40);

  await endSession(page);

  await expect(page.getByText('Under a minute, so not saved.')).toBeVisible();
  expect(await listStoredSessions(user)).toEqual([]);
});

test('a running session survives the end of the process', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/focus' });
  await startSession(page, 'Count-up', 'Light');
  await runDevAction(page, 'advanceClock', 1080);
  await expect(page.getByRole('timer')).toHaveText(/^18:/);

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^18:/);
});
