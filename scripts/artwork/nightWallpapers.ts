import { landscapePalettes } from '../../mobile/src/styles/illustrationPalette';
import {
  createProfile,
  createRandom,
  drawBlurred,
  drawCloud,
  drawCrescent,
  drawGradient,
  drawPines,
  drawReflection,
  drawRidge,
  drawSky,
  drawStars,
  drawSun,
  drawWater,
  repeatFragment,
  WIDTH,
  type Profile,
} from './scenery';

const LAMP_COLOR = '#FFD98A';

export function drawNight(): string {
  const { sky, ridges, sun } = landscapePalettes.night;
  const hill = createProfile({ seed: 12, y: 1290, amplitude: 36, roughness: 0.25 });
  const near = createProfile({ seed: 7, y: 1720, amplitude: 46, roughness: 0.22 });
  return [
    drawSky(sky),
    drawStars(1, 260),
    drawSun({ x: 760, y: 880 }, 92, sun),
    '<g fill="#D9D5F7"><circle cx="728" cy="858" r="17"/><circle cx="790" cy="912" r="22"/><circle cx="786" cy="838" r="9"/></g>',
    drawCloud({ x: 520, y: 960 }, 240, '#A79DF0'),
    drawRidge(
      createProfile({ seed: 9, y: 1100, amplitude: 58, roughness: 0.46 }),
      ridges[0],
      sky[2],
    ),
    drawPines(hill, 120, ridges[1]),
    drawRidge(hill, ridges[1], ridges[0]),
    `<g transform="translate(400 ${hill(400) + 14})">
      ${drawBlurred(`<circle cy="-26" r="38" fill="${LAMP_COLOR}" opacity="0.5"/>`, 24)}
      <path d="M-46 0V-44H-58L0-88L22-71V-86H34V-62L58-44H46V0Z" fill="${ridges[2]}"/>
      <path d="M-28-40h20v20h-20ZM8-40h20v20H8Z" fill="${LAMP_COLOR}"/></g>`,
    drawRidge(
      createProfile({ seed: 15, y: 1470, amplitude: 44, roughness: 0.28 }),
      ridges[2],
      ridges[1],
    ),
    drawPines(near, 360, ridges[3]),
    drawRidge(near, ridges[3]),
  ].join('');
}

export function drawAurora(): string {
  const random = createRandom(4);
  const drawCurtain = (lowerEdge: Profile, color: string): string =>
    repeatFragment(WIDTH / 8 + 1, (index) => {
      const y = Math.round(lowerEdge(index * 8));
      const top = Math.round(y - 230 - random() * 170);
      return drawGradient(`M${index * 8} ${top}h8V${y}h-8Z`, [
        [top, '#7C5CFF', 0],
        [y - 110, color, 0.3],
        [y - 16, color, 0.85],
        [y, color, 0.1],
      ]);
    });
  const far = createProfile({ seed: 23, y: 1170, amplitude: 70, roughness: 0.52 });
  const near = createProfile({ seed: 2, y: 1700, amplitude: 40, roughness: 0.22 });
  return [
    drawSky(['#050F24', '#0A3047', '#146663']),
    drawStars(2, 240),
    drawBlurred(
      drawCurtain((x) => 850 - x * 0.12 + 60 * Math.sin(x / 130 + 2), '#3FC7E0'),
      14,
    ),
    drawBlurred(
      drawCurtain((x) => 1040 - x * 0.16 + 64 * Math.sin(x / 170), '#5CF2B4'),
      7,
    ),
    drawRidge(far, '#A5DDD9', '#12415A'),
    drawRidge(
      (x) => far(x + 14) + 46 + 14 * Math.sin(x / 13) * Math.sin(x / 41),
      '#1F5870',
      '#0F354B',
    ),
    drawRidge(
      createProfile({ seed: 10, y: 1420, amplitude: 40, roughness: 0.32 }),
      '#0B2639',
      '#0F354B',
    ),
    drawPines(near, 400, '#05121F'),
    drawRidge(near, '#05121F'),
  ].join('');
}

