import type { TreeAppearance } from '../../domain/statistics/treeAppearance';
import { treeColors } from '../../styles/illustrationPalette';
import {
  createCirclePath,
  createEllipsePath,
  createLeafPath,
  type Point,
  type Shape,
} from './shapes';

/** Shapes with the foot of the trunk at the origin, to be scaled about that origin. */
export interface TreeDrawing {
  scale: number;
  shapes: Shape[];
}

/** The square that holds a full tree and its shadow. */
export const TREE_BOUNDS = { x: -50, y: -90, size: 100 };

const SEEDLING_MAX_GROWTH = 0.12;
const CLUSTER_GROWTH_DURATION = 0.3;

interface FoliageCluster extends Point {
  radius: number;
  /** The growth at which the cluster reaches its full radius. */
  fullGrowth: number;
}

const DARK_CLUSTERS: FoliageCluster[] = [
  { x: 0, y: -47, radius: 20.5, fullGrowth: 0 },
  { x: -17, y: -41, radius: 13, fullGrowth: 0.3 },
  { x: 17, y: -41, radius: 13.5, fullGrowth: 0.35 },
  { x: -28, y: -45, radius: 13.5, fullGrowth: 0.75 },
  { x: 28, y: -47, radius: 14, fullGrowth: 0.9 },
];
const MIDDLE_CLUSTERS: FoliageCluster[] = [
  { x: 1, y: -64, radius: 20.5, fullGrowth: 0 },
  { x: -18, y: -56, radius: 15.5, fullGrowth: 0.45 },
  { x: 19, y: -59, radius: 14.5, fullGrowth: 0.6 },
];
const LIGHT_CLUSTERS: FoliageCluster[] = [
  { x: -4, y: -70, radius: 13.5, fullGrowth: 0 },
  { x: -19.5, y: -60, radius: 10.5, fullGrowth: 0.65 },
];

/** In the order of appearance. The first ones lie on the clusters of a young tree. */
const FRUIT_POSITIONS: Point[] = [
  { x: 11, y: -57 },
  { x: -12, y: -50 },
  { x: 8, y: -73 },
  { x: 21, y: -41 },
  { x: -23, y: -39 },
  { x: -13, y: -67 },
  { x: 24, y: -62 },
  { x: -26, y: -56 },
  { x: -1, y: -61 },
  { x: 33, y: -49 },
  { x: -34, y: -46 },
  { x: -4, y: -78 },
];

const TRUNK =
  'M-9 1C-4.5-2-3.6-9-3.6-19C-5-25-11-30-17-37L-15-38.6C-10.5-34-6-31-3-28L-2.2-52H2.2L3-31' +
  'C6.5-34 10.5-37 14-42L16-40.4C12-33 5.5-28.5 3.8-22C3.6-10 4.5-2 9 1Q0 3-9 1Z';
const TRUNK_SHADE = 'M2.5 1.9C1-8 .8-20 .6-52H2.2L3-31L3.8-22C3.6-10 4.5-2 9 1Z';
const BARE_BRANCHES = [
  'M-2.2-51C-2-60 0-66 4-76C2.8-66 2.4-60 2.2-51Z',
  'M-1.5-46C-7-51-13-55-16-66C-11-57-6-54-1-50.5Z',
  'M1.5-52C8-56 14-58 20-66C14-60 8-58.5 1.5-55.5Z',
  'M-17-37C-22-41-27-43-31-52C-25-44-20-43-15-38.6Z',
  'M14-42C19-47 25-48 31-53C26-46 20-45 16-40.4Z',
  'M-14-35C-19-34-23-35-27-33C-23-37.5-19-36.5-16-37.5Z',
];

function createShadow(radius: number, color: string): Shape {
  return { path: createEllipsePath({ x: 0, y: 1 }, radius, radius / 6), color, opacity: 0.22 };
}

function createLeaves(color: string, leaves: [Point, Point][]): Shape {
  return { path: leaves.map(([base, tip]) => createLeafPath(base, tip)).join(''), color };
}

