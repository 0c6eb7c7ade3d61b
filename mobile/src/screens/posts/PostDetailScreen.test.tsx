import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildComment, buildPost } from '../../../../dev/testing/posts';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import type { CommentResponse } from '../../services/api/generated';
import { PostDetailScreen } from './PostDetailScreen';

const viewer = buildProfile();

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

async function renderPost(post = buildPost(), comments: CommentResponse[] = []) {
  app.api.onGet('/posts/post-1').reply(200, post);
  app.api.onGet(/\/comments/).reply(200, { items: comments, nextCursor: null });
  await app.render(<PostDetailScreen route={{ params: { postId: 'post-1' } }} />, {
    routeNames: ['PostEditor'],
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('explains that a hidden or deleted post is not available', async () => {
  app.api.onGet('/posts/post-1').replyOnce(404, { code: 'post_not_found', message: '' });

  await renderPost();

  expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
});

it('opens a link only after showing its address', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderPost(buildPost({ bodyHtml: '<p><a href="https://example.com/">Source</a></p>' }));

  fireEvent.press(await screen.findByText('Source'));
  await screen.findByText(/https:\/\/example\.com\//);
  expect(Linking.openURL).not.toHaveBeenCalled();
  await pressButton('Open link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

it('retries a failed comment with the same id and text', async () => {
  app.api.onPost('/posts/post-1/comments').networkErrorOnce();
  app.api.onPost('/posts/post-1/comments').reply(201, buildComment({ text: 'Why?' }));
  await renderPost();
  fireEvent.changeText(await screen.findByLabelText('Add a kind comment'), 'Why?');

  await pressButton('Send comment');
  await screen.findByText(/Can't reach Deskmate/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send comment' })).toBeEnabled());
  await pressButton('Send comment');

  expect(await screen.findByText('Why?')).toBeOnTheScreen();
  const [firstBody, secondBody] = app.api.history.post.map(({ data }) => data);
  expect(secondBody).toBe(firstBody);
});

it('lets the author edit a comment', async () => {
  app.api
    .onPut('/comments/comment-1')
    .reply(200, buildComment({ author: viewer, text: 'Thanks!' }));
  await renderPost(buildPost(), [buildComment({ author: viewer })]);

  await pressButton('Options for the comment by Lin');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Your comment'), 'Thanks!');
  await pressButton('Save');

  expect(await screen.findByText('Thanks!')).toBeOnTheScreen();
});

it('lets the author delete a comment after confirming', async () => {
  app.api.onDelete('/comments/comment-1').reply(204);
  await renderPost(buildPost(), [buildComment({ author: viewer })]);

  await pressButton('Options for the comment by Lin');
  await pressButton('Delete');
  await screen.findByText('Delete this comment?');
  await pressButton('Delete');

  expect(await screen.findByText('Ask a question, or cheer them on.')).toBeOnTheScreen();
});

it('opens the editor for the author', async () => {
  await renderPost(buildPost({ author: viewer }));

  await pressButton('Post options');
  await pressButton('Edit');

  expect(app.navigation.getCurrentRoute()?.params).toEqual({ postId: 'post-1' });
});

it('asks for a reason before it sends a report', async () => {
  await renderPost();

  await pressButton('Post options');
  await pressButton('Report');
  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(app.api.history.post).toEqual([]);
});

it("reports another learner's comment with its reason", async () => {
  app.api.onPost('/reports').reply(204);
  await renderPost(buildPost(), [buildComment()]);

  await pressButton('Options for the comment by Mei');
  await pressButton('Report');
  fireEvent.press(await screen.findByRole('radio', { name: 'Bullying or harassment' }));
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(JSON.parse(app.api.history.post[0]?.data)).toEqual({
    targetType: 'comment',
    targetId: 'comment-1',
    reason: 'harassment',
    details: '',
  });
});
