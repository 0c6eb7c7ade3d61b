import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPost, MATHS_CATEGORY } from '../../../../dev/testing/posts';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { NotesFeedScreen } from './NotesFeedScreen';

const FEED_URL = /^\/posts(\?|$)/;

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
  app.api.onGet(/^\/categories/).reply(200, { items: [MATHS_CATEGORY], nextCursor: null });
});

async function renderFeed(items = [buildPost()]) {
  app.api.onGet(FEED_URL).reply(200, { items, nextCursor: null });
  await app.render(<NotesFeedScreen />, { routeNames: ['PostDetail', 'PostEditor'] });
}

function getLastFeedUrl() {
  return app.api.history.get.findLast(({ url = '' }) => FEED_URL.test(url))?.url;
}

it('combines a category with a type filter', async () => {
  await renderFeed();

  fireEvent.press(await screen.findByRole('radio', { name: 'Maths' }));
  fireEvent.press(screen.getByRole('button', { name: 'Filter by type' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Growth story/ }));

  await waitFor(() => expect(getLastFeedUrl()).toBe('/posts?type=story&categoryId=category-1'));
});

it('searches for the trimmed text', async () => {
  await renderFeed();

  fireEvent.press(screen.getByRole('button', { name: 'Search posts' }));
  fireEvent.changeText(screen.getByPlaceholderText('Search posts'), ' 错题 ');

  await waitFor(() => expect(getLastFeedUrl()).toBe(`/posts?search=${encodeURIComponent('错题')}`));
});

it('offers to write the first post of an empty feed', async () => {
  await renderFeed([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Start writing' }));

  expect(app.navigation.getCurrentRoute()?.name).toBe('PostEditor');
});

it('loads the feed on a retry after a network failure', async () => {
  app.api.onGet(FEED_URL).networkErrorOnce();
  await renderFeed();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Limits')).toBeOnTheScreen();
});

it('shows a like before the server replies', async () => {
  app.api.onPut('/posts/post-1/like').reply(() => new Promise(() => {}));
  await renderFeed();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like, 2 likes' }));

  expect(await screen.findByRole('checkbox', { name: 'Like, 3 likes' })).toBeChecked();
});

it('takes a like back when it fails', async () => {
  app.api.onPut('/posts/post-1/like').networkError();
  await renderFeed();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like, 2 likes' }));

  await screen.findByText(/Can't reach Deskmate/);
  expect(await screen.findByRole('checkbox', { name: 'Like, 2 likes' })).not.toBeChecked();
});
