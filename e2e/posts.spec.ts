import type { Page } from '@playwright/test';

import { buildSession } from '../dev/testing/rows';
import type { PagePostSummary, PostDetail } from '../mobile/src/services/api/generated';
import {
  addPhotos,
  chooseCategory,
  createImageFile,
  createPost,
  createUniqueTitle,
  typeFormattedBody,
} from './postsData';
import { callApi, createUser, expect, test, type TestUser } from './support';

function listOwnPosts(user: TestUser) {
  return callApi<PagePostSummary>('GET', '/posts?mine=true', { as: user });
}

function getCard(page: Page, title: string) {
  return page.getByRole('article').filter({ hasText: title });
}

test('acceptance 10: three reports move a post from the feed to the admin queue', async ({
  openApp,
}) => {
  const title = createUniqueTitle('Cheap answers');
  const post = await createPost(await createUser(), { title });
  for (const reporter of [await createUser(), await createUser()]) {
    const body = { targetType: 'post', targetId: post.id, reason: 'spam' };
    await callApi('POST', '/reports', { as: reporter, body });
  }
  const page = await openApp({ user: await createUser(), path: '/notes' });

  await getCard(page, title).getByText(title).click();
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Cheating or leaked answers' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);
  const adminPage = await openApp({
    user: await createUser({ role: 'admin' }),
    path: '/admin/reports',
  });
  await expect(adminPage.getByText(title)).toBeVisible();
});

test('a post with formatting and photos is liked and commented on by a second account', async ({
  openApp,
}) => {
  const title = createUniqueTitle('My mornings');
  const author = await createUser({ nickname: 'Mei' });
  const page = await openApp({ user: author, path: '/notes' });

  await page.getByRole('button', { name: 'Write a post' }).click();
  await chooseCategory(page, 'Study habits');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await typeFormattedBody(page);
  await addPhotos(page, [await createImageFile('teal', 3000, 1500), await createImageFile('pink')]);
  await expect(page.getByRole('img', { name: 'Photo 2', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Publish' }).dblclick();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  const { items } = await listOwnPosts(author);
  expect(items).toHaveLength(1);
  const post = await callApi<PostDetail>('GET', `/posts/${items[0]?.id}`, { as: author });
  expect(post.bodyHtml).toBe(
    '<h2>The plan</h2><p>Start <strong>early</strong> and <em>small</em></p>' +
      '<ul><li><p>Read</p></li><li><p>Recall</p></li></ul>' +
      '<blockquote><p>One Pomodoro at a time</p></blockquote>',
  );
  expect(post.images.map(({ width }) => width)).toEqual([2048, 400]);

  const readerPage = await openApp({ user: await createUser({ nickname: 'Jun' }), path: '/notes' });
  await getCard(readerPage, title).getByText(title).click();
  await expect(readerPage.getByText('early', { exact: true })).toHaveCSS('font-weight', '700');
  await readerPage.getByRole('button', { name: 'Open photo 1 of 2' }).click();
  await readerPage.getByRole('button', { name: 'Next photo' }).click();
  await expect(readerPage.getByText('2 / 2')).toBeVisible();
  await readerPage.getByRole('button', { name: 'Close' }).click();
  await readerPage.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await readerPage.getByRole('textbox', { name: 'Add a kind comment' }).fill('Trying it tomorrow');
  await readerPage.getByRole('button', { name: 'Send comment' }).click();
  await expect(readerPage.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await readerPage.getByRole('button', { name: 'Back' }).click();
  await expect(getCard(readerPage, title).getByRole('button', { name: '1 comment' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Trying it tomorrow')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeVisible();
});

test('a draft survives a failed upload and a restart', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/notes' });
  const body = page.frameLocator('iframe').getByRole('textbox', { name: 'Post text' });
  await page.route('**/uploads', (route) => route.abort(), { times: 1 });

  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('错题本');
  await body.fill("It's <half> done");
  await addPhotos(page, [await createImageFile('teal')]);
  await page.getByRole('button', { name: 'Retry photo 1' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1', exact: true })).toBeVisible();
  await page.goto('/notes');
  await page.getByRole('button', { name: 'Write a post' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('错题本');
  await expect(body).toHaveText("It's <half> done");
  await expect(page.getByRole('img', { name: 'Photo 1', exact: true })).toBeVisible();
});

test('a focus-tree post started from the Grove shows the session', async ({ openApp }) => {
  const user = await createUser();
  const session = buildSession();
  await callApi('POST', '/sync', { as: user, body: { cursor: 0, sessions: [session] } });
  const page = await openApp({ user, path: '/grove', time: session.endedAt });

  await page.getByRole('button', { name: 'Post to Notes' }).click();
  await chooseCategory(page, 'Study diaries');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name: 'I grew a tree' })).toBeVisible();
  await expect(page.getByText('1 tree · 25 min of focus')).toBeVisible();
});
