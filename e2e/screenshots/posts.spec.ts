import type { Page } from '@playwright/test';

import type { SignInResponse } from '../../mobile/src/services/api/generated';
import accounts from '../../backend/dev/accounts.json';
import {
  addPhotos,
  chooseCategory,
  createImageFile,
  createPost,
  typeFormattedBody,
} from '../postsData';
import {
  callApi,
  captureScreen,
  createUser,
  expect,
  runDevAction,
  test,
  type OpenApp,
} from '../support';

async function openDemoFeed(openApp: OpenApp) {
  const { email = '', password = '' } = accounts[0] ?? {};
  const signIn = await callApi<SignInResponse>('POST', '/auth/password', {
    body: { email, password },
  });
  return openApp({ user: { ...signIn, email, password }, path: '/notes' });
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('feed and detail', async ({ openApp }) => {
  const page = await openDemoFeed(openApp);
  const title = page.getByText('How I fixed my mornings in 30 days');
  await expect(title).toBeVisible();
  await captureScreen(page, 'notes-feed');
  await pressButton(page, 'Filter by type');
  await captureScreen(page, 'notes-filter');
  await page.getByRole('radio', { name: /^Study note/ }).click();
  await pressButton(page, 'Search posts');
  await page.getByRole('textbox', { name: 'Search posts' }).fill('错题');
  await expect(page.getByRole('article')).toHaveCount(1);
  await captureScreen(page, 'notes-search');
  await page.getByRole('textbox', { name: 'Search posts' }).fill('volcano');
  await expect(page.getByText('No posts match')).toBeVisible();
  await captureScreen(page, 'notes-no-match');
  await pressButton(page, 'Show all posts');

  await title.click();
  await expect(page.getByText('The night before', { exact: true })).toBeVisible();
  await captureScreen(page, 'post-detail');
  await page.getByText('Saturdays yes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-comments');
  await pressButton(page, 'Open photo 2 of 3');
  await captureScreen(page, 'post-image-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Post options');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'post-report');
});

test('editor', async ({ openApp }) => {
  const page = await openDemoFeed(openApp);
  await pressButton(page, 'Write a post');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'post-editor-invalid');
  await chooseCategory(page, 'Study habits');
  await page.getByRole('textbox', { name: 'Title' }).fill('My new morning routine');
  await typeFormattedBody(page);
  await addPhotos(page, [await createImageFile('#7462A8')]);
  await expect(page.getByRole('img', { name: 'Photo 1', exact: true })).toBeVisible();
  await page.route('**/uploads', () => undefined);
  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  await addPhotos(page, [await createImageFile('#F7AE6A'), await createImageFile('#67CDD0')]);
  await expect(page.getByRole('button', { name: 'Retry photo 2' })).toBeVisible();
  await captureScreen(page, 'post-editor');

  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Study note');
  await page.getByRole('radio', { name: /^Focus tree/ }).click();
  await pressButton(page, 'Choose trees');
  for (const index of [0, 1, 2]) {
    await page.getByRole('dialog').getByRole('checkbox').nth(index).click();
  }
  await captureScreen(page, 'post-editor-tree-picker');
  await pressButton(page, 'Done');
  await captureScreen(page, 'post-editor-trees');
});

test('feed states', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/notes' });
  await page.getByRole('radio', { name: 'My posts' }).click();
  await expect(page.getByText('Your study diary starts here')).toBeVisible();
  await captureScreen(page, 'notes-empty');
  await page.route(/\/posts\?categoryId=/, () => undefined, { times: 1 });
  await page.getByRole('radio', { name: 'Study diaries' }).click();
  await captureScreen(page, 'notes-loading');
  await runDevAction(page, 'setOffline', true);
  await page.getByRole('radio', { name: 'My posts' }).click();
  await expect(page.getByText("Can't reach the notes")).toBeVisible();
  await captureScreen(page, 'notes-offline');
});

test('a hidden post with the longest names', async ({ openApp }) => {
  const user = await createUser({ nickname: 'Wolfeschlegelsteinha' });
  const post = await createPost(user, {
    title: 'Everything about integration by parts. '.repeat(3).slice(0, 80),
  });
  const report = { targetType: 'post', targetId: post.id, reason: 'other' };
  await callApi('POST', `/posts/${post.id}/comments`, {
    as: user,
    body: { text: 'Part two soon.' },
  });
  for (const reporter of await Promise.all([createUser(), createUser(), createUser()])) {
    await callApi('POST', '/reports', { as: reporter, body: report });
  }
  const page = await openApp({ user, path: '/notes' });
  await page.getByRole('radio', { name: 'My posts' }).click();
  await expect(page.getByText('Under review')).toBeVisible();
  await captureScreen(page, 'notes-under-review');
  await page.getByText('Under review').click();
  await expect(page.getByText('Part two soon.')).toBeVisible();
  await captureScreen(page, 'post-under-review');

  const readerPage = await openApp({ user: await createUser(), path: `/posts/${post.id}` });
  await expect(readerPage.getByText("This post isn't available")).toBeVisible();
  await captureScreen(readerPage, 'post-unavailable');
});
