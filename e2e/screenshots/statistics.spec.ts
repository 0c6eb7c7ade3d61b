import type { Page } from '@playwright/test';

import { createHistory, createSession, createTodos, uploadRows } from '../statisticsData';
import { captureScreen, createUser, expect, test, type OpenApp } from '../support';

const NOW = '2026-11-22T22:30:00+08:00';
/** Includes the last uploaded session, so it shows only once the download is complete. */
const WEEK_TOTAL = '17 h 58 min';
const TODO_TITLES = [
  'Calculus, chapter 3',
  'English reading',
  '物理错题本：电磁感应与交变电流',
  'Chemistry mock paper with every worked solution, sections A-F',
  ...Array.from({ length: 46 }, (_, index) => `Vocabulary, list ${index + 1}`),
].map((title) => title.slice(0, 60));

async function openWithHistory(openApp: OpenApp, path: string, nickname = 'Lin') {
  const user = await createUser({ nickname });
  const todos = createTodos(TODO_TITLES);
  const options = { dayCount: 326, endDate: '2026-11-22' };
  const sessions = [
    ...createHistory({ ...options, todos: todos.slice(0, 4), sessionCount: 820 }),
    ...createHistory({ ...options, todos, sessionCount: 200, endDate: '2026-10-31' }),
    createSession('2026-11-22T21:05', 80, {
      note: 'Finished the limits exercises. 第3章复习完了。',
    }),
  ];
  await uploadRows(user, sessions, todos);
  return openApp({ user, path, time: NOW, controls: { deniedPermissions: ['photos'] } });
}

const chooseRange = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
const chooseTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Keeps the card's own PNG file in both languages, beside the screen's sheet. */
async function captureCard(page: Page, name: string) {
  for (const language of ['zh', 'en'] as const) {
    await page.evaluate((value) => deskmateDev.setPreferences({ language: value }), language);
    const download = page.waitForEvent('download');
    await pressButton(page, language === 'zh' ? '分享' : 'Share');
    await (await download).saveAs(`screenshots/card-${name}-${language}.png`);
  }
}

test('statistics', async ({ openApp }) => {
  const page = await openWithHistory(openApp, '/statistics');
  await expect(page.getByTestId('total-duration')).toHaveText(WEEK_TOTAL);
  await captureScreen(page, 'statistics-week-bar');
  await chooseRange(page, 'Day');
  await captureScreen(page, 'statistics-day-bar');
  await chooseRange(page, 'Year');
  await captureScreen(page, 'statistics-year-bar');
  await chooseTab(page, 'Line');
  await captureScreen(page, 'statistics-year-line');
  await chooseTab(page, 'Pie');
  await captureScreen(page, 'statistics-year-pie');
  await page.getByRole('button', { name: /^Grove/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-hours-heatmap');
  await chooseRange(page, 'Custom');
  await chooseTab(page, 'To');
  for (let index = 0; index < 11; index += 1) await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: '15 December 2025' }).click();
  await captureScreen(page, 'statistics-custom-range-refused');
});

test('statistics, history and grove without sessions', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/statistics', time: NOW });
  await expect(page.getByText('No study time in this range')).toBeVisible();
  await captureScreen(page, 'statistics-empty');
  await page.goto('/history');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureScreen(page, 'history-empty');
  await page.goto('/grove');
  await expect(page.getByText('No trees in this period')).toBeVisible();
  await captureScreen(page, 'grove-empty');
});

test('history', async ({ openApp }) => {
  const page = await openWithHistory(openApp, '/history');
  const session = page.getByRole('button', { name: /Finished the limits/ });
  await expect(session).toBeVisible();
  await captureScreen(page, 'history');
  await session.click();
  await page.getByRole('textbox', { name: /^Minutes/ }).fill('90');
  await pressButton(page, 'Save');
  await captureScreen(page, 'history-editor-refused');
});

test('grove', async ({ openApp }) => {
  const page = await openWithHistory(openApp, '/grove');
  await expect(page.getByText(`Grown from ${WEEK_TOTAL}`)).toBeVisible();
  await captureScreen(page, 'grove-week');
  await chooseTab(page, 'Month');
  await captureScreen(page, 'grove-month');
  await chooseTab(page, 'Week');
  await pressButton(page, 'Share');
  await captureCard(page, 'grove');
});

test('share card', async ({ openApp }) => {
  const page = await openWithHistory(openApp, '/statistics', '林小雨 Lin Xiaoyu 努力上岸');
  await expect(page.getByTestId('total-duration')).toHaveText(WEEK_TOTAL);
  await pressButton(page, 'Share');
  await captureCard(page, 'week-bar');
  await captureScreen(page, 'share-card');
  await pressButton(page, 'Save');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await captureScreen(page, 'share-card-permission-denied');
  await page.goto('/statistics');

  const variants = [
    ['Year', 'Pie', 'Dunes'],
    ['Month', 'Line', 'Blossom'],
    ['Quarter', 'Bar', 'Aurora'],
  ] as const;
  for (const [range, chart, wallpaper] of variants) {
    await chooseRange(page, range);
    await chooseTab(page, chart);
    await pressButton(page, 'Share');
    await page.getByRole('radio', { name: wallpaper }).click();
    await captureCard(page, `${range}-${chart}`.toLowerCase());
    await pressButton(page, 'Back');
  }
});
