import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPost, MATHS_CATEGORY } from '../../../../dev/testing/posts';
import { buildSession } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import { createEmptyDraft, type PostDraft } from '../../domain/posts/postDraft';
import type { EditorParams } from '../../hooks/posts/useDraftSource';
import { getDraftKey, readFirstDraft, writeDraft } from '../../services/posts/draftStorage';
import { PostEditorScreen } from './PostEditorScreen';

const DRAFT_KEY = getDraftKey(buildProfile().id, 'new');
const UPLOAD = { id: 'upload-1', thumbnailUrl: '/thumbnail.jpg' };
const PENDING_IMAGE = { key: '1', localUri: 'file:///1.jpg', upload: null };

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
  app.api.onGet(/^\/categories/).reply(200, { items: [MATHS_CATEGORY], nextCursor: null });
  jest.spyOn(app.services.photoLibrary, 'getFormFile').mockResolvedValue(new Blob());
});

async function renderEditor(params: EditorParams = {}) {
  await app.render(<PostEditorScreen route={{ params }} />, { routeNames: ['PostDetail'] });
  await screen.findByLabelText('Title');
}

async function renderDraft(fields: Partial<PostDraft> = {}, params?: EditorParams) {
  const draft = { ...createEmptyDraft('post-1'), title: 'Limits', categoryId: MATHS_CATEGORY.id };
  await writeDraft(DRAFT_KEY, { ...draft, ...fields });
  await renderEditor(params);
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function listSentPosts() {
  return app.api.history.post
    .filter(({ url }) => url === '/posts')
    .map(({ data }) => JSON.parse(data));
}

it('names what is missing instead of publishing', async () => {
  await renderEditor();

  await pressButton('Publish');

  expect(screen.getByText('Add a title of 1 to 80 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  expect(listSentPosts()).toEqual([]);
});

it('publishes a restored draft under a new id once its text has changed', async () => {
  app.api.onPost('/posts').reply(201, buildPost());
  await renderDraft();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Integrals');

  await pressButton('Publish');

  await waitFor(() => expect(listSentPosts()).toMatchObject([{ title: 'Integrals' }]));
  expect(listSentPosts()[0].id).not.toBe('post-1');
});

it("retries a failed publish with the draft's id", async () => {
  app.api.onPost('/posts').networkErrorOnce();
  app.api.onPost('/posts').reply(201, buildPost());
  await renderDraft();

  await pressButton('Publish');
  await screen.findByText(/Can't reach Deskmate/);
  await pressButton('Publish');

  await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).toBe('PostDetail'));
  expect(listSentPosts().map(({ id }) => id)).toEqual(['post-1', 'post-1']);
});

it('deletes the draft once it is published', async () => {
  app.api.onPost('/posts').reply(201, buildPost());
  await renderDraft();

  await pressButton('Publish');

  await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).toBe('PostDetail'));
  expect(await readFirstDraft([DRAFT_KEY])).toBeNull();
});

it('warns when the draft cannot be stored', async () => {
  await renderEditor();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  fireEvent.changeText(screen.getByLabelText('Title'), 'Limits');

  expect(await screen.findByText(/this draft isn't saved/)).toBeOnTheScreen();
});

it('resumes the uploads of a restored draft', async () => {
  app.api.onPost('/uploads').reply(201, UPLOAD);

  await renderDraft({ images: [PENDING_IMAGE] });

  await waitFor(async () =>
    expect((await readFirstDraft([DRAFT_KEY]))?.draft.images[0]?.upload).toEqual(UPLOAD),
  );
});

it("shows the server's reason for refusing a photo", async () => {
  app.api.onPost('/uploads').reply(422, { code: 'image_damaged', message: '' });

  await renderDraft({ images: [PENDING_IMAGE] });

  expect(
    await screen.findByText("Photo 1 didn't upload. The image is damaged or incomplete."),
  ).toBeOnTheScreen();
});

it('uploads a photo again when the server no longer has it', async () => {
  app.api.onPost('/posts').reply(422, { code: 'image_unavailable', message: '' });
  app.api.onPost('/uploads').reply(201, { ...UPLOAD, id: 'upload-2' });
  await renderDraft({ images: [{ ...PENDING_IMAGE, upload: UPLOAD }] });

  await pressButton('Publish');

  await waitFor(async () =>
    expect((await readFirstDraft([DRAFT_KEY]))?.draft.images[0]?.upload?.id).toBe('upload-2'),
  );
});

it('refuses a tenth photo with the limit', async () => {
  const images = [...'123456789'].map((key) => ({ key, localUri: null, upload: UPLOAD }));
  await renderDraft({ images });

  await pressButton('Add photos');

  expect(await screen.findByText('A post can have at most 9 photos.')).toBeOnTheScreen();
});

it('keeps an unfinished note when trees are shared', async () => {
  const session = buildSession();
  await seedRows(app, { sessions: [session] });
  await renderDraft({}, { sessionIds: [session.id] });

  fireEvent.changeText(screen.getByLabelText('Title'), 'My tree');

  expect(await screen.findByText('1 tree · 25 min of focus')).toBeOnTheScreen();
  expect((await readFirstDraft([DRAFT_KEY]))?.draft.title).toBe('Limits');
});

it("keeps a post's photos when its title is edited", async () => {
  const post = buildPost({ images: [{ ...UPLOAD, url: '/full.jpg', width: 4, height: 3 }] });
  app.api.onGet('/posts/post-1').reply(200, post);
  app.api.onPut('/posts/post-1').reply(() => new Promise(() => {}));
  await renderEditor({ postId: 'post-1' });

  fireEvent.changeText(screen.getByLabelText('Title'), 'Series');
  await pressButton('Save');

  await waitFor(() => expect(app.api.history.put).toHaveLength(1));
  expect(JSON.parse(app.api.history.put[0]?.data)).toMatchObject({
    title: 'Series',
    imageIds: ['upload-1'],
  });
});
