import { landscapePalettes } from '../../mobile/src/styles/illustrationPalette';
import {
  createProfile,
  createRandom,
  drawBirds,
  drawCloud,
  drawGradient,
  drawPines,
  drawReflection,
  drawRidge,
  drawSky,
  drawSun,
  drawWater,
  repeatFragment,
} from './scenery';

export function drawDawn(): string {
  const { sky, ridges, sun } = landscapePalettes.dawn;
  const middle = createProfile({ seed: 8, y: 1400, amplitude: 44, roughness: 0.3 });
  const near = createProfile({ seed: 5, y: 1690, amplitude: 50, roughness: 0.22 });
  return [
    drawSky(sky),
    drawSun({ x: 740, y: 965 }, 112, sun),
    drawCloud({ x: 40, y: 900 }, 300, sun),
    drawCloud({ x: 810, y: 800 }, 240, sun),
    drawBirds(3, { x: 250, y: 770 }, ridges[1]),
    drawRidge(
      createProfile({ seed: 2, y: 1070, amplitude: 46, roughness: 0.45 }),
      '#DC9FBC',
      sky[2],
    ),
    drawRidge(
      createProfile({ seed: 13, y: 1160, amplitude: 56, roughness: 0.42 }),
      ridges[0],
      sky[1],
    ),
    drawRidge(
      createProfile({ seed: 4, y: 1270, amplitude: 48, roughness: 0.38 }),
      ridges[1],
      ridges[0],
    ),
    drawPines(middle, 130, ridges[2]),
    drawRidge(middle, ridges[2], '#55498F'),
    drawPines(near, 340, ridges[3]),
    drawRidge(near, ridges[3]),
  ].join('');
}

export function drawLake(): string {
  const { sky, ridges, sun } = landscapePalettes.lake;
  const waterY = 1190;
  const drawPeak = (x: number, width: number, height: number, color: string): string =>
    drawGradient(
      `M${x - width} ${waterY}c${width * 0.6} ${-height * 0.15} ${width * 0.55} ${-height} ${width} ${-height}` +
        `s${width * 0.45} ${height * 0.85} ${width} ${height}Z`,
      [
        [waterY - height, color],
        [waterY + height * 1.2, sky[2]],
      ],
    );
  const peaks = [
    drawPeak(470, 170, 190, '#8FD3C5'),
    drawPeak(900, 170, 270, '#8FD3C5'),
    drawPeak(290, 180, 300, ridges[0]),
    drawPeak(800, 130, 110, ridges[0]),
    drawPeak(90, 210, 400, ridges[1]),
    drawPeak(1050, 200, 330, ridges[1]),
    drawPeak(250, 150, 130, ridges[2]),
  ].join('');
  const shore = createProfile({ seed: 21, y: 1790, amplitude: 36, roughness: 0.25 });
  return [
    drawSky(sky),
    drawSun({ x: 690, y: 930 }, 96, sun),
    drawCloud({ x: 330, y: 800 }, 220, sun),
    drawBirds(7, { x: 730, y: 720 }, ridges[2]),
    peaks,
    drawWater(waterY, '#11525C', '#7FCDC1'),
    `<g transform="translate(0 ${waterY * 1.7}) scale(1 -0.7)" opacity="0.2">${peaks}</g>`,
    drawReflection({ x: 690, y: waterY }, 230, sun),
    `<g transform="translate(470 1262)" fill="${ridges[3]}">
      <path d="M-70-14Q0 4 76-18Q56 12 0 12Q-52 12-70-14ZM-30-4Q-26-34 4-34Q26-34 28-4Z"/>
      <path d="M42-8L45-44H53L57-10ZM34-44L49-57L64-44ZM58-40L60-41L98 16L96 17Z"/></g>`,
    drawPines(shore, 380, ridges[3]),
    drawRidge(shore, ridges[3]),
  ].join('');
}