export function drawLighthouse(): string {
  const waterY = 1180;
  const drawWave = (y: number, color: string): string =>
    drawRidge((x) => y + 13 * Math.sin(x / 58 + y) + 20 * Math.sin(x / 190 + y), color);
  return [
    drawSky(['#0C1B45', '#2F4C94', '#F0A08C']),
    drawStars(3, 130),
    drawCrescent({ x: 250, y: 770 }, 62, '#FFF4DC'),
    drawCloud({ x: 60, y: 1060 }, 320, '#FFD2BC'),
    drawWater(waterY, '#132657', '#6A6BA6'),
    drawReflection({ x: 280, y: waterY }, 220, '#FFD9C2'),
    `<linearGradient id="beam"><stop stop-color="${LAMP_COLOR}" stop-opacity="0"/>
      <stop offset="1" stop-color="${LAMP_COLOR}" stop-opacity="0.75"/></linearGradient>`,
    drawBlurred('<path d="M820 868L60 830V1010L820 884Z" fill="url(#beam)"/>', 5),
    drawBlurred(`<circle cx="820" cy="876" r="54" fill="${LAMP_COLOR}"/>`, 30),
    `<g transform="translate(820 1150)">
      <path d="M-42 0L-26-246H26L42 0Z" fill="#F3E8EC"/>
      <path d="M-38.7-50L-35.5-100H35.5L38.7-50ZM-32.2-150L-29-200H29L32.2-150Z" fill="#C8506A"/>
      <path d="M10 0L7-246H26L42 0Z" fill="#101C48" opacity="0.25"/>
      <path d="M-20-296h40v42h-40Z" fill="#FFF3C9"/>
      <path d="M-38-256h76v12h-76ZM-30-294L0-324L30-294ZM-2-296h4v42h-4Z" fill="#101C48"/></g>`,
    '<path d="M540 1330L610 1270L650 1262L700 1180L760 1144L900 1136L980 1160L1080 1140V1460H500Z" fill="#101C48"/>',
    drawWave(1360, '#223873'),
    drawWave(1520, '#172A5F'),
    drawWave(1700, '#101F4C'),
    drawWave(1900, '#0A1538'),
  ].join('');
}

export function drawCity(): string {
  const waterY = 1290;
  const random = createRandom(14);
  const drawSkyline = (maxHeight: number, color: string, litRatio: number): string =>
    repeatFragment(16, (index) => {
      const columnCount = 3 + Math.floor(random() * 3);
      const height = maxHeight * (0.35 + 0.65 * random());
      const x = index * 72 - 30 + random() * 20;
      const y = waterY - height;
      const windows = repeatFragment(columnCount * Math.floor(height / 24 - 1), (windowIndex) => {
        const windowX = x + 9 + (windowIndex % columnCount) * 15;
        const windowY = y + 16 + Math.floor(windowIndex / columnCount) * 24;
        return random() < litRatio ? `M${windowX} ${windowY}h7v11h-7Z` : '';
      });
      const spire = random() > 0.7 ? `M${x + 22} ${y}l3-48l3 48Z` : '';
      return `<path d="M${x} ${y}h${columnCount * 15 + 10}V${waterY}H${x}Z${spire}" fill="${color}"/>
        <path d="${windows}" fill="${LAMP_COLOR}" opacity="0.85"/>`;
    });
  const skyline =
    drawSkyline(400, '#9A4F8A', 0) +
    drawSkyline(310, '#5C2F72', 0.12) +
    drawSkyline(190, '#2A1A4C', 0.3);
  return [
    drawSky(['#1C1445', '#7A3585', '#F58B7C']),
    drawStars(4, 90),
    drawCrescent({ x: 800, y: 730 }, 66, '#FFF0DC'),
    drawCloud({ x: 110, y: 800 }, 280, '#F7A9B4'),
    skyline,
    drawWater(waterY, '#150F33', '#4A2866'),
    drawBlurred(
      `<g transform="translate(0 ${waterY * 1.8}) scale(1 -0.8)" opacity="0.22">${skyline}</g>`,
      5,
    ),
    repeatFragment(
      70,
      () => `<rect x="${random() * WIDTH}" y="${waterY + 10 + random() ** 2 * 170}" width="${14 + random() * 50}"
        height="3" rx="1.5" fill="${LAMP_COLOR}" opacity="${random() * 0.35}"/>`,
    ),
  ].join('');
}
