import {
  FilterMode,
  MipmapMode,
  rect,
  Skia,
  TileMode,
  vec,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { cardColors, wallpaperScrimColors } from '../../../styles/illustrationPalette';
import type { WallpaperName } from '../../illustrations/wallpapers';
import { BODY_TOP, CARD_HEIGHT, CARD_WIDTH } from './cardLayout';

interface Scrim {
  color: string;
  /** Pairs of a y coordinate and the opacity there. */
  stops: [number, number][];
}

/** Keeps white text at a contrast of 4.5:1 even over a pure white photo. */
export const PHOTO_SCRIM: Scrim = {
  color: cardColors.scrim,
  stops: [
    [0, 0.64],
    [330, 0.6],
    [560, 0.08],
    [760, 0.08],
    [BODY_TOP, 0.6],
    [CARD_HEIGHT, 0.72],
  ],
};

/** A wallpaper is already dark where the text is, so a lighter scrim in its own hue suffices. */
export function getWallpaperScrim(wallpaper: WallpaperName): Scrim {
  return {
    color: wallpaperScrimColors[wallpaper],
    stops: [
      [0, 0.46],
      [280, 0.36],
      [580, 0],
      [850, 0],
      [BODY_TOP + 20, 0.56],
      [CARD_HEIGHT, 0.3],
    ],
  };
}

/** Covers the card with the middle of `image`, and darkens the bands that hold text. */
export function drawBackground(canvas: SkCanvas, image: SkImage, scrim: Scrim): void {
  const scale = Math.min(image.width() / CARD_WIDTH, image.height() / CARD_HEIGHT);
  const [width, height] = [CARD_WIDTH * scale, CARD_HEIGHT * scale];
  const source = rect((image.width() - width) / 2, (image.height() - height) / 2, width, height);
  const card = rect(0, 0, CARD_WIDTH, CARD_HEIGHT);
  canvas.drawImageRectOptions(image, source, card, FilterMode.Linear, MipmapMode.None);

  const colors = scrim.stops.map(([, opacity]) =>
    Float32Array.of(...Skia.Color(scrim.color).slice(0, 3), opacity),
  );
  const positions = scrim.stops.map(([y]) => y / CARD_HEIGHT);
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      vec(0, 0),
      vec(0, CARD_HEIGHT),
      colors,
      positions,
      TileMode.Clamp,
    ),
  );
  canvas.drawRect(card, paint);
}
