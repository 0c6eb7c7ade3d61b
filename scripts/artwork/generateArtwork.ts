/** Writes the wallpapers and app icons to mobile/assets. Run it with `npm run generate:artwork`. */
import path from 'node:path';

import sharp from 'sharp';

import { ICON_SIZE, ICONS } from './icons';
import { drawBlossom, drawDawn, drawDune, drawLake } from './morningWallpapers';
import { drawAurora, drawCity, drawLighthouse, drawNight } from './nightWallpapers';
import { HEIGHT, WIDTH } from './scenery';

const ASSET_DIRECTORY = path.join(__dirname, '../../mobile/assets');

const WALLPAPERS = {
  dawn: drawDawn,
  lake: drawLake,
  dune: drawDune,
  blossom: drawBlossom,
  night: drawNight,
  aurora: drawAurora,
  lighthouse: drawLighthouse,
  city: drawCity,
};

function rasterizeSvg(content: string, width: number, height: number): sharp.Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function generateArtwork(): Promise<void> {
  for (const [name, drawWallpaper] of Object.entries(WALLPAPERS)) {
    await rasterizeSvg(drawWallpaper(), WIDTH, HEIGHT)
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4', mozjpeg: true })
      .toFile(path.join(ASSET_DIRECTORY, 'wallpapers', `${name}.jpg`));
  }
  for (const { name, size, content, isOpaque } of ICONS) {
    const image = rasterizeSvg(content, ICON_SIZE, ICON_SIZE).resize(size);
    // The App Store rejects an icon that has an alpha channel.
    if (isOpaque) image.removeAlpha();
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSET_DIRECTORY, 'images', `${name}.png`));
  }
}

void generateArtwork();
