/** SVG fragments for the wallpapers. Coordinates are pixels in a `WIDTH` × `HEIGHT` image. */
import type { Point } from '../../mobile/src/components/illustrations/shapes';

export const WIDTH = 1080;
export const HEIGHT = 2160;

/** Maps an x coordinate to the y coordinate of a ridge line. */
export type Profile = (x: number) => number;

/** Returns a Park-Miller generator of values in [0, 1), so that every run draws the same art. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_103_515_245) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function repeatFragment(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Fills `path` with a vertical gradient through `stops`, each a `[y, color, opacity]`. */
export function drawGradient(path: string, stops: [number, string, number?][]): string {
  const id = `gradient${stops.flat().join('_').replace(/\W/g, '')}`;
  const stopElements = stops.map(
    ([y, color, opacity = 1]) =>
      `<stop offset="${y / HEIGHT}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${HEIGHT}">
    ${stopElements.join('')}</linearGradient><path d="${path}" fill="url(#${id})"/>`;
}

/** The top is shaded, since white text is placed there. */
export function drawSky([top, middle, horizon]: readonly [string, string, string]): string {
  const path = `M0 0H${WIDTH}V${HEIGHT}H0Z`;
  return (
    drawGradient(path, [
      [260, top],
      [800, middle],
      [1120, horizon],
    ]) +
    drawGradient(path, [
      [0, '#0B0B26', 0.38],
      [260, '#0B0B26', 0.1],
      [760, '#0B0B26', 0],
    ])
  );
}

export function drawBlurred(fragment: string, deviation: number): string {
  return `<filter id="blur${deviation}" filterUnits="userSpaceOnUse" x="-200" y="-200" width="1480" height="2560">
    <feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#blur${deviation})">${fragment}</g>`;
}

export function drawSun({ x, y }: Point, radius: number, color: string): string {
  const drawDisc = (scale: number, opacity: number): string =>
    `<circle cx="${x}" cy="${y}" r="${radius * scale}" fill="${color}" opacity="${opacity}"/>`;
  return (
    drawBlurred(drawDisc(2.2, 0.3), 70) + drawDisc(2.3, 0.07) + drawDisc(1.6, 0.14) + drawDisc(1, 1)
  );
}

export function drawCrescent({ x, y }: Point, radius: number, color: string): string {
  const glow = `<circle cx="${x}" cy="${y}" r="${radius * 1.8}" fill="${color}" opacity="0.2"/>`;
  const path = `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius * 0.5} ${radius} 0 0 0 0 ${-radius}Z`;
  return `${drawBlurred(glow, 60)}<path transform="translate(${x} ${y}) rotate(35)" d="${path}" fill="${color}"/>`;
}

export function drawStars(seed: number, count: number): string {
  const random = createRandom(seed);
  return repeatFragment(count, () => {
    const brightness = random() ** 3;
    return `<circle cx="${random() * WIDTH}" cy="${random() * 1050}" r="${1 + brightness * 2.4}"
      fill="#FFF" opacity="${0.25 + brightness * 0.6}"/>`;
  });
}

export function drawCloud({ x, y }: Point, width: number, color: string): string {
  const drawBand = (offsetX: number, offsetY: number, scale: number): string =>
    `<rect x="${x + offsetX * width}" y="${y + offsetY}" width="${width * scale}" height="24" rx="12"/>`;
  return `<g fill="${color}" opacity="0.32">
    ${drawBand(0, 0, 1)}${drawBand(0.22, -22, 0.45)}${drawBand(0.5, 22, 0.72)}</g>`;
}

export function drawBirds(seed: number, origin: Point, color: string): string {
  const random = createRandom(seed);
  return repeatFragment(5, (index) => {
    const x = origin.x + index * 52 + random() * 24;
    const y = origin.y - index * 16 + random() * 64;
    return `<path transform="translate(${x} ${y}) rotate(${random() * 30 - 20}) scale(${0.6 + random() * 0.5})"
      d="M-22-6Q-9-13 0 0Q9-15 23-10Q9-8 0 6Q-9-7-22-6Z" fill="${color}"/>`;
  });
}

interface ProfileOptions {
  seed: number;
  y: number;
  amplitude: number;
  /** The amplitude ratio of each octave to the one before: 0.2 is smooth and 0.5 is rocky. */
  roughness: number;
}

export function createProfile({ seed, y, amplitude, roughness }: ProfileOptions): Profile {
  const random = createRandom(seed);
  const phases = Array.from({ length: 6 }, () => random() * 2 * Math.PI);
  return (x) =>
    phases.reduce(
      (sum, phase, octave) =>
        sum + amplitude * roughness ** octave * Math.sin((x / 150) * 2.1 ** octave + phase),
      y,
    );
}

export function createRidgePath(profile: Profile): string {
  const points = repeatFragment(WIDTH / 4 + 1, (index) => `L${index * 4} ${profile(index * 4)}`);
  return `M0 ${HEIGHT}${points}V${HEIGHT}Z`;
}

/** Draws a ridge that fades from `color` at its crest into `mistColor` lower down. */
export function drawRidge(profile: Profile, color: string, mistColor = color): string {
  const y = Math.round(profile(WIDTH / 2));
  return drawGradient(createRidgePath(profile), [
    [y - 30, color],
    [y + 420, mistColor],
  ]);
}

function drawPine({ x, y }: Point, height: number): string {
  const tierCount = 6;
  return repeatFragment(tierCount, (tier) => {
    const top = y - height + (tier * height) / (tierCount + 1.4);
    const halfWidth = (height * (tier + 1.5)) / 34;
    const depth = height * 0.3;
    return `<path d="M${x} ${top}q${halfWidth * 0.3} ${depth * 0.65} ${halfWidth} ${depth}
      h${-2 * halfWidth}q${halfWidth * 0.7} ${-depth * 0.35} ${halfWidth} ${-depth}Z"/>`;
  });
}

/** Draws pines along `profile`, tallest at the edges so that the middle stays clear for text. */
export function drawPines(profile: Profile, maxHeight: number, color: string): string {
  const random = createRandom(maxHeight);
  const spacing = maxHeight / 5;
  const pines = repeatFragment(Math.ceil(WIDTH / spacing) + 1, (index) => {
    const x = (index + random() - 0.5) * spacing;
    const height = maxHeight * Math.abs((2 * x) / WIDTH - 1) * (0.55 + 0.45 * random());
    return height < maxHeight / 4 ? '' : drawPine({ x, y: profile(x) + height / 10 }, height);
  });
  return `<g fill="${color}">${pines}</g>`;
}

/** Draws the glints of a light at `origin.x` on water that begins at `origin.y`. */
export function drawReflection(origin: Point, length: number, color: string): string {
  const random = createRandom(length);
  const glintCount = Math.round(length / 17);
  return repeatFragment(glintCount, (index) => {
    const progress = index / glintCount;
    const width = (50 + random() * 150) * (1 - progress * 0.4);
    const x = origin.x - width / 2 + (random() - 0.5) * (40 + 130 * progress);
    return `<rect x="${x}" y="${origin.y + 8 + progress * length}" width="${width}" height="5" rx="2.5"
      fill="${color}" opacity="${0.7 * (1 - progress) ** 1.6}"/>`;
  });
}

export function drawWater(y: number, nearColor: string, farColor: string): string {
  return drawGradient(`M0 ${y}H${WIDTH}V${HEIGHT}H0Z`, [
    [y, farColor],
    [y + 480, nearColor],
  ]);
}
