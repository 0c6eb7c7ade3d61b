import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { createSession, uploadRows } from './statisticsData';
import { createUser, expect, getStandInCalls, runDevAction, test, type OpenApp } from './support';

const NOW = '2027-01-14T20:00:00+08:00';

async function openStatistics(openApp: OpenApp) {
  const user = await createUser();
  await uploadRows(user, [
    createSession('2027-01-10T23:00', 30),
    createSession('2027-01-11T07:00', 25, { todoId: randomUUID(), todoTitle: 'Essay' }),
    createSession('2027-01-12T09:00', 20),
    createSession('2027-01-12T19:00', 30),
    createSession('2027-01-14T10:00', 75),
  ]);
  const page = await openApp({ user, path: '/statistics', time: NOW });
  await expect(page.getByTestId('total-duration')).toHaveText('2 h 30 min');
  return page;
}

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Taps `chart` at fractions of its width and height. */
async function tapChart(chart: Locator, x: number, y: number) {
  const { width, height } = await chart.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  await chart.click({ position: { x: x * width, y: y * height } });
}

async function openShareCard(openApp: OpenApp) {
  const page = await openStatistics(openApp);
  await pressButton(page, 'Share');
  await expect(page.getByRole('img', { name: /^Card preview: 11 – 17 January/ })).toBeVisible();
  return page;
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Use your own photo');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('acceptance 05: the weekly bars show the right minutes, and 400 days are rejected', async ({
  openApp,
}) => {
  const page = await openStatistics(openApp);
  const card = page.getByTestId('chart-card');
  const bars = card.getByTestId('chart-bar');

  await expect(bars).toHaveCount(3);
  const expectedReadouts = [
    'Mon 11 January · 25 min',
    'Tue 12 January · 50 min',
    'Thu 14 January · 1 h 15 min',
  ];
  for (const [index, readout] of expectedReadouts.entries()) {
    // The chart receives taps on a transparent layer above the bars.
    await bars.nth(index).click({ force: true });
    await expect(card.getByTestId('chart-readout')).toHaveText(readout);
  }

  await page.getByRole('radio', { name: 'Custom' }).click();
  for (let index = 0; index < 13; index += 1) await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: '11 December 2025' }).click();
  await expect(page.getByText('A range can span at most 366 days. This one is 400.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show statistics' })).toBeDisabled();
});

test('a tap shows the value of a point, a slice and a heatmap day', async ({ openApp }) => {
  const page = await openStatistics(openApp);
  const readout = page.getByTestId('chart-card').getByTestId('chart-readout');

  await page.getByRole('tab', { name: 'Line' }).click();
  await tapChart(page.getByRole('img', { name: /^Focus by day/ }), 0.27, 0.5);
  await expect(readout).toHaveText('Tue 12 January · 50 min');

  await page.getByRole('tab', { name: 'Pie' }).click();
  await tapChart(page.getByRole('img', { name: /^Focus by to-do/ }), 0.42, 0.22);
  await expect(readout).toHaveText('Essay · 25 min');

  await tapChart(page.getByRole('img', { name: /^January 2027: 4 study days/ }), 0.09, 0.12);
  await expect(page.getByTestId('year-heatmap')).toContainText('Mon 11 January · 25 min');
});

test("a year's bars open on the latest studied month, and scroll to the next", async ({
  openApp,
}) => {
  const page = await openStatistics(openApp);
  const card = page.getByTestId('chart-card');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(card.getByTestId('chart-bar')).toHaveCount(4);

  await card.getByRole('img', { name: /^Focus by day/ }).hover();
  await page.mouse.wheel(348, 0);

  await expect(card.getByText('February 2027', { exact: true })).toBeVisible();
  await expect(card.getByTestId('chart-bar')).toHaveCount(0);
});

test('acceptance 12: without photo permission, Save explains and still offers sharing', async ({
  openApp,
}) => {
  const page = await openShareCard(openApp);
  await runDevAction(page, 'setPermissionDenied', 'photos', true);

  await pressButton(page, 'Save');
  await expect(page.getByText(/needs permission to add the card to your photos/)).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share without saving');

  const metadata = await sharp(await (await download).path()).metadata();
  expect(metadata).toMatchObject({ format: 'png', width: 1080, height: 1600 });
  expect(await getStandInCalls(page, 'shareSheet.shareFile')).toHaveLength(1);
  expect(await getStandInCalls(page, 'photoLibrary.saveImage')).toEqual([]);
});

test("a saved card has the learner's photo, which an unreadable one does not replace", async ({
  openApp,
}) => {
  const page = await openShareCard(openApp);
  const redPhoto = { width: 2400, height: 1200, channels: 3, background: 'red' } as const;
  await choosePhoto(page, await sharp({ create: redPhoto }).png().toBuffer());
  await expect(page.getByRole('radio', { name: 'Lake' })).not.toBeChecked();

  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText(/That photo can't be read/)).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');

  const [red, green] = await sharp(await (await download).path())
    .extract({ left: 540, top: 660, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(220);
  expect(green).toBeLessThan(20);
});

test('shortening a session in History while offline updates the statistics', async ({
  openApp,
}) => {
  const page = await openStatistics(openApp);
  await runDevAction(page, 'setOffline', true);

  await page.getByRole('button', { name: /^History/ }).click();
  await page.getByRole('button', { name: /10:00 – 11:15/ }).click();
  await page.getByRole('textbox', { name: /^Minutes/ }).fill('45');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /10:00 – 10:45/ })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByTestId('total-duration')).toHaveText('2 h');
});
