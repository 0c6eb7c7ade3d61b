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
        <LinearGradient colors={[transparent, scrim]} locations={[0, 0.35]} style={styles.footer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In points, since the quote and the button take the same height on every phone.
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 430 },
});
