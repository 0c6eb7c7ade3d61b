import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { AdminCategoriesScreen } from './AdminCategoriesScreen';
import { AdminExamsScreen } from './AdminExamsScreen';
import { AdminQuotesScreen } from './AdminQuotesScreen';
import { AdminReportsScreen } from './AdminReportsScreen';
import { AdminWallpapersScreen } from './AdminWallpapersScreen';

const EXAM = {
  id: 'exam-1',
  nameEn: 'Gaokao',
  nameZh: '高考',
  category: 'entrance',
  date: '2027-06-07',
  endDate: null,
  dateStatus: 'confirmed',
  isActive: true,
  memberCount: 3,
};
const REPORTED_POST = {
  targetType: 'post',
  targetId: 'post-1',
  author: { id: '00000000-0000-4000-8000-000000000002', nickname: 'Jun' },
  title: 'Cheap answers',
  text: 'Message me',
  thumbnailUrls: [],
  isHidden: true,
  isExistingPost: true,
  reportCount: 3,
  reasons: [{ reason: 'spam', count: 3 }],
  details: [],
  firstReportedAt: '2027-01-10T04:00:00.000Z',
};
let app;

async function renderList(element, path, items = []) {
  app = createTestApp();
  app.api.onGet(path).reply(200, { items, nextCursor: null });
  app.api.onPost().reply(200, {}).onPut().reply(200, {});
  await app.render(element, { user: { role: 'admin' } });
}

async function pressButton(name) {
  await fireEventAsync.press((await screen.findAllByRole('button', { name }))[0]);
}

const typeInto = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

async function getSentBody(method) {
  await waitFor(() => expect(app.api.history[method]).toHaveLength(1));
  return JSON.parse(app.api.history[method][0].data);
}

it('deactivates an exam without changing its other fields', async () => {
  await renderList(<AdminExamsScreen />, '/admin/exams', [EXAM]);
  await pressButton(/Gaokao/);

  await fireEventAsync.press(screen.getByRole('switch'));
  await pressButton('Save');

  expect(await getSentBody('put')).toEqual({
    ...EXAM,
    id: undefined,
    memberCount: undefined,
    isActive: false,
  });
});

it("refuses an exam's last day before its first", async () => {
  await renderList(<AdminExamsScreen />, '/admin/exams', [EXAM]);
  await pressButton(/Gaokao/);
  await pressButton('Last day: Pick a date');
  await fireEventAsync.press(screen.getByLabelText('6 June 2027'));

  await pressButton('Save');

  expect(await screen.findByText("The last day can't be before the first.")).toBeOnTheScreen();
});

it('keeps a typed quote when saving fails', async () => {
  await renderList(<AdminQuotesScreen />, '/admin/quotes');
  app.api.onPost().networkError();
  await pressButton('Add a quote');
  await typeInto('Quote in English', 'Begin.');
  await typeInto('Quote in Chinese', '开始吧。');

  await pressButton('Save');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quote in English')).toHaveDisplayValue('Begin.');
});

it("reads full-width digits as a category's position", async () => {
  await renderList(<AdminCategoriesScreen />, '/admin/categories');
  await pressButton('Add a category');
  await typeInto('Name in English', ' Art ');
  await typeInto('Name in Chinese', '美术');
  await typeInto('Position (lowest first)', '１２');

  await pressButton('Save');

  expect(await getSentBody('post')).toEqual({
    nameEn: 'Art',
    nameZh: '美术',
    position: 12,
    isActive: true,
  });
});

it('saves an uploaded photo in place of the built-in picture', async () => {
  await renderList(<AdminWallpapersScreen />, '/admin/wallpapers');
  jest
    .spyOn(app.services.photoLibrary, 'pickImages')
    .mockResolvedValue({ images: [{ uri: 'file:///photo.jpg' }], unreadableCount: 0 });
  jest.spyOn(app.services.photoLibrary, 'getFormFile').mockResolvedValue(new Blob());
  app.api.onPost().reply(201, { id: 'upload-1', thumbnailUrl: '/uploads/upload-1/thumbnail' });
  await pressButton('Add a wallpaper');
  await pressButton('Upload a photo');
  await screen.findByRole('radio', { name: 'Dawn', checked: false });
  app.api.resetHistory();

  await pressButton('Save');

  expect(await getSentBody('post')).toEqual({ kind: 'wake', uploadId: 'upload-1', isActive: true });
});

it('explains a wallpaper photo that cannot be read', async () => {
  await renderList(<AdminWallpapersScreen />, '/admin/wallpapers');
  jest
    .spyOn(app.services.photoLibrary, 'pickImages')
    .mockResolvedValue({ images: [], unreadableCount: 1 });
  await pressButton('Add a wallpaper');

  await pressButton('Upload a photo');

  expect(await screen.findByText(/photo can't be read/)).toBeOnTheScreen();
});

it.each([
  ['Restore', 'restore'],
  ['Remove', 'remove'],
  ['Suspend', 'suspend'],
])('sends %s for a reported post after a confirmation', async (name, action) => {
  await renderList(<AdminReportsScreen />, '/admin/reports', [REPORTED_POST]);
  await pressButton(name);

  await pressButton(name);

  expect(await getSentBody('post')).toEqual({ action });
});
