import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/testing/testApp';
import { CardComposer } from './CardComposer';
import { loadCardRenderer } from './drawing/loadCardRenderer';

jest.mock('./drawing/loadCardRenderer', () => ({ loadCardRenderer: jest.fn() }));

const renderer = {
  renderPreview: async () => 'data:image/jpeg;base64,',
  renderPng: jest.fn(async () => new Uint8Array(3)),
};

beforeEach(() => loadCardRenderer.mockResolvedValue(renderer));

async function renderComposer(app) {
  const content = { eyebrow: 'This week', headline: '25 min', footer: 'Lin' };
  await app.render(<CardComposer content={content} initialWallpaper="lake" fileName="card.png" />);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await userEvent.press(button);
}

const listCallNames = (app) => app.controls.store.getState().calls.map(({ name }) => name);

it('saves the card over the chosen wallpaper', async () => {
  const app = createTestApp();
  await renderComposer(app);

  await userEvent.press(screen.getByRole('radio', { name: 'Aurora' }));
  await pressButton('Save');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(renderer.renderPng.mock.calls[0][0].background).toEqual({ wallpaper: 'aurora' });
});

it('links to the system settings when photo access is denied', async () => {
  const app = createTestApp();
  app.actions.setPermissionDenied('photos', true);
  await renderComposer(app);

  await pressButton('Save');
  await pressButton('Open Settings');

  expect(listCallNames(app)).toContain('photoLibrary.openSettings');
});

it('says so when saving fails', async () => {
  const app = createTestApp();
  jest.spyOn(app.services.photoLibrary, 'saveImage').mockRejectedValue(new Error('Disk full'));
  await renderComposer(app);

  await pressButton('Save');

  expect(await screen.findByText(/Couldn't save the card/)).toBeOnTheScreen();
});

it('draws the card on retry after the renderer failed to load', async () => {
  loadCardRenderer.mockRejectedValueOnce(new Error('No font'));
  await renderComposer(createTestApp());

  await pressButton('Try again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
});
