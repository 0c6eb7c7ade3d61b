import type { Page } from '@playwright/test';

import type { LocalNotification } from '../mobile/src/services/device/notifier';
import { createUser, expect, getStandInCalls, runDevAction, signInAgain, test } from './support';

const WAKE_PATH = '/check-in?kind=wake';
const MORNING = '2027-01-11T06:30:00+08:00';

const getWakeButton = (page: Page) => page.getByRole('button', { name: "I'm up" });

test('acceptance 07: the wake check-in is closed at 11:00, and works once at 06:30', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, time: '2027-01-10T11:00:00+08:00', path: WAKE_PATH });
  await expect(page.getByRole('button', { name: 'Opens 05:00' })).toBeDisabled();

  const secondDevice = await openApp({
    user: await signInAgain(user),
    time: MORNING,
    path: WAKE_PATH,
  });
  await expect(getWakeButton(secondDevice)).toBeEnabled();
  await runDevAction(page, 'setClock', Date.parse(MORNING));
  await getWakeButton(page).click();
  await expect(page.getByRole('button', { name: 'Checked in at 06:30' })).toBeDisabled();

  await getWakeButton(secondDevice).click();
  await expect(secondDevice.getByText("You've already made this check-in today.")).toBeVisible();
});

test('both check-ins of a date make a streak that is ranked and in the calendar', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUser({ nickname: 'Early Lin' }), time: MORNING });
  await page.getByRole('button', { name: 'Check in' }).click();
  await getWakeButton(page).click();
  await expect(page.getByRole('button', { name: /Checked in at/ })).toBeVisible();

  await runDevAction(page, 'setClock', Date.parse('2027-01-12T00:30:00+08:00'));
  await page.getByRole('button', { name: 'Good night' }).click();
  await page.getByRole('button', { name: /Checked in on 1 of the last 7 days/ }).click();
  await expect(page.getByRole('radio', { name: '11 January, Wake, Sleep' })).toBeChecked();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Rankings' }).click();
  await page.getByRole('tab', { name: 'Streak' }).click();
  await expect(page.getByText('1 day', { exact: true }).first()).toBeVisible();
});

test('a check-in is shared as a card', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), time: MORNING, path: WAKE_PATH });
  await getWakeButton(page).click();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('img', { name: /Up at 06:3/ })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  expect((await download).suggestedFilename()).toBe('deskmate-wake-2027-01-11.png');
});

test('moving the wake window moves its reminder', async ({ openApp }) => {
  const page = await openApp({
    user: await createUser(),
    time: MORNING,
    path: '/settings/check-in',
  });
  await page.getByRole('button', { name: /Wake window/ }).click();
  await page.getByRole('tab', { name: 'Closes 10:00' }).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '04' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/The wake window must open before it closes/)).toBeVisible();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '08' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const reminderId = 'reminder:wake:2027-01-11';
  await expect(async () => {
    const calls = (await getStandInCalls(page, 'notifier.schedule')) as LocalNotification[];
    expect(calls.findLast(({ id }) => id === reminderId)?.fireAt).toBe(
      Date.parse('2027-01-11T07:30:00+08:00'),
    );
  }).toPass();
});
