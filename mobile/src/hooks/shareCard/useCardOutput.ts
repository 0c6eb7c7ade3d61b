import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { loadCardRenderer } from '../../components/shareCard/drawing/loadCardRenderer';
import type { Card, CardRenderer } from '../../components/shareCard/drawing/renderCard';
import type { OutputFile } from '../../services/device/cacheFile';
import { playHaptic } from '../../services/device/haptics';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';

interface CardOutput {
  /** The rendered card as a data URI. */
  previewQuery: UseQueryResult<string>;
  saveMutation: UseMutationResult<'saved' | 'denied', Error, void>;
  shareMutation: UseMutationResult<void, Error, void>;
}

/** Renders `card` for the screen, the photo library and the share sheet. It works offline. */
export function useCardOutput(card: Card, fileName: string): CardOutput {
  const { t } = useTranslation();
  const { fallbackFonts, photoLibrary, shareSheet } = useServices();
  const queryClient = useQueryClient();

  const getRenderer = (): Promise<CardRenderer> =>
    queryClient.fetchQuery({
      staleTime: Infinity,
      queryKey: ['cardRenderer'],
      queryFn: () => loadCardRenderer(fallbackFonts),
    });

  const createFile = async (): Promise<OutputFile> => ({
    fileName,
    mimeType: 'image/png',
    content: await (await getRenderer()).renderPng(card),
  });

  const previewQuery = useQuery({
    staleTime: Infinity,
    queryKey: ['cardPreview', card],
    queryFn: async () => (await getRenderer()).renderPreview(card),
    placeholderData: keepPreviousData,
  });
  const saveMutation = useMutation({
    mutationFn: async () => photoLibrary.saveImage(await createFile()),
    onSuccess: (outcome) => {
      if (outcome !== 'saved') return;
      playHaptic('success');
      showToast(t('shareCard.saved'));
    },
    onError: () => showToast(t('shareCard.saveError')),
  });
  const shareMutation = useMutation({
    mutationFn: async () => shareSheet.shareFile(await createFile()),
    onError: () => showToast(t('shareCard.shareError')),
  });
  return { previewQuery, saveMutation, shareMutation };
}
