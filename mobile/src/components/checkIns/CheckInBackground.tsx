import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckInKind } from '../../domain/checkIns/windows';
import type { WallpaperResponse } from '../../services/api/generated';
import { overlayColors } from '../../styles/palette';
import { WallpaperImage } from './WallpaperImage';

interface CheckInBackgroundProps {
  kind: CheckInKind;
  wallpaper: WallpaperResponse | null;
}

const { scrim, transparent } = overlayColors;

/** Bundled wallpapers are dark behind the clock. An upload may be white, so it is dimmed whole. */
export function CheckInBackground({ kind, wallpaper }: CheckInBackgroundProps): ReactElement {
  return (
    <>
      <WallpaperImage wallpaper={wallpaper ?? { kind }} />
      {wallpaper?.imageUrl ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
      ) : (
        <LinearGradient
          colors={[transparent, scrim]}
          locations={[0.4, 0.75]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