export function drawDune(): string {
  const { sky, ridges, sun } = landscapePalettes.dune;
  /** A sharp crest at `(x, y)`, with the slip face on its left in shade. */
  const drawCrest = (x: number, y: number, color: string, shadeColor: string): string => {
    const leftSlope = `M${x - 1000} ${y + 260}C${x - 420} ${y + 240} ${x - 240} ${y + 50} ${x} ${y}`;
    return (
      `<path d="${leftSlope}C${x + 220} ${y + 20} ${x + 420} ${y + 210} ${x + 1000} ${y + 240}V2160H${x - 1000}Z" fill="${color}"/>` +
      drawGradient(`${leftSlope}c-90 70 130 120 40 210s-330 170-420 400H${x - 1000}Z`, [
        [y, shadeColor],
        [y + 560, shadeColor, 0],
      ])
    );
  };
  return [
    drawSky(['#B8492F', sky[1], sky[2]]),
    drawSun({ x: 700, y: 940 }, 135, sun),
    drawCloud({ x: 90, y: 830 }, 280, sun),
    drawBirds(11, { x: 720, y: 690 }, ridges[2]),
    drawCrest(930, 1010, '#F6B97E', '#E8A068'),
    drawCrest(210, 1030, ridges[0], '#D17747'),
    drawCrest(800, 1190, ridges[1], '#A9512F'),
    drawCrest(260, 1390, ridges[2], '#733126'),
    drawCrest(860, 1620, ridges[3], '#401A17'),
  ].join('');
}

export function drawBlossom(): string {
  const random = createRandom(9);
  const drawFlower = (x: number, y: number): string => {
    const color = random() > 0.45 ? '#FFF0F4' : '#FFC2D6';
    const petals = repeatFragment(
      5,
      (index) =>
        `<ellipse transform="rotate(${index * 72})" cy="-11" rx="8" ry="11" fill="${color}"/>`,
    );
    return `<g transform="translate(${x} ${y}) rotate(${random() * 72}) scale(${0.55 + random() * 0.55})">
      ${petals}<circle r="4" fill="#E0608E"/></g>`;
  };
  const flowers: string[] = [];
  const drawBranch = (x: number, y: number, angle: number, depth: number): string => {
    const length = 34 + depth * 22;
    const endX = x + Math.cos(angle) * length;
    const endY = y + Math.sin(angle) * length;
    if (depth < 4) flowers.push(drawFlower(endX + random() * 16, endY + random() * 16));
    const segment = `<path d="M${x} ${y}L${endX} ${endY}" stroke-width="${2 + depth * 3}"/>`;
    if (depth === 0) return segment;
    const side = depth % 2 === 0 ? 1 : -1;
    return (
      segment +
      drawBranch(endX, endY, angle + side * 0.25 * random(), depth - 1) +
      drawBranch(endX, endY, angle - side * (0.5 + 0.4 * random()), Math.max(0, depth - 2))
    );
  };
  const branches = drawBranch(1130, 700, 2.9, 5);
  const mountain =
    'M-200 1330C130 1270 270 1060 350 930Q400 916 450 930C540 1070 700 1270 1040 1330Z';
  return [
    drawSky(['#3F5FB0', '#C9B6E4', '#FFE1E0']),
    drawSun({ x: 215, y: 1000 }, 84, '#FFF8EE'),
    drawGradient(mountain, [
      [930, '#7C7BC0'],
      [1330, '#D9B4D6'],
    ]),
    '<path d="M291 1022Q322 976 350 930Q400 916 450 930Q480 977 514 1022L474 1004L462 1046L426 1008L398 1058L372 1006L336 1040L330 1002Z" fill="#FFF6FA"/>',
    drawCloud({ x: 470, y: 1120 }, 280, '#FFFFFF'),
    drawRidge(
      createProfile({ seed: 6, y: 1270, amplitude: 34, roughness: 0.35 }),
      '#A570AC',
      '#D79AC0',
    ),
    drawRidge(
      createProfile({ seed: 17, y: 1410, amplitude: 44, roughness: 0.3 }),
      '#6B4488',
      '#8A5599',
    ),
    drawRidge(createProfile({ seed: 3, y: 1680, amplitude: 50, roughness: 0.22 }), '#38265A'),
    `<g stroke="#4A2C55" stroke-linecap="round">${branches}</g>`,
    ...flowers,
    repeatFragment(
      22,
      () => `<ellipse transform="translate(${520 + random() * 560} ${900 + random() * 420}) rotate(${random() * 180})"
        rx="9" ry="4.5" fill="#FFE3EC" opacity="${0.4 + random() * 0.5}"/>`,
    ),
  ].join('');
}
