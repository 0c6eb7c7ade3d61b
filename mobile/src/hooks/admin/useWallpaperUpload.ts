import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ImageResponse } from '../../services/api/generated';
import { uploadImage } from '../../services/api/uploadImage';
import { useServices } from '../../services/ServicesContext';

/** Picks and uploads one photo. The result is `cancelled` or `unreadable` if there is none. */
export function useWallpaperUpload(): UseMutationResult<
  ImageResponse | 'cancelled' | 'unreadable',
  unknown,
  void
> {
  const { photoLibrary } = useServices();
  return useMutation({
    async mutationFn() {
      const {
        images: [image],
        unreadableCount,
      } = await photoLibrary.pickImages(1);
      if (!image) return unreadableCount > 0 ? 'unreadable' : 'cancelled';
      return uploadImage(await photoLibrary.getFormFile(image.uri));
    },
  });
}
