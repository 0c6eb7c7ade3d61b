import { callApi, captureScreen, createUser, expect, runDevAction, test } from '../support';

const TIME = '2027-01-11T09:41:00+08:00';
const LONGEST_NAME = 'International Baccalaureate Higher Level Mathematics Paper 3';

test('exam calendar and prep group', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), time: TIME, path: '/exams' });
  await page.getByRole('button', { name: 'Pin Kaoyan' }).click();
  await page.getByRole('button', { name: 'Open group' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'exams');

  await page.getByRole('button', { name: 'Open group' }).click();
  await page.getByRole('button', { name: 'Join prep group' }).click();
  await expect(page.getByRole('button', { name: 'Leave group' })).toBeVisible();
  await captureScreen(page, 'exams-group');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('textbox', { name: 'Search exams' }).fill('IELTS');
  await captureScreen(page, 'exams-no-matches');

  await page.getByRole('textbox', { name: 'Search exams' }).fill('SAT March');
  await page.getByRole('button', { name: /SAT, March \d+ days/ }).click();
  await expect(page.getByText('Nobody here yet')).toBeVisible();
  await captureScreen(page, 'exams-group-empty');
});

test('personal exam with the longest name', async ({ openApp }) => {
  const user = await createUser();
  const body = { name: LONGEST_NAME, date: '2029-06-07', tzOffsetMin: 480 };
  const { id } = await callApi<{ id: string }>('POST', '/exams', { as: user, body });
  await callApi('PATCH', '/me', { as: user, body: { pinnedExamId: id } });
  const page = await openApp({ user, time: TIME });
  await page.getByText(LONGEST_NAME).click();
  await page.getByRole('radio', { name: 'Personal' }).click();
  await captureScreen(page, 'exams-longest-name');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'exams-editor');
});

test('exam calendar without a connection', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, time: TIME, path: '/exams', controls: { isOffline: true } });
  await expect(page.getByText("Can't load the exams")).toBeVisible();
  await captureScreen(page, 'exams-error');

  await page.route(/\/exams\?/, (route) =>
    route.fulfill({
      json: { items: [], nextCursor: null },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await runDevAction(page, 'setOffline', false);
  await expect(page.getByText('What are you preparing for?')).toBeVisible();
  await captureScreen(page, 'exams-empty');
});

test('target exams', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), time: TIME, path: '/settings/profile' });
  await page.getByRole('button', { name: 'Choose exams' }).click();
  await page.getByRole('checkbox', { name: /SAT, March/ }).click();
  await captureScreen(page, 'exams-targets');
});
