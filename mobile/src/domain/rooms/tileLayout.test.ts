import fc from 'fast-check';

import { getPageCount, getPageItems, getTileBounds, TILES_PER_PAGE } from './tileLayout';

it('fills the stage with a single tile', () => {
  expect(getTileBounds(0, 1, { width: 370, height: 600 })).toEqual({
    left: 0,
    top: 0,
    width: 370,
    height: 600,
  });
});

it('centres the third of three tiles', () => {
  expect(getTileBounds(2, 3, { width: 208, height: 208 })).toEqual({
    left: 54,
    top: 108,
    width: 100,
    height: 100,
  });
});

it('shows each of 16 members on exactly one of three pages', () => {
  const members = Array.from({ length: 16 }, (_, index) => index);

  expect(getPageCount(16)).toBe(3);
  expect([0, 1, 2].flatMap((pageIndex) => getPageItems(members, pageIndex))).toEqual(members);
});

it('keeps tiles inside the stage and apart', () => {
  const length = fc.integer({ min: 200, max: 1400 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: TILES_PER_PAGE }),
      length,
      length,
      (count, width, height) => {
        const tiles = Array.from({ length: count }, (_, index) =>
          getTileBounds(index, count, { width, height }),
        );
        tiles.forEach((tile, index) => {
          expect(tile.left + tile.width).toBeLessThan(width + 0.01);
          expect(tile.top + tile.height).toBeLessThan(height + 0.01);
          for (const later of tiles.slice(index + 1)) {
            expect(later.left > tile.left + tile.width || later.top > tile.top + tile.height).toBe(
              true,
            );
          }
        });
      },
    ),
    { seed: 1 },
  );
});
