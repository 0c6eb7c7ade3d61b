import { createIslandLayers, ISLAND_SIZE } from './islandLayers';
import { TREE_BOUNDS } from './treeShapes';

function listTreeLayers(treeCount) {
  const trees = Array(treeCount).fill({ growth: 1, fruitCount: 2, isAbandoned: false });
  return createIslandLayers(trees).filter(({ shapesKey }) => shapesKey.startsWith('tree'));
}

it.each([
  [0, 0],
  [1, 1],
  [10, 10],
  [256, 256],
  [900, 256],
])('plants %i sessions as %i trees', (sessionCount, treeCount) => {
  expect(listTreeLayers(sessionCount)).toHaveLength(treeCount);
});

it.each([9, 16, 25, 256])('keeps each of %i trees inside the picture', (treeCount) => {
  for (const { x, y, scale } of listTreeLayers(treeCount)) {
    expect(y + TREE_BOUNDS.y * scale).toBeGreaterThanOrEqual(0);
    expect(x + TREE_BOUNDS.x * scale).toBeGreaterThanOrEqual(0);
    expect(x - TREE_BOUNDS.x * scale).toBeLessThanOrEqual(ISLAND_SIZE.width);
  }
});
