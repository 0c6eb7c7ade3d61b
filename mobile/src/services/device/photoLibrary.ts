import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import type { AppLifecycle } from './appLifecycle';
import { writeCacheFile, type OutputFile } from './cacheFile';
import { pickImages, type PickedImages } from './imagePicker';

export interface PhotoLibrary {
  /** Asks for add-only access if needed, then adds the image to the library. */
  saveImage(file: OutputFile): Promise<'saved' | 'denied'>;
  /** Lets the user choose at most `limit` images. Rejects if the picker itself fails. */
  pickImages(limit: number): Promise<PickedImages>;
  /** Returns the value that `FormData` sends as the file of a picked image. */
  getFormFile(imageUri: string): Promise<Blob>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}

export function createPhotoLibrary(
  appLifecycle: Pick<AppLifecycle, 'runWithSystemDialog'>,
): PhotoLibrary {
  return {
    async saveImage(file) {
      const isWriteOnly = true;
      const { granted } = await appLifecycle.runWithSystemDialog(() =>
        requestPermissionsAsync(isWriteOnly, []),
      );
      if (!granted) return 'denied';
      await Asset.create(writeCacheFile(file));
      return 'saved';
    },
    pickImages: (limit) => appLifecycle.runWithSystemDialog(() => pickImages(limit)),
    // React Native streams such a descriptor from disk, in place of a Blob.
    getFormFile: (uri) =>
      Promise.resolve({ uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob),
    openSettings: () => Linking.openSettings(),
  };
}
