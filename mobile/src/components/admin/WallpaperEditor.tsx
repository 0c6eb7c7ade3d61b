import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useWallpaperUpload } from '../../hooks/admin/useWallpaperUpload';
import { getErrorMessage } from '../../services/api/errors';
import {
  createWallpaper,
  updateWallpaper,
  type WallpaperResponse,
} from '../../services/api/generated';
import { WALLPAPER_NAMES } from '../illustrations/wallpapers';
import { Button, Chip, ChipGroup, Column, FieldError, FieldLabel, Row, Text } from '../ui';
import { ContentEditorSheet } from './ContentEditorSheet';
import type { ContentEditorProps } from './ContentList';
import { wallpaperSchema } from './contentSchemas';
import { CheckInKindField } from './FormFields';
import { WallpaperThumbnail } from './WallpaperThumbnail';

type WallpaperValues = z.infer<typeof wallpaperSchema>;

const NEW_WALLPAPER: WallpaperValues = {
  kind: 'wake',
  image: { bundledName: 'dawn' },
  isActive: true,
};

export function WallpaperEditor({
  item,
  onClose,
}: ContentEditorProps<WallpaperResponse>): ReactElement {
  const form = useForm<WallpaperValues>({
    resolver: zodResolver(wallpaperSchema),
    defaultValues: item ? { kind: item.kind, image: item, isActive: item.isActive } : NEW_WALLPAPER,
  });

  function saveWallpaper({ kind, image, isActive }: WallpaperValues): Promise<unknown> {
    const body = { kind, isActive, bundledName: image.bundledName, uploadId: image.uploadId };
    return item
      ? updateWallpaper({ path: { wallpaper_id: item.id }, body })
      : createWallpaper({ body });
  }

  return (
    <ContentEditorSheet
      kind="wallpapers"
      isNew={!item}
      form={form}
      saveValues={saveWallpaper}
      onClose={onClose}
    >
      <ImageField control={form.control} />
      <CheckInKindField control={form.control} name="kind" />
    </ContentEditorSheet>
  );
}

function ImageField({ control }: { control: Control<WallpaperValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'image' });
  const upload = useWallpaperUpload();

  function uploadPhoto(): void {
    upload.mutate(undefined, {
      onSuccess: (result) => {
        if (typeof result === 'object')
          field.onChange({ uploadId: result.id, thumbnailUrl: result.thumbnailUrl });
      },
    });
  }

  return (
    <>
      <Row gap="lg">
        <WallpaperThumbnail width={96} wallpaper={{ kind: 'wake', ...field.value }} />
        <Column fill gap="xs" align="flex-start">
          <Text variant="caption" color="textSecondary">
            {t('admin.wallpapers.photoHint')}
          </Text>
          <Button
            variant="tonal"
            size="small"
            icon="image-outline"
            label={t('admin.wallpapers.upload')}
            isLoading={upload.isPending}
            onPress={uploadPhoto}
          />
          {upload.isError && <FieldError message={getErrorMessage(upload.error)} />}
          {upload.data === 'unreadable' && (
            <FieldError message={t('admin.wallpapers.unreadable')} />
          )}
        </Column>
      </Row>
      <Column role="radiogroup" aria-label={t('admin.wallpapers.builtIn')}>
        <FieldLabel label={t('admin.wallpapers.builtIn')} />
        <ChipGroup>
          {WALLPAPER_NAMES.map((bundledName) => (
            <Chip
              key={bundledName}
              label={t(`shareCard.wallpapers.${bundledName}`)}
              isSelected={bundledName === field.value.bundledName}
              onPress={() => field.onChange({ bundledName })}
            />
          ))}
        </ChipGroup>
      </Column>
    </>
  );
}
