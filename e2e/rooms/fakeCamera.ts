import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const WIDTH = 1280;
const HEIGHT = 720;
const FRAME_RATE = 8;

/** A part of the 1280×720 picture. */
export type Region = readonly [left: number, top: number, width: number, height: number];

export const FRECKLED_CHEEK = [548, 392, 48, 36] as const;
export const EYE = [578, 340, 32, 32] as const;
export const WALL = [200, 200, 48, 36] as const;

function drawFreckles(left: number, top: number): string {
  return Array.from({ length: 24 }, (_, index) => {
    const row = Math.floor(index / 6);
    const x = left + (index % 6) * 10 + (row % 2) * 4;
    return `<circle cx="${x}" cy="${top + row * 11}" r="2.6" fill="#D3A078"/>`;
  }).join('');
}

const PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <rect width="100%" height="100%" fill="#A9BDBC"/>
  <rect x="800" y="70" width="240" height="250" rx="12" fill="#D3E0DF"/>
  <ellipse cx="640" cy="740" rx="270" ry="230" fill="#4F5D8F"/>
  <rect x="598" y="450" width="84" height="100" rx="40" fill="#DDAE88"/>
  <ellipse cx="640" cy="305" rx="150" ry="160" fill="#2A2233"/>
  <ellipse cx="640" cy="350" rx="126" ry="146" fill="#E9BE98"/>
  <path d="M505 325Q520 170 650 175T778 325Q720 290 690 245Q620 310 505 325" fill="#2A2233"/>
  <circle cx="594" cy="356" r="9" fill="#2A2233"/><circle cx="686" cy="356" r="9" fill="#2A2233"/>
  <path d="M614 436Q640 456 666 436" fill="none" stroke="#9A4F4A" stroke-width="7" stroke-linecap="round"/>
  ${drawFreckles(545, 392)}${drawFreckles(682, 392)}
</svg>`;

/** Converts RGB pixels to one plane of BT.601 video: `offset + weights · pixel`. */
function toPlane(pixels: Buffer, offset: number, weights: number[]): Uint8Array {
  return Uint8Array.from({ length: pixels.length / 3 }, (_, index) =>
    weights.reduce((sum, weight, channel) => sum + weight * pixels[index * 3 + channel]!, offset),
  );
}

/** Writes a drawn portrait as a one-frame Y4M video, which Chromium's fake camera loops. */
export async function writeFakeCameraVideo(path: string): Promise<void> {
  const image = sharp(Buffer.from(PORTRAIT)).removeAlpha().raw();
  const fullSize = await image.clone().toBuffer();
  const halfSize = await image.resize(WIDTH / 2).toBuffer();
  await writeFile(path, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAME_RATE}:1 Ip A1:1 C420jpeg\nFRAME\n`,
    toPlane(fullSize, 16, [0.257, 0.504, 0.098]),
    toPlane(halfSize, 128, [-0.148, -0.291, 0.439]),
    toPlane(halfSize, 128, [0.439, -0.368, -0.071]),
  ]);
}
