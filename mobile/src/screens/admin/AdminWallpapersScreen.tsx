import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentList } from '../../components/admin/ContentList';
import { WallpaperEditor } from '../../components/admin/WallpaperEditor';
import { WallpaperThumbnail } from '../../components/admin/WallpaperThumbnail';
import { listWallpapersInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';

export function AdminWallpapersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listWallpapersInfiniteOptions(), ...KEYSET_PAGING });
  return (
    <ContentList
      kind="wallpapers"
      query={query}
      Editor={WallpaperEditor}
      describeItem={(wallpaper) => ({
        title: wallpaper.bundledName
          ? t(`shareCard.wallpapers.${wallpaper.bundledName}`)
          : t('admin.wallpapers.uploaded'),
        subtitle: t(`admin.kinds.${wallpaper.kind}`),
        leading: <WallpaperThumbnail width={48} wallpaper={wallpaper} />,
      })}
    />
  );
}
