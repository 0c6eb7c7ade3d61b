import type { TreeAppearance } from '../../domain/statistics/treeAppearance';
import { islandColors } from '../../styles/illustrationPalette';
import { createCirclePath, createLeafPath, type Point, type Shape } from './shapes';
import { createTreeDrawing } from './treeShapes';

/** `shapes`, scaled about their origin and then moved to `(x, y)`. */
export interface Layer extends Point {
  /** Equal for layers that have the same shapes. */
  shapesKey: string;
  shapes: readonly Shape[];
  scale: number;
}

export const ISLAND_SIZE = { width: 1000, height: 760 };
/** Beyond 16 × 16 cells a tree would be under 20 points wide on a phone. */
export const MAX_ISLAND_TREE_COUNT = 256;

const MIN_GRID_SIZE = 3;
const CENTER = { x: 500, y: 400 };
const HALF_WIDTH = 490;
const HALF_HEIGHT = 255;
const GROWTH_STEP_COUNT = 5;

const TUFT: Shape[] = [
  {
    path: [-7, 0, 7]
      .map((x) => createLeafPath({ x: 0, y: 0 }, { x, y: Math.abs(x) / 2 - 11 }))
      .join(''),
    color: islandColors.tuft,
  },
];

const FLOWER: Shape[] = [
  ...TUFT,
  {
    path: [0, 1, 2, 3, 4]
      .map((index) => (index * 2 * Math.PI) / 5)
      .map((angle) =>
        createCirclePath({ x: 3 * Math.sin(angle), y: -12 - 3 * Math.cos(angle) }, 2.2),
      )
      .join(''),
    color: islandColors.petal,
  },
  { path: createCirclePath({ x: 0, y: -12 }, 1.8), color: islandColors.pollen },
];

/** Projects a point of the ground, where both coordinates run from 0 to 1, isometrically. */
function projectPoint(u: number, v: number): Point {
  return { x: CENTER.x + (u - v) * HALF_WIDTH, y: CENTER.y + (u + v - 1) * HALF_HEIGHT };
}

function createTilePath(u: number, v: number, size: number): string {
  const corners = [
    projectPoint(u, v),
    projectPoint(u + size, v),
    projectPoint(u + size, v + size),
    projectPoint(u, v + size),
  ];
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Returns the island's left (-1) or right (1) side, from the ground down to `depth`. */
function createSidePath(side: -1 | 1, depth: number): string {
  const width = side * HALF_WIDTH;
  return `M${CENTER.x + width} ${CENTER.y}l${-width} ${HALF_HEIGHT - 1}v${depth}l${width} ${-HALF_HEIGHT}Z`;
}

interface Cell {
  column: number;
  row: number;
}

function createGround(cells: Cell[], gridSize: number): Shape[] {
  const alternateTiles = cells
    .filter(({ column, row }) => (column + row) % 2 === 1)
    .map(({ column, row }) => createTilePath(column / gridSize, row / gridSize, 1 / gridSize));
  return [
    { path: createSidePath(-1, 84), color: islandColors.soil },
    { path: createSidePath(1, 84), color: islandColors.soilDark },
    { path: createSidePath(-1, 26), color: islandColors.grassEdge },
    { path: createSidePath(1, 26), color: islandColors.tuft },
    { path: createTilePath(0, 0, 1), color: islandColors.grass },
    { path: alternateTiles.join(''), color: islandColors.grassAlternate },
  ];
}

/** Returns a fixed pseudo-random value from -0.5 to 0.5, so that a scene is the same every time. */
function getJitter({ column, row }: Cell, salt: number): number {
  return (Math.abs(Math.sin(column * 91.7 + row * 47.3 + salt) * 4375.85) % 1) - 0.5;
}

function createCellContent(tree: TreeAppearance | undefined, cell: Cell): Omit<Layer, 'x' | 'y'> {
  if (!tree) {
    return getJitter(cell, 4) > 0
      ? { shapesKey: 'flower', shapes: FLOWER, scale: 1.1 }
      : { shapesKey: 'tuft', shapes: TUFT, scale: 1 };
  }
  // Few distinct trees let the SVG define each once.
  const step = Math.round(tree.growth * GROWTH_STEP_COUNT);
  return {
    shapesKey: tree.isAbandoned ? 'abandoned' : `tree${step}-${tree.fruitCount}`,
    ...createTreeDrawing({ ...tree, growth: step / GROWTH_STEP_COUNT }),
  };
}

/** Returns an island with `trees` planted from its centre outward, in drawing order. */
export function createIslandLayers(trees: readonly TreeAppearance[]): Layer[] {
  const treeCount = Math.min(trees.length, MAX_ISLAND_TREE_COUNT);
  const gridSize = Math.max(MIN_GRID_SIZE, Math.ceil(Math.sqrt(treeCount)));
  const middle = (gridSize - 1) / 2;
  const getDistance = (cell: Cell): number =>
    Math.hypot(cell.column - middle, cell.row - middle) + getJitter(cell, 1) * gridSize * 0.3;
  const cells = Array.from({ length: gridSize ** 2 }, (_, index) => ({
    column: index % gridSize,
    row: Math.floor(index / gridSize),
  })).sort((first, second) => getDistance(first) - getDistance(second));

  const cellScale = 9.6 / (gridSize + 0.8);
  const plants = cells.map((cell, index) => {
    const content = createCellContent(trees[index], cell);
    const position = projectPoint(
      (cell.column + 0.5 + 0.3 * getJitter(cell, 2)) / gridSize,
      (cell.row + 0.5 + 0.3 * getJitter(cell, 3)) / gridSize,
    );
    return { ...content, ...position, scale: content.scale * cellScale };
  });
  return [
    { shapesKey: 'ground', shapes: createGround(cells, gridSize), x: 0, y: 0, scale: 1 },
    ...plants.sort((first, second) => first.y - second.y),
  ];
}
