/** The app's mark, a seedling that grows from an open book, in a 1024 × 1024 box. */
import { createLeafPath } from '../../mobile/src/components/illustrations/shapes';
import { treeColors } from '../../mobile/src/styles/illustrationPalette';

export const ICON_SIZE = 1024;

const LEFT_PAGE =
  'M496 640C420 574 316 560 224 580Q204 585 204 606V728Q204 752 228 748C320 732 420 746 496 806Z';
const RIGHT_PAGE =
  'M528 640C604 574 708 560 800 580Q820 585 820 606V728Q820 752 796 748C704 732 604 746 528 806Z';
const STEM = 'M512 596C506 530 508 474 532 418';
const LEFT_LEAF = createLeafPath({ x: 512, y: 490 }, { x: 290, y: 336 });
const RIGHT_LEAF = createLeafPath({ x: 526, y: 428 }, { x: 746, y: 206 });

const BACKGROUND = `<linearGradient id="background" x2="0" y2="1">
  <stop stop-color="#6D66F6"/><stop offset="1" stop-color="#3F36CC"/></linearGradient>`;

const COLORS = {
  page: '#FFFFFF',
  shadedPage: '#DEDCFF',
  leaf: '#A5F0C5',
  shadedLeaf: treeColors.foliageLight,
};
const WHITE = { page: '#FFFFFF', shadedPage: '#FFFFFF', leaf: '#FFFFFF', shadedLeaf: '#FFFFFF' };

function drawMark(scale: number, colors: typeof COLORS): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="${STEM}" fill="none" stroke="${colors.shadedLeaf}" stroke-width="30" stroke-linecap="round"/>
    <path d="${LEFT_LEAF}" fill="${colors.shadedLeaf}"/><path d="${RIGHT_LEAF}" fill="${colors.leaf}"/>
    <path d="${LEFT_PAGE}" fill="${colors.page}"/><path d="${RIGHT_PAGE}" fill="${colors.shadedPage}"/></g>`;
}

/** Keeps the mark inside the circle that every Android launcher mask leaves visible. */
const ADAPTIVE_SCALE = 0.68;

export const ICONS = [
  {
    name: 'icon',
    size: 1024,
    isOpaque: true,
    content: `${BACKGROUND}<rect width="1024" height="1024" fill="url(#background)"/>${drawMark(1.05, COLORS)}`,
  },
  { name: 'adaptive-icon', size: 1024, content: drawMark(ADAPTIVE_SCALE, COLORS) },
  { name: 'monochrome-icon', size: 1024, content: drawMark(ADAPTIVE_SCALE, WHITE) },
  {
    name: 'splash-icon',
    size: 1024,
    content: `${BACKGROUND}<circle cx="512" cy="512" r="512" fill="url(#background)"/>${drawMark(0.92, COLORS)}`,
  },
  { name: 'notification-icon', size: 96, content: drawMark(1.45, WHITE) },
];
