import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { WallpaperImage } from '../checkIns/WallpaperImage';

const HEIGHT_RATIO = 1.6;

interface WallpaperThumbnailProps extends Pick<ComponentProps<typeof WallpaperImage>, 'wallpaper'> {
  width: number;
}

export function WallpaperThumbnail({ wallpaper, width }: WallpaperThumbnailProps): ReactElement {
  const backgroundColor = usePalette().surfaceVariant;
  return (
    <View
      style={{
        width,
        height: width * HEIGHT_RATIO,
        borderRadius: radius.small,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      <WallpaperImage isThumbnail wallpaper={wallpaper} />
    </View>
  );
}