const SEEDLING_SHAPES: Shape[] = [
  createShadow(24, treeColors.shadow),
  { path: 'M-1.4-3C-2-12-1.5-20 .6-28L2.8-27.4C1.2-20 1-12 1.8-3Z', color: treeColors.foliageDark },
  { path: 'M-14 1C-9-8 9-8 14 1Q0 4-14 1Z', color: treeColors.soil },
  createLeaves(treeColors.foliage, [
    [
      { x: 0, y: -19 },
      { x: -22, y: -31 },
    ],
  ]),
  createLeaves(treeColors.foliageLight, [
    [
      { x: 1, y: -26 },
      { x: 23, y: -43 },
    ],
  ]),
];

const ABANDONED_SHAPES: Shape[] = [
  createShadow(26, treeColors.abandonedTrunkShade),
  ...[TRUNK, ...BARE_BRANCHES].map((path) => ({ path, color: treeColors.abandonedTrunk })),
  { path: TRUNK_SHADE, color: treeColors.abandonedTrunkShade },
  createLeaves(treeColors.abandonedLeaf, [
    [
      { x: 19, y: -65 },
      { x: 24, y: -56 },
    ],
    [
      { x: -26, y: -34 },
      { x: -29, y: -24 },
    ],
    [
      { x: 20, y: -27 },
      { x: 27, y: -20 },
    ],
    [
      { x: 12, y: 1 },
      { x: 22, y: -1 },
    ],
    [
      { x: -12, y: 2 },
      { x: -22, y: 0 },
    ],
  ]),
];

const GRASS = createLeaves(treeColors.foliage, [
  [
    { x: -15, y: 2 },
    { x: -19, y: -4 },
  ],
  [
    { x: -15, y: 2 },
    { x: -13.5, y: -5 },
  ],
  [
    { x: 17, y: 2 },
    { x: 20, y: -3.5 },
  ],
]);

const HIGHLIGHTS = createLeaves(treeColors.foliageHighlight, [
  [
    { x: -9, y: -71 },
    { x: -6, y: -78 },
  ],
  [
    { x: -4.5, y: -71 },
    { x: 1, y: -74.5 },
  ],
]);

function createFoliage(clusters: FoliageCluster[], color: string, growth: number): Shape {
  const paths = clusters.map(({ x, y, radius, fullGrowth }) => {
    const progress = clampFraction(1 - (fullGrowth - growth) / CLUSTER_GROWTH_DURATION);
    // A cluster emerges from inside the crown, so that none ever floats beside it.
    return createCirclePath({ x: x * progress, y }, radius * (0.6 + 0.4 * progress));
  });
  return { path: paths.join(''), color };
}

function createFruit(fruitCount: number): Shape[] {
  const positions = FRUIT_POSITIONS.slice(0, fruitCount);
  if (positions.length === 0) return [];
  const bodies = positions.map((position) => createCirclePath(position, 3.6));
  const highlights = positions.map(({ x, y }) => createCirclePath({ x: x - 1.2, y: y - 1.2 }, 1));
  return [
    { path: bodies.join(''), color: treeColors.fruit },
    { path: highlights.join(''), color: treeColors.fruitHighlight },
  ];
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function createTreeDrawing(appearance: TreeAppearance): TreeDrawing {
  const growth = clampFraction(appearance.growth);
  if (appearance.isAbandoned) return { scale: 0.8 + 0.2 * growth, shapes: ABANDONED_SHAPES };
  if (growth < SEEDLING_MAX_GROWTH && appearance.fruitCount === 0) {
    return { scale: 0.75 + (0.2 * growth) / SEEDLING_MAX_GROWTH, shapes: SEEDLING_SHAPES };
  }
  return {
    scale: 0.52 + 0.48 * growth,
    shapes: [
      createShadow(28, treeColors.shadow),
      createFoliage(DARK_CLUSTERS, treeColors.foliageDark, growth),
      { path: TRUNK, color: treeColors.trunk },
      { path: TRUNK_SHADE, color: treeColors.trunkShade },
      createFoliage(MIDDLE_CLUSTERS, treeColors.foliage, growth),
      createFoliage(LIGHT_CLUSTERS, treeColors.foliageLight, growth),
      HIGHLIGHTS,
      GRASS,
      ...createFruit(appearance.fruitCount),
    ],
  };
}
