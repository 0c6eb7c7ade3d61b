import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { createPhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('./cacheFile', () => ({ writeCacheFile: ({ fileName }) => `file:///cache/${fileName}` }));

const FILE = { fileName: 'card.png', mimeType: 'image/png', content: new Uint8Array(3) };
const runWithSystemDialog = jest.fn((task) => task());
const photoLibrary = createPhotoLibrary({ runWithSystemDialog });

/** Makes the picker return one photo for each size. A null size cannot be decoded. */
function mockPickedPhotos(sizes) {
  launchImageLibraryAsync.mockResolvedValue({ assets: sizes.map((_, uri) => ({ uri })) });
  ImageManipulator.manipulate.mockImplementation((uri) => {
    let size = sizes[uri];
    const context = {
      release: () => undefined,
      resize: ({ width, height }) => {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
        return context;
      },
      renderAsync: async () => {
        if (!size) throw new Error('Cannot decode');
        const saveAsync = async ({ format }) => ({ ...size, uri: `${uri}.${format}` });
        return { ...size, saveAsync, release: () => undefined };
      },
    };
    return context;
  });
}

it('saves with add-only access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await photoLibrary.saveImage(FILE)).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/card.png');
});

it('saves nothing when access is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoLibrary.saveImage(FILE)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

it('opens the picker as a system dialog, and returns nothing if it is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickImages(1)).toEqual({ images: [], unreadableCount: 0 });
  expect(runWithSystemDialog).toHaveBeenCalledTimes(1);
});

it('shrinks the longer side to 2048 pixels, and enlarges nothing', async () => {
  mockPickedPhotos([
    { width: 3072, height: 4096 },
    { width: 800, height: 600 },
  ]);

  expect((await photoLibrary.pickImages(9)).images).toEqual([
    { uri: '0.jpeg', width: 1536, height: 2048 },
    { uri: '1.jpeg', width: 800, height: 600 },
  ]);
});

it('counts an unreadable photo and keeps the others', async () => {
  mockPickedPhotos([null, { width: 800, height: 600 }]);

  expect(await photoLibrary.pickImages(9)).toMatchObject({
    images: [{ uri: '1.jpeg' }],
    unreadableCount: 1,
  });
});
