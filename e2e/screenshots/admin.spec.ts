import { captureScreen, createUser, expect, runDevAction, test } from '../support';
import { createReportedPost } from '../support/reports';

const CONTENT_SCREENS = [
  { kind: 'exams', itemText: /20\d\d/ },
  { kind: 'quotes', itemText: /check-in/ },
  { kind: 'wallpapers', itemText: /check-in/ },
  { kind: 'categories', itemText: /Maths/ },
];

for (const { kind, itemText } of CONTENT_SCREENS) {
  test(`the ${kind} list and editor`, async ({ openApp }) => {
    const page = await openApp({
      user: await createUser({ role: 'admin' }),
      path: `/admin/${kind}`,
    });
    const item = page.getByRole('button', { name: itemText }).first();
    await expect(item).toBeVisible();
    await captureScreen(page, `admin-${kind}`);
    await item.click();
    await captureScreen(page, `admin-${kind}-editor`);
  });
}

test('moderation', async ({ openApp }) => {
  const author = await createUser({ nickname: 'Wolfgang Amadeus Wei' });
  const title = 'Answers for sale';
  await createReportedPost(author, title, ['cheating', 'spam', 'spam']);
  const page = await openApp({ user: await createUser({ role: 'admin' }), path: '/admin' });
  await captureScreen(page, 'admin');
  await page.getByRole('button', { name: 'Report queue' }).click();
  const suspendButton = page
    .getByRole('group', { name: title })
    .getByRole('button', { name: 'Suspend' });
  await expect(suspendButton).toBeVisible();
  await captureScreen(page, 'admin-reports');
  await suspendButton.click();
  await captureScreen(page, 'admin-reports-suspend');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(page.getByText('Reports resolved')).toBeVisible();
  await page.goto('/admin/suspensions');
  await expect(page.getByText('Wolfgang Amadeus Wei')).toBeVisible();
  await captureScreen(page, 'admin-suspensions');
});

test('a list without a connection', async ({ openApp }) => {
  const page = await openApp({ user: await createUser({ role: 'admin' }), path: '/admin' });
  await runDevAction(page, 'setOffline', true);
  await page.getByRole('button', { name: 'Quotes' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'admin-offline');
});
