import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CheckInKind } from '../../domain/checkIns/windows';
import { resolveApiUrl } from '../../services/api/client';
import type { WallpaperResponse } from '../../services/api/generated';
import { durations } from '../../styles/tokens';
import { WALLPAPERS, type WallpaperName } from '../illustrations/wallpapers';

export const DEFAULT_WALLPAPERS: Record<CheckInKind, WallpaperName> = {
  wake: 'dawn',
  sleep: 'night',
};

interface WallpaperImageProps {
  wallpaper: Pick<WallpaperResponse, 'kind'> & Partial<WallpaperResponse>;
  isThumbnail?: boolean;
}

/** Fills its parent with an uploaded or bundled wallpaper, or else the default of its kind. */
export function WallpaperImage({ wallpaper, isThumbnail }: WallpaperImageProps): ReactElement {
  const path = isThumbnail ? wallpaper.thumbnailUrl : wallpaper.imageUrl;
  const bundledImage = WALLPAPERS[wallpaper.bundledName ?? DEFAULT_WALLPAPERS[wallpaper.kind]];
  return (
    <Image
      aria-hidden
      alt=""
      source={path ? { uri: resolveApiUrl(path) } : bundledImage}
      contentFit="cover"
      transition={durations.medium}
      style={StyleSheet.absoluteFill}
    />
  );
}
