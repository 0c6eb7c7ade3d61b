import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { MAX_IMAGE_COUNT, type DraftImage } from '../../domain/posts/postDraft';
import { uploadImage } from '../../services/api/uploadImage';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../store/toastStore';
import type { UpdateDraft } from './usePostDraft';

export interface DraftImageState extends DraftImage {
  /** From 0 to 1 while the image waits or uploads. */
  progress: number;
  /** Why the upload failed. */
  error?: unknown;
}

export interface DraftImages {
  images: DraftImageState[];
  isPicking: boolean;
  pickImages: () => void;
  retryUpload: (key: string) => void;
  removeImage: (key: string) => void;
}

/** Picks a draft's images, and uploads them one at a time. That includes a restored draft's. */
export function useDraftImages(images: DraftImage[], updateDraft: UpdateDraft): DraftImages {
  const { photoLibrary } = useServices();
  const [errors, setErrors] = useState<Record<string, unknown>>({});
  const [progress, setProgress] = useState({ key: '', fraction: 0 });
  const nextImage = images.find(({ key, upload }) => !upload && !errors[key]);

  useEffect(() => {
    if (!nextImage?.localUri) return;
    const { key, localUri } = nextImage;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => setProgress({ key, fraction });
    photoLibrary
      .getFormFile(localUri)
      .then((file) => uploadImage(file, { signal, onProgress }))
      .then(({ id, thumbnailUrl }) =>
        updateDraft((draft) => ({
          images: draft.images.map((image) =>
            image.key === key ? { ...image, upload: { id, thumbnailUrl } } : image,
          ),
        })),
      )
      .catch((error: unknown) => {
        if (!signal.aborted) setErrors((current) => ({ ...current, [key]: error }));
      });
    return () => controller.abort();
  }, [nextImage, photoLibrary, updateDraft]);

  const picker = useMutation({
    mutationFn: () => photoLibrary.pickImages(MAX_IMAGE_COUNT - images.length),
    onSuccess(picked) {
      const added = picked.images.map(({ uri }) => ({
        key: randomUUID(),
        localUri: uri,
        upload: null,
      }));
      updateDraft((draft) => ({ images: [...draft.images, ...added].slice(0, MAX_IMAGE_COUNT) }));
      if (picked.unreadableCount > 0) {
        showToast(t('posts.images.unreadable', { count: picked.unreadableCount }));
      }
    },
    onError: showErrorToast,
  });

  return {
    images: images.map((image) => ({
      ...image,
      progress: image.key === progress.key ? progress.fraction : 0,
      error: errors[image.key],
    })),
    isPicking: picker.isPending,
    pickImages() {
      if (images.length < MAX_IMAGE_COUNT) picker.mutate();
      else showToast(t('posts.images.limit', { max: MAX_IMAGE_COUNT }));
    },
    retryUpload: (key) => setErrors((current) => ({ ...current, [key]: undefined })),
    removeImage: (key) =>
      updateDraft((draft) => ({ images: draft.images.filter((image) => image.key !== key) })),
  };
}
